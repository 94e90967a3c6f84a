import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { useFormatter } from "@/hooks/useFormatter";
import { useSettings } from "@/hooks/useSettings";

import { EmptyChart } from "./EmptyChart";
import { type MetricProps, MetricSection } from "./MetricSection";

/** Shows one total for each currency. */
export function MeetingCostMetric({ statistics: { meetingCosts }, changeFormatter }: MetricProps): ReactElement {
    const { t } = useTranslation();
    const { formatMoney } = useFormatter();
    const { currency } = useSettings();
    const costs = meetingCosts.length > 0 ? meetingCosts : [{ currency, current: 0, previous: 0 }];
    const totals = costs.map((cost) => {
        const formatAmount = (amount: number): string => formatMoney(amount, cost.currency);
        return {
            value: formatAmount(cost.current),
            note: changeFormatter.formatDifference(cost, formatAmount, "less"),
        };
    });
    return (
        <MetricSection title={t("statistics.meetingCost.title")} totals={totals}>
            {costs.every(({ current }) => current === 0) && <EmptyChart metric="meetingCost" />}
        </MetricSection>
    );
}
