import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import Animated, { useAnimatedStyle, withTiming } from "react-native-reanimated";

import { ListRow, type ListRowProps } from "@/components/ui/ListRow";
import { Touchable } from "@/components/ui/Touchable";
import { RADIUS } from "@/constants/layout";
import { FADE_DURATION_MS } from "@/constants/motion";
import { useColors } from "@/hooks/useColors";

const THUMB_DIAMETER = 24;
const THUMB_TRAVEL = 18;
const TRACK_PADDING = 2;

interface SwitchRowProps extends Pick<ListRowProps, "label" | "caption" | "icon"> {
    isOn: boolean;
    onChange: (isOn: boolean) => void;
}

/** The whole row is the switch, so it is one large target and one stop for a screen reader. */
export function SwitchRow({ isOn, onChange, ...rowProps }: SwitchRowProps): ReactElement {
    const colors = useColors();
    const thumbStyle = useAnimatedStyle(() => ({
        transform: [{ translateX: withTiming(isOn ? THUMB_TRAVEL : 0, { duration: FADE_DURATION_MS }) }],
    }));
    return (
        <Touchable
            role="switch"
            aria-label={rowProps.label}
            aria-checked={isOn}
            accessibilityHint={rowProps.caption}
            onPress={() => onChange(!isOn)}>
            <ListRow
                {...rowProps}
                accessory={
                    <View style={[styles.track, { backgroundColor: isOn ? colors.accent : colors.outline }]}>
                        <Animated.View style={[styles.thumb, { backgroundColor: colors.onAccent }, thumbStyle]} />
                    </View>
                }
            />
        </Touchable>
    );
}

const styles = StyleSheet.create({
    track: {
        width: THUMB_DIAMETER + THUMB_TRAVEL + 2 * TRACK_PADDING,
        padding: TRACK_PADDING,
        borderRadius: RADIUS.full,
    },
    thumb: { width: THUMB_DIAMETER, height: THUMB_DIAMETER, borderRadius: RADIUS.full },
});
