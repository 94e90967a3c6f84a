import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { RADIUS, SPACING } from "@/constants/layout";
import { useColors } from "@/hooks/useColors";
import { useFormatter } from "@/hooks/useFormatter";
import { getWeekdayDate, ISO_WEEKDAYS } from "@/utils/weekdays";

import { AppText } from "./AppText";
import { Row } from "./Flex";
import { Touchable } from "./Touchable";

const CIRCLE_DIAMETER = 40;
const MAX_FONT_SCALE = 1.2;

interface WeekdayPickerProps {
    /** ISO weekdays. */
    selectedWeekdays: readonly number[];
    /** Receives the selection in ascending order. */
    onChange: (selectedWeekdays: number[]) => void;
}

export function WeekdayPicker({ selectedWeekdays, onChange }: WeekdayPickerProps): ReactElement {
    const colors = useColors();
    const { formatDate } = useFormatter();

    function toggleWeekday(toggledWeekday: number): void {
        onChange(ISO_WEEKDAYS.filter((weekday) => selectedWeekdays.includes(weekday) !== (weekday === toggledWeekday)));
    }

    return (
        <Row justify="center" style={styles.row}>
            {ISO_WEEKDAYS.map((weekday) => {
                const isSelected = selectedWeekdays.includes(weekday);
                return (
                    <Touchable
                        key={weekday}
                        role="checkbox"
                        aria-checked={isSelected}
                        onPress={() => toggleWeekday(weekday)}
                        style={styles.target}>
                        <View style={[styles.circle, { backgroundColor: isSelected ? colors.accent : colors.surface }]}>
                            <AppText
                                variant="footnote"
                                color={isSelected ? "onAccent" : "text"}
                                maxFontSizeMultiplier={MAX_FONT_SCALE}>
                                {formatDate(getWeekdayDate(weekday), "weekday")}
                            </AppText>
                        </View>
                    </Touchable>
                );
            })}
        </Row>
    );
}

const styles = StyleSheet.create({
    // On a narrow phone the seven targets overflow the centred row into both gutters.
    row: { marginHorizontal: -SPACING.xs },
    target: { flex: 1, alignItems: "center" },
    circle: {
        width: CIRCLE_DIAMETER,
        height: CIRCLE_DIAMETER,
        borderRadius: RADIUS.full,
        alignItems: "center",
        justifyContent: "center",
    },
});
