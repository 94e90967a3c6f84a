import type { ReactElement } from "react";
import { StyleSheet } from "react-native";
import { BarChart } from "react-native-gifted-charts";
import Animated, { useAnimatedStyle } from "react-native-reanimated";

import { applyOpacity } from "@/constants/colors";
import { useAnimatedProgress } from "@/hooks/useAnimatedProgress";

const MAX_BAR_WIDTH = 20;
const BAR_WIDTH_RATIO = 0.65;
const BAR_RADIUS_RATIO = 0.2;
const MIN_BAR_HEIGHT = 2;
const UNSELECTED_OPACITY = 0.45;

interface ColumnBarsProps {
    values: number[];
    maxValue: number;
    selectedIndex: number;
    color: string;
    columnWidth: number;
    height: number;
}

export function ColumnBars({
    values,
    maxValue,
    selectedIndex,
    color,
    columnWidth,
    height,
}: ColumnBarsProps): ReactElement {
    // BarChart's own animation runs on the JavaScript thread, once for every bar.
    const fillProgress = useAnimatedProgress(1);
    const fillStyle = useAnimatedStyle(() => ({ transform: [{ scaleY: fillProgress.get() }] }));
    const barWidth = Math.min(MAX_BAR_WIDTH, Math.round(columnWidth * BAR_WIDTH_RATIO));
    const spacing = columnWidth - barWidth;
    return (
        <Animated.View style={[styles.bars, { height, paddingLeft: spacing / 2 }, fillStyle]}>
            <BarChart
                data={values.map((value, index) => ({
                    value,
                    frontColor: index === selectedIndex ? color : undefined,
                }))}
                frontColor={applyOpacity(color, UNSELECTED_OPACITY)}
                maxValue={maxValue}
                height={height}
                minHeight={MIN_BAR_HEIGHT}
                barWidth={barWidth}
                barBorderRadius={barWidth * BAR_RADIUS_RATIO}
                spacing={spacing}
                initialSpacing={0}
                endSpacing={0}
                xAxisThickness={0}
                xAxisLabelsHeight={0}
                yAxisThickness={0}
                yAxisLabelWidth={0}
                yAxisExtraHeight={0}
                hideAxesAndRules
                // Without a pointer configuration, BarChart wraps its bars in an unlabelled, focusable Pressable.
                pointerConfig={{}}
                disableScroll
            />
        </Animated.View>
    );
}

const styles = StyleSheet.create({
    bars: { transformOrigin: "bottom" },
});
