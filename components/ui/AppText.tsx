import type { ReactElement } from "react";
import { Text, type TextProps, type TextStyle } from "react-native";

import { PALETTES, type TextColor } from "@/constants/colors";
import { TEXT_VARIANTS, type TextVariant, TYPEFACES } from "@/constants/typography";
import { usePreferences } from "@/contexts/preferences";

const SECONDARY_VARIANTS: TextVariant[] = ["caption", "footnote"];

interface AppTextProps extends TextProps {
    variant?: TextVariant;
    color?: TextColor;
    align?: TextStyle["textAlign"];
}

export function AppText({ variant = "body", color, align, style, ...textProps }: AppTextProps): ReactElement {
    const { language, colorScheme } = usePreferences();
    const { typeface, fontSize, lineHeight, maxScale } = TEXT_VARIANTS[variant];
    const colorName = color ?? (SECONDARY_VARIANTS.includes(variant) ? "secondaryText" : "text");
    const variantStyle = {
        fontSize,
        // With a fixed line height, iOS can shrink fitted text to 4 points.
        lineHeight: textProps.adjustsFontSizeToFit ? undefined : lineHeight,
        color: PALETTES[colorScheme][colorName],
        textAlign: align,
    };
    return (
        <Text
            maxFontSizeMultiplier={maxScale}
            style={[TYPEFACES[language][typeface], variantStyle, style]}
            {...textProps}
        />
    );
}
