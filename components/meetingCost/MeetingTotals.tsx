import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { Figure } from "@/components/ui/Figure";
import { Row } from "@/components/ui/Flex";
import { useFormatter } from "@/hooks/useFormatter";
import { useMeetingTotals } from "@/hooks/useMeetings";

export function MeetingTotals(): ReactElement {
    const { t } = useTranslation();
    const { formatMoney, formatDuration } = useFormatter();
    const { data: totals = [] } = useMeetingTotals();
    return (
        <Row gap="xl" wraps>
            {totals.map(({ currency, cost, minutes, meetingCount }) => (
                <Figure
                    key={currency}
                    value={formatMoney(cost, currency)}
                    label={t("meetingCost.log.total", { count: meetingCount, duration: formatDuration(minutes) })}
                />
            ))}
        </Row>
    );
}
