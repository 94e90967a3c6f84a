import { memo, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/ui/AppText";
import { Dot } from "@/components/ui/Dot";
import { Touchable } from "@/components/ui/Touchable";
import { applyOpacity, type TextColor } from "@/constants/colors";
import { useColors } from "@/hooks/useColors";
import { useFormatter } from "@/hooks/useFormatter";
import type { EventCategory } from "@/utils/events";
import { parseDayKey } from "@/utils/periods";

import { MAX_GRID_FONT_SCALE } from "./gridMetrics";

const CIRCLE_DIAMETER = 32;
const DOT_SIZE = 5;
const MAX_DOT_COUNT = 3;

interface DayState {
    isSelected: boolean;
    isToday: boolean;
    isOutsideMonth: boolean;
}

interface DayCellProps extends DayState {
    dayKey: string;
    categories?: EventCategory[];
    categoryLabels: Record<EventCategory, string>;
    onSelect: (day: Date) => void;
}

function getNumberColor({ isSelected, isToday, isOutsideMonth }: DayState): TextColor {
    if (isSelected) return "onAccent";
    if (isToday) return "accentText";
    return isOutsideMonth ? "secondaryText" : "text";
}

export const DayCell = memo(function DayCell({
    dayKey,
    categories = [],
    categoryLabels,
    onSelect,
    ...state
}: DayCellProps): ReactElement {
    const { t } = useTranslation();
    const colors = useColors();
    const { formatDate } = useFormatter();
    const day = parseDayKey(dayKey);
    const labelParts = [
        formatDate(day, "longWeekdayDayMonth"),
        state.isToday && t("common.today"),
        state.isSelected && t("calendar.selected"),
        ...categories.map((category) => categoryLabels[category]),
    ];
    const tint = applyOpacity(colors.accent, state.isToday ? 0.15 : 0);
    return (
        <Touchable aria-label={labelParts.filter(Boolean).join(", ")} onPress={() => onSelect(day)} style={styles.cell}>
            <View
                collapsable={false}
                style={[styles.circle, { backgroundColor: state.isSelected ? colors.accent : tint }]}>
                <AppText
                    variant={state.isOutsideMonth ? "body" : "title"}
                    color={getNumberColor(state)}
                    maxFontSizeMultiplier={MAX_GRID_FONT_SCALE}>
                    {day.getDate()}
                </AppText>
            </View>
            <View style={styles.dots}>
                {categories.slice(0, MAX_DOT_COUNT).map((category) => (
                    <Dot key={category} color={colors.category[category]} size={DOT_SIZE} />
                ))}
            </View>
        </Touchable>
    );
});

const styles = StyleSheet.create({
    cell: { flex: 1, minWidth: 0, height: 48, alignItems: "center", gap: 3 },
    circle: {
        width: CIRCLE_DIAMETER,
        height: CIRCLE_DIAMETER,
        borderRadius: CIRCLE_DIAMETER / 2,
        alignItems: "center",
        justifyContent: "center",
    },
    dots: { height: DOT_SIZE, flexDirection: "row", gap: 3 },
});
