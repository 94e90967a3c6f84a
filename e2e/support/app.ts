import { expect, type FileChooser, type Page, test as baseTest } from "@playwright/test";

import { I18N_INSTANCES } from "@/utils/i18n";

const START_TIME = "2027-03-12T09:50:00+01:00";

/** Drives the browser preview by role and label. */
export class AppDriver {
    constructor(
        readonly page: Page,
        readonly t: typeof I18N_INSTANCES.en.t,
    ) {}

    async openRoute(path: string) {
        await this.page.goto(path);
        await expect(this.page.getByRole("heading").first()).toBeVisible();
    }

    getControl(role: Parameters<Page["getByRole"]>[0], name: string | RegExp) {
        return this.page.getByRole(role, { name, exact: true });
    }

    /** Ignores the screens that are mounted beneath the current one. */
    getText(text: string | RegExp) {
        return this.page.getByText(text).filter({ visible: true });
    }

    pressButton(name: string | RegExp) {
        return this.getControl("button", name).click();
    }

    /** Presses the first button whose label starts with `label`, such as a row that also states its value. */
    pressRow(label: string) {
        return this.getControl("button", new RegExp(`^${label}`))
            .first()
            .click();
    }

    async fillFields(textsByLabel: Record<string, string>) {
        for (const [label, text] of Object.entries(textsByLabel)) {
            await this.getControl("textbox", label).fill(text);
            await this.getControl("textbox", label).blur();
        }
    }

    /** Presses a button or row that shares a file, and returns the path of the download. */
    async downloadFile(buttonName: string) {
        const [download] = await Promise.all([this.page.waitForEvent("download"), this.pressRow(buttonName)]);
        return download.path();
    }

    async uploadFile(buttonName: string, file: Parameters<FileChooser["setFiles"]>[0]) {
        const [chooser] = await Promise.all([this.page.waitForEvent("filechooser"), this.pressButton(buttonName)]);
        await chooser.setFiles(file);
    }

    async loadSampleData() {
        await this.pressButton("Dev panel");
        await this.pressButton("Load sample data");
        await expect(this.getControl("button", "Dev panel")).toBeVisible({ timeout: 40_000 });
    }

    /** Selects a mode of a fake in the dev panel, such as "unreachable" or "denied", until the page reloads. */
    async setFakeMode(mode: string) {
        await this.pressButton("Dev panel");
        await this.getControl("radio", mode).click();
        await this.pressButton("Hide dev panel");
    }
}

/** Every test starts on Friday 2027-03-12 at 09:50 in Berlin, and fails on a page error or an outside request. */
export const test = baseTest.extend<{ app: AppDriver }>({
    app: async ({ page, locale, baseURL }, runTest) => {
        const pageErrors: string[] = [];
        const outsideRequests: string[] = [];
        page.on("pageerror", (error) => pageErrors.push(error.message));
        page.on("console", (message) => message.type() === "error" && pageErrors.push(message.text()));
        page.on(
            "request",
            (request) => new URL(request.url()).origin !== baseURL && outsideRequests.push(request.url()),
        );
        await page.clock.install({ time: START_TIME });

        await runTest(new AppDriver(page, I18N_INSTANCES[locale === "zh-CN" ? "zh" : "en"].t));

        expect(pageErrors).toEqual([]);
        expect(outsideRequests).toEqual([]);
    },
});
