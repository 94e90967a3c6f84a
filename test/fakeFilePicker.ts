import type { FilePicker, PickedFile } from "@/api/services";

export class FakeFilePicker implements FilePicker {
    private nextFile: PickedFile | null = null;

    /** Sets the file that the user picks. Until it is called, the user cancels. */
    setNextFile(name: string, text: string, sizeBytes = Buffer.byteLength(text)) {
        this.nextFile = { name, sizeBytes, readText: async () => text };
    }

    async pickFile() {
        return this.nextFile;
    }
}
