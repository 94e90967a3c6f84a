import { File, Paths } from "expo-file-system";
import { Platform, Share } from "react-native";

import { systemSharing } from "@/api/adapters/systemSharing";

const CHECKLIST_FILE = { name: "交接.txt", mimeType: "text/plain", content: "交接清单" };

test.each([
    [Share.sharedAction, { ios: "shared", android: "unknown" }],
    [Share.dismissedAction, { ios: "dismissed", android: "unknown" }],
])("the share sheet's %s is reported as %j", async (action, expectedResults) => {
    jest.spyOn(Share, "share").mockResolvedValue({ action });

    expect(await systemSharing.shareText("Hello")).toBe(expectedResults[Platform.OS]);
});

test("a shared file is written to the cache", async () => {
    await systemSharing.shareFile(CHECKLIST_FILE);

    expect(await new File(Paths.cache, "exports", "交接.txt").text()).toBe("交接清单");
});

test("deleting the shared files removes them from the cache", async () => {
    await systemSharing.shareFile(CHECKLIST_FILE);

    await systemSharing.deleteSharedFiles();

    expect(new File(Paths.cache, "exports", "交接.txt").exists).toBe(false);
});
