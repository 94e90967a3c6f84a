import { getDocumentAsync } from "expo-document-picker";
import { File } from "expo-file-system";

import type { FilePicker } from "@/api/services";

export const systemFilePicker: FilePicker = {
    async pickFile() {
        // No MIME filter: Android file providers often label .ics and .json files application/octet-stream.
        const { assets } = await getDocumentAsync();
        const asset = assets?.[0];
        if (!asset) return null;
        const file = new File(asset.uri);
        return { name: asset.name, sizeBytes: file.size, readText: () => file.text() };
    },
};
