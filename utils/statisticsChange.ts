import type { TFunction } from "i18next";

import type { Comparison } from "./statistics";

type FormatValue = (value: number) => string;

export interface ChangeFormatter {
    /** "50 min more than last week". `decreaseWord` is "fewer" for a count. */
    formatDifference(totals: Comparison<number>, formatValue: FormatValue, decreaseWord: "less" | "fewer"): string;
    /** "up from 60% last week". A null `previousRatio` has a zero denominator. */
    formatRatioChange(currentRatio: number, previousRatio: number | null, formatValue: FormatValue): string;
}

/** `period` names the earlier period, as in "last week". A change that `formatValue` rounds away counts as none. */
export function createChangeFormatter(t: TFunction, period: string): ChangeFormatter {
    return {
        formatDifference({ current, previous }, formatValue, decreaseWord) {
            const amount = formatValue(Math.abs(current - previous));
            if (amount === formatValue(0)) return t("statistics.change.same", { period });
            return t(`statistics.change.${current > previous ? "more" : decreaseWord}`, { amount, period });
        },
        formatRatioChange(currentRatio, previousRatio, formatValue) {
            if (previousRatio === null) return t("statistics.change.unknown", { period });
            const value = formatValue(previousRatio);
            if (value === formatValue(currentRatio)) return t("statistics.change.same", { period });
            return t(`statistics.change.${currentRatio > previousRatio ? "up" : "down"}`, { value, period });
        },
    };
}
