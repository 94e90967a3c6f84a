import type { Sharing } from "@/api/services";
import { setStringAsync } from "expo-clipboard";

/** A confirmation dialog stands in for the share sheet, and a download for a shared file. */
export const browserSharing: Sharing = {
    async shareText(text) {
        return window.confirm(`Share this text?\n\n${text}`) ? "shared" : "dismissed";
    },
    async shareFile({ name, mimeType, content }) {
        const link = document.createElement("a");
        link.href = URL.createObjectURL(new Blob([content], { type: mimeType }));
        link.download = name;
        link.click();
        URL.revokeObjectURL(link.href);
    },
    async deleteSharedFiles() {
        // A download leaves no copy in the page.
    },
    async copyText(text) {
        await setStringAsync(text);
    },
};
