import { defineConfig, type Project } from "@playwright/test";

import { findChromium } from "./e2e/support/chromium";

const port = Number(process.env.PREVIEW_PORT ?? 4173);

function createScreenshotProject(variant: string, use: Project["use"]): Project {
    return { name: `screenshots-${variant}`, testDir: "e2e/scenes", metadata: { variant }, use };
}

export default defineConfig({
    fullyParallel: true,
    forbidOnly: true,
    reporter: "dot",
    timeout: 90_000,
    expect: { timeout: 15_000 },
    webServer: { command: `sirv dev/dist --single --quiet --host 127.0.0.1 --port ${port}`, port },
    use: {
        baseURL: `http://127.0.0.1:${port}`,
        actionTimeout: 20_000,
        viewport: { width: 393, height: 852 },
        locale: "en-GB",
        timezoneId: "Europe/Berlin",
        contextOptions: { reducedMotion: "reduce" },
        launchOptions: { executablePath: findChromium() },
    },
    projects: [
        { name: "flows", testDir: "e2e/flows" },
        { name: "accessibility", testDir: "e2e/scenes" },
        { name: "bench", testDir: "bench", timeout: 900_000, workers: 1 },
        createScreenshotProject("en", {}),
        createScreenshotProject("zh", { locale: "zh-CN" }),
        createScreenshotProject("small", { viewport: { width: 320, height: 568 }, locale: "en-US" }),
    ],
});
