import { expect } from "@playwright/test";

import { test } from "@/e2e/support/app";

test("a backup brings back erased data", async ({ app }) => {
    await app.openRoute("/");
    await app.loadSampleData();
    await app.pressButton("Settings");
    const backupPath = await app.downloadFile("Export a backup");
    await app.pressButton("Erase all data");
    await app.pressButton("Erase");
    await app.getText("All data erased").waitFor();

    await app.uploadFile("Restore from a backup", backupPath);
    await app.pressButton("Replace my data");
    await app.pressButton("Back");

    await expect(app.getText("€1,350 logged")).toBeVisible();
});
