const light = {
    page: "#FFFFFF",
    surface: "#F5F5F5",
    selectedSurface: "#FFFFFF",
    card: "#FAFAFA",
    divider: "#E5E5E5",
    outline: "#8E8E8E",
    text: "#13121F",
    secondaryText: "#6E6D6D",
    accent: "#854DFF",
    accentText: "#7739ED",
    onAccent: "#FFFFFF",
    success: "#038327",
    warning: "#856F02",
    error: "#D3303C",
    secondSeries: "#2091F4",
    thirdSeries: "#E657B1",
    fourthSeries: "#00757A",
    shadow: "#000000",
    banner: { accent: "#F6F2FF", warning: "#FFF8E1", error: "#FDF0F1" },
    priority: { veryLow: "#7C8AA0", low: "#01A432", medium: "#A78C04", high: "#E8620C", veryHigh: "#C4123F" },
    category: { meeting: "#7A3FF0", project: "#0068C9", personal: "#BB2788", learning: "#00757A", break: "#5C7300" },
    toolGroup: { money: "#7739ED", time: "#0068C9", growth: "#BB2788" },
};

export type Palette = typeof light;

const dark: Palette = {
    page: "#0C0C1A",
    surface: "#171626",
    selectedSurface: "#0C0C1A",
    card: "#171626",
    divider: "#1F1D2E",
    outline: "#636276",
    text: "#FFFFFF",
    secondaryText: "#919090",
    accent: "#854DFF",
    accentText: "#926CFF",
    onAccent: "#FFFFFF",
    success: "#5CFF95",
    warning: "#FFFF5C",
    error: "#FF5C5F",
    secondSeries: "#2F9BFF",
    thirdSeries: "#FF6EC7",
    fourthSeries: "#3DD6E0",
    shadow: "#000000",
    banner: { accent: "#171130", warning: "#1F1B16", error: "#231321" },
    priority: { veryLow: "#94A3B8", low: "#5CFF95", medium: "#FFE45C", high: "#FF9F45", veryHigh: "#FF5C5F" },
    category: { meeting: "#A98BFF", project: "#4DABFF", personal: "#FF6EC7", learning: "#3DD6E0", break: "#B5D65A" },
    toolGroup: { money: "#926CFF", time: "#4DABFF", growth: "#FF6EC7" },
};

export const PALETTES = { light, dark };

export type ColorScheme = keyof typeof PALETTES;

/** The palette entries that text may use. */
export type TextColor = "text" | "secondaryText" | "accentText" | "onAccent" | "success" | "warning" | "error";

/** Returns a six-digit `hexColor` with an alpha channel; `opacity` is between 0 and 1. */
export function applyOpacity(hexColor: string, opacity: number): string {
    const alpha = Math.round(opacity * 255);
    return hexColor + alpha.toString(16).padStart(2, "0");
}

/** Returns the opaque colour that a six-digit `hexColor` with `opacity` gives on `backgroundHexColor`. */
export function blendColors(hexColor: string, backgroundHexColor: string, opacity: number): string {
    const channels = [1, 3, 5].map((index) => {
        const readChannel = (color: string): number => parseInt(color.slice(index, index + 2), 16);
        return Math.round(readChannel(hexColor) * opacity + readChannel(backgroundHexColor) * (1 - opacity));
    });
    return `rgb(${channels.join()})`;
}
