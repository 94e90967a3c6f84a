import { type ReactElement, useState } from "react";
import { StyleSheet, View } from "react-native";
import { useSafeAreaFrame } from "react-native-safe-area-context";

import { AppText } from "@/components/ui/AppText";
import { Row } from "@/components/ui/Flex";
import { GUTTER, SPACING } from "@/constants/layout";
import { useFormatter } from "@/hooks/useFormatter";

import { ColumnBars } from "./ColumnBars";

/** In a narrower column, a value directly above its bar would cover the adjacent bars. */
const MIN_LABELLED_COLUMN_WIDTH = 32;
const LABEL_WIDTH = 64;
const LABEL_HEIGHT = 24;
const LABEL_PROPS = { variant: "footnote", maxFontSizeMultiplier: 1.25 } as const;
const ADJUST_ACTIONS = [{ name: "increment" }, { name: "decrement" }];

interface ColumnChartProps<Bar> {
    bars: Bar[];
    color: string;
    /** The height of the tallest bar. */
    height: number;
    selectedIndex: number;
    onSelect: (index: number) => void;
    /** What a screen reader says before the selected bar. */
    summary: string;
    describeBar: (bar: Bar) => string;
}

/**
 * A bar chart between the screen's gutters. Bars can be too narrow to tap, so the chart is one control: a tap selects
 * the nearest bar, and a screen reader steps through the bars.
 */
export function ColumnChart<Bar extends { value: number; axisLabel: string | undefined }>({
    bars,
    color,
    height,
    selectedIndex,
    onSelect,
    summary,
    describeBar,
}: ColumnChartProps<Bar>): ReactElement | null {
    const { formatNumber } = useFormatter();
    // The first render assumes the width between the gutters, which avoids a second one on a phone.
    const [chartWidth, setChartWidth] = useState(useSafeAreaFrame().width - 2 * GUTTER);
    const columnWidth = chartWidth / bars.length;
    const selectedBar = bars[selectedIndex];
    if (!selectedBar) return null;

    const values = bars.map(({ value }) => value);
    const maxValue = Math.max(1, ...values);
    const description = describeBar(selectedBar);
    const selectIndex = (index: number): void => onSelect(Math.min(bars.length - 1, Math.max(0, index)));
    const getLabelLeft = (index: number): number => (index + 0.5) * columnWidth - LABEL_WIDTH / 2;
    const hasWideColumns = columnWidth >= MIN_LABELLED_COLUMN_WIDTH;
    const valuePosition = {
        left: getLabelLeft(selectedIndex),
        top: SPACING.xs + height * (1 - selectedBar.value / maxValue),
    };

    return (
        <View
            accessible
            // role="slider" would not give VoiceOver the adjustable trait.
            accessibilityRole="adjustable"
            tabIndex={0}
            aria-label={summary}
            aria-valuemin={0}
            aria-valuemax={bars.length - 1}
            aria-valuenow={selectedIndex}
            aria-valuetext={description}
            accessibilityActions={ADJUST_ACTIONS}
            onAccessibilityAction={({ nativeEvent }) =>
                selectIndex(selectedIndex + (nativeEvent.actionName === "increment" ? 1 : -1))
            }
            onLayout={({ nativeEvent }) => setChartWidth(nativeEvent.layout.width)}
            onStartShouldSetResponder={() => true}
            onResponderRelease={({ nativeEvent }) => selectIndex(Math.floor(nativeEvent.locationX / columnWidth))}>
            <View aria-hidden style={styles.content}>
                <ColumnBars
                    values={values}
                    maxValue={maxValue}
                    selectedIndex={selectedIndex}
                    color={color}
                    columnWidth={columnWidth}
                    height={height}
                />
                {hasWideColumns ? (
                    <AppText {...LABEL_PROPS} color="text" style={[styles.label, valuePosition]}>
                        {formatNumber(selectedBar.value, 0)}
                    </AppText>
                ) : (
                    // The spacers keep the text above its bar and inside the chart.
                    <Row style={styles.description}>
                        <View style={{ flexGrow: selectedIndex }} />
                        <AppText {...LABEL_PROPS} color="text">
                            {description}
                        </AppText>
                        <View style={{ flexGrow: bars.length - 1 - selectedIndex }} />
                    </Row>
                )}
                {bars.map(
                    ({ axisLabel }, index) =>
                        axisLabel !== undefined && (
                            <AppText
                                key={index}
                                {...LABEL_PROPS}
                                style={[styles.label, { left: getLabelLeft(index), bottom: 0 }]}>
                                {axisLabel}
                            </AppText>
                        ),
                )}
            </View>
        </View>
    );
}

const styles = StyleSheet.create({
    // locationX is relative to the touched view, so no descendant may receive the touch.
    content: { paddingVertical: LABEL_HEIGHT, pointerEvents: "none" },
    label: { position: "absolute", width: LABEL_WIDTH, textAlign: "center" },
    description: { position: "absolute", top: 0, left: 0, right: 0 },
});
