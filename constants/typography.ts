import { Fraunces_600SemiBold } from "@expo-google-fonts/fraunces/600SemiBold";
import { Outfit_300Light } from "@expo-google-fonts/outfit/300Light";
import { Outfit_400Regular } from "@expo-google-fonts/outfit/400Regular";
import { Outfit_500Medium } from "@expo-google-fonts/outfit/500Medium";
import type { TextStyle } from "react-native";

import type { Language } from "./translations";

export const FONT_ASSETS = { Fraunces_600SemiBold, Outfit_300Light, Outfit_400Regular, Outfit_500Medium };

type Typeface = "serif" | "light" | "regular" | "medium" | "figure";

const FIGURE_STYLE: TextStyle = { fontFamily: "Outfit_500Medium", fontVariant: ["tabular-nums"] };

/** Outfit and Fraunces have no Chinese glyphs, so Chinese text uses the system font. */
export const TYPEFACES: Record<Language, Record<Typeface, TextStyle>> = {
    en: {
        serif: { fontFamily: "Fraunces_600SemiBold", letterSpacing: -0.5 },
        light: { fontFamily: "Outfit_300Light" },
        regular: { fontFamily: "Outfit_400Regular" },
        medium: { fontFamily: "Outfit_500Medium" },
        figure: FIGURE_STYLE,
    },
    zh: {
        serif: { fontWeight: "600" },
        light: { fontWeight: "400" },
        regular: { fontWeight: "400" },
        medium: { fontWeight: "500" },
        figure: FIGURE_STYLE,
    },
};

interface TextMetrics {
    typeface: Typeface;
    fontSize: number;
    lineHeight: number;
    /** Upper bound of the system text scale. Large text scales less, as it does in both operating systems. */
    maxScale: number;
}

export const TEXT_VARIANTS = {
    display: { typeface: "serif", fontSize: 32, lineHeight: 40, maxScale: 1.4 },
    headline: { typeface: "serif", fontSize: 24, lineHeight: 32, maxScale: 1.4 },
    lead: { typeface: "regular", fontSize: 20, lineHeight: 28, maxScale: 1.8 },
    section: { typeface: "regular", fontSize: 17, lineHeight: 24, maxScale: 2 },
    title: { typeface: "regular", fontSize: 16, lineHeight: 22, maxScale: 2 },
    body: { typeface: "light", fontSize: 16, lineHeight: 22, maxScale: 2 },
    button: { typeface: "medium", fontSize: 15, lineHeight: 20, maxScale: 1.6 },
    label: { typeface: "regular", fontSize: 14, lineHeight: 20, maxScale: 2 },
    caption: { typeface: "light", fontSize: 14, lineHeight: 20, maxScale: 2 },
    footnote: { typeface: "regular", fontSize: 12, lineHeight: 16, maxScale: 2 },
    figure: { typeface: "figure", fontSize: 16, lineHeight: 22, maxScale: 2 },
    largeFigure: { typeface: "figure", fontSize: 26, lineHeight: 32, maxScale: 1.5 },
    heroFigure: { typeface: "figure", fontSize: 52, lineHeight: 62, maxScale: 1.1 },
} satisfies Record<string, TextMetrics>;

export type TextVariant = keyof typeof TEXT_VARIANTS;
