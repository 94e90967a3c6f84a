import type { SharedFile, ShareResult, Sharing } from "@/api/services";

export class FakeSharing implements Sharing {
    /** What the next share sheet reports: "shared" or "dismissed" on iOS, always "unknown" on Android. */
    shareResult: ShareResult = "shared";
    sharedTexts: string[] = [];
    sharedFiles: SharedFile[] = [];
    clipboardText: string | undefined;

    async shareText(text: string) {
        this.sharedTexts.push(text);
        return this.shareResult;
    }

    async shareFile(file: SharedFile) {
        this.sharedFiles.push(file);
    }

    async deleteSharedFiles() {
        this.sharedFiles = [];
    }

    async copyText(text: string) {
        this.clipboardText = text;
    }
}
