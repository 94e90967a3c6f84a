import type { ReactElement } from "react";
import { View, type ViewProps, type ViewStyle } from "react-native";

import { SPACING } from "@/constants/layout";

interface FlexProps extends ViewProps {
    gap?: keyof typeof SPACING;
    align?: ViewStyle["alignItems"];
    justify?: ViewStyle["justifyContent"];
    /** Takes the remaining space of the parent. */
    grows?: boolean;
    wraps?: boolean;
}

export function Column({ gap, align, justify, grows, wraps, style, ...viewProps }: FlexProps): ReactElement {
    const flexStyle: ViewStyle = {
        gap: gap && SPACING[gap],
        alignItems: align,
        justifyContent: justify,
        flex: grows ? 1 : undefined,
        flexWrap: wraps ? "wrap" : undefined,
    };
    return <View style={[flexStyle, style]} {...viewProps} />;
}

export function Row({ align = "center", style, ...flexProps }: FlexProps): ReactElement {
    return <Column align={align} style={[{ flexDirection: "row" }, style]} {...flexProps} />;
}
