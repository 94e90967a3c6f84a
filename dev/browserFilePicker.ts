import type { FilePicker } from "@/api/services";
import { getDocumentAsync } from "expo-document-picker";

export const browserFilePicker: FilePicker = {
    async pickFile() {
        const { assets } = await getDocumentAsync({ base64: false });
        const file = assets?.[0]?.file;
        return file ? { name: file.name, sizeBytes: file.size, readText: () => file.text() } : null;
    },
};
