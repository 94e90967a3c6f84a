import { type ReactElement, useId } from "react";
import { type StyleProp, StyleSheet, View, type ViewStyle } from "react-native";
import Svg, { Circle, Defs, RadialGradient, Stop } from "react-native-svg";

import { useColors } from "@/hooks/useColors";

interface GlowProps {
    diameter: number;
    opacity: number;
    style?: StyleProp<ViewStyle>;
}

/** An absolutely positioned radial gradient in the accent colour. */
export function Glow({ diameter, opacity, style }: GlowProps): ReactElement {
    const { accent } = useColors();
    const gradientId = useId();
    const radius = diameter / 2;
    return (
        <View aria-hidden style={[styles.glow, style]}>
            <Svg width={diameter} height={diameter}>
                <Defs>
                    <RadialGradient id={gradientId}>
                        <Stop offset={0} stopColor={accent} stopOpacity={opacity} />
                        <Stop offset={1} stopColor={accent} stopOpacity={0} />
                    </RadialGradient>
                </Defs>
                <Circle cx={radius} cy={radius} r={radius} fill={`url(#${gradientId})`} />
            </Svg>
        </View>
    );
}

const styles = StyleSheet.create({
    glow: { position: "absolute", pointerEvents: "none" },
});
