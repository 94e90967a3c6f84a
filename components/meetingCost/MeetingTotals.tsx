import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { Figure, FigureRow } from "@/components/ui/Figure";
import { Column } from "@/components/ui/Flex";
import { HeroFigure } from "@/components/ui/HeroFigure";
import { useFormatter } from "@/hooks/useFormatter";
import { useMeetingTotals } from "@/hooks/useMeetings";

interface MeetingTotalsProps {
    /** Shows a single total as the large result of its screen. */
    isProminent?: boolean;
}

export function MeetingTotals({ isProminent }: MeetingTotalsProps): ReactElement {
    const { t } = useTranslation();
    const { formatMoney, formatDuration } = useFormatter();
    const { data: totals = [] } = useMeetingTotals();
    return (
        <FigureRow>
            {totals.map(({ currency, cost, minutes, meetingCount }) => {
                const value = formatMoney(cost, currency);
                const label = t("meetingCost.log.total", { count: meetingCount, duration: formatDuration(minutes) });
                return isProminent && totals.length === 1 ? (
                    <Column key={currency} grows>
                        <HeroFigure value={value} caption={label} />
                    </Column>
                ) : (
                    <Figure key={currency} value={value} label={label} />
                );
            })}
        </FigureRow>
    );
}
