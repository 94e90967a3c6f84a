import { setStringAsync } from "expo-clipboard";
import { Directory, File, Paths } from "expo-file-system";
import { shareAsync } from "expo-sharing";
import { Platform, Share } from "react-native";

import type { Sharing } from "@/api/services";

const EXPORT_DIRECTORY_NAME = "exports";
/** expo-document-picker copies each picked backup or calendar file into this cache directory. */
const IMPORT_DIRECTORY_NAME = "DocumentPicker";

export const systemSharing: Sharing = {
    async shareText(text) {
        const { action } = await Share.share({ message: text });
        // Android resolves with sharedAction as soon as the chooser opens.
        if (Platform.OS === "android") return "unknown";
        return action === Share.sharedAction ? "shared" : "dismissed";
    },
    async shareFile({ name, mimeType, content }) {
        const file = new File(Paths.cache, EXPORT_DIRECTORY_NAME, name);
        file.create({ intermediates: true, overwrite: true });
        file.write(content);
        await shareAsync(file.uri, { mimeType });
    },
    async deleteSharedFiles() {
        for (const directoryName of [EXPORT_DIRECTORY_NAME, IMPORT_DIRECTORY_NAME]) {
            const directory = new Directory(Paths.cache, directoryName);
            if (directory.exists) directory.delete();
        }
    },
    async copyText(text) {
        await setStringAsync(text);
    },
};
