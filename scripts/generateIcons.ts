// Renders the app's mark, a W inside a three-quarter ring, to the PNG files that app.json names.
import { chromium } from "@playwright/test";

import { PALETTES } from "@/constants/colors";
import { findChromium } from "@/e2e/support/chromium";

const OUTPUT_DIRECTORY = "assets/images";
const { accent, onAccent } = PALETTES.light;

const ICONS = [
    { name: "icon", size: 1024, scale: 0.7, color: onAccent, background: accent },
    // Android crops an adaptive icon to its central 61%.
    { name: "adaptiveIcon", size: 1024, scale: 0.48, color: onAccent, background: "none" },
    { name: "splashIcon", size: 512, scale: 0.66, color: accent, background: "none" },
    { name: "notificationIcon", size: 96, scale: 0.92, color: onAccent, background: "none" },
];

function createSvg({ scale, color, background }: (typeof ICONS)[number]): string {
    return `<svg viewBox="-50 -50 100 100" style="position: fixed; inset: 0; background: ${background}">
        <g transform="scale(${scale})" fill="none" stroke="${color}" stroke-linecap="round" stroke-linejoin="round">
            <circle r="45" stroke-width="9" opacity="0.28" />
            <path d="M 0 -45 A 45 45 0 1 1 -45 0" stroke-width="9" />
            <path d="M -22 -13 L -11 18 L 0 -5 L 11 18 L 23 -17" stroke-width="8" />
        </g>
    </svg>`;
}

async function generateIcons(): Promise<void> {
    const browser = await chromium.launch({ executablePath: findChromium() });
    for (const icon of ICONS) {
        const page = await browser.newPage({ viewport: { width: icon.size, height: icon.size } });
        await page.setContent(createSvg(icon));
        await page.screenshot({
            path: `${OUTPUT_DIRECTORY}/${icon.name}.png`,
            omitBackground: icon.background === "none",
        });
    }
    await browser.close();
}

void generateIcons();
