import { AxeBuilder } from "@axe-core/playwright";
import { expect, type Page } from "@playwright/test";

import { type AppDriver, test } from "./app";

const RENDER_DELAY_MS = 300;

async function assertNoSeriousViolations(page: Page, sceneName: string) {
    const { violations } = await new AxeBuilder({ page })
        .include("#root")
        .exclude("[data-testid^=dev-]")
        .setLegacyMode()
        .analyze();
    const findings = violations
        .filter(({ impact }) => impact === "serious" || impact === "critical")
        .flatMap(({ id, nodes }) => nodes.map((node) => `${id}: ${node.html.slice(0, 200)} ${node.failureSummary}`));
    expect.soft(findings, sceneName).toEqual([]);
}

/**
 * Defines a walk through the states of one tool. In both colour schemes, `captureScene` saves a screenshot in the
 * screenshot projects and runs axe in the accessibility project.
 */
export function defineScenes(
    title: string,
    visitScenes: (app: AppDriver, captureScene: (name: string) => Promise<void>) => Promise<void>,
) {
    test(title, async ({ app, page }, { project }) => {
        test.slow();
        await visitScenes(app, async (name) => {
            const { variant } = project.metadata;
            for (const colorScheme of ["dark", "light"] as const) {
                await page.emulateMedia({ colorScheme });
                await page.waitForTimeout(RENDER_DELAY_MS);
                if (variant) {
                    await page.screenshot({
                        path: `screenshots/${name}.${variant}.${colorScheme}.png`,
                        style: "[data-testid^=dev-] { display: none }",
                    });
                } else await assertNoSeriousViolations(page, `${name} (${colorScheme})`);
            }
        });
    });
}
