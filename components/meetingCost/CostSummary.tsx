import type { ReactElement } from "react";
import { type Control, useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { Figure, FigureRow } from "@/components/ui/Figure";
import { Column } from "@/components/ui/Flex";
import { HeroFigure } from "@/components/ui/HeroFigure";
import { useClockValue } from "@/hooks/useClock";
import { useFormatter } from "@/hooks/useFormatter";
import { formatTimer, MISSING_VALUE } from "@/utils/formatter";
import {
    calculateCostBreakdown,
    getElapsedSeconds,
    type MeetingInput,
    meetingInputSchema,
    meetingSetupSchema,
    type MeetingTimer,
} from "@/utils/meetingCost";
import { getMinorUnitDigits } from "@/utils/money";

interface CostSummaryProps {
    control: Control<MeetingInput>;
    currency: string;
    usesTimer: boolean;
    timer: MeetingTimer | null;
}

export function CostSummary({ control, currency, usesTimer, timer }: CostSummaryProps): ReactElement {
    const { t } = useTranslation();
    const { formatMoney, formatDuration } = useFormatter();
    const values = useWatch({ control });
    const elapsedSeconds = useClockValue((now) => (usesTimer && timer ? getElapsedSeconds(timer, now) : 0));
    const setup = meetingSetupSchema.safeParse(values).data;
    const durationMin = usesTimer ? elapsedSeconds / 60 : meetingInputSchema.safeParse(values).data?.minutes;
    const costs = setup && durationMin !== undefined ? calculateCostBreakdown(setup, durationMin) : undefined;
    const hasEmptyField = [values.attendees, values.hourlyRate].some((value) => typeof value !== "number");
    // A figure that counts up keeps its minor unit, so that its width does not jump.
    const liveFractionDigits = usesTimer ? getMinorUnitDigits(currency) : undefined;

    function formatCost(cost: number | undefined, fractionDigits = liveFractionDigits): string {
        return cost === undefined && !hasEmptyField ? MISSING_VALUE : formatMoney(cost ?? 0, currency, fractionDigits);
    }

    function getCaption(): string {
        if (usesTimer && (timer || costs)) {
            return t(timer?.runningSince === null ? "meetingCost.timer.paused" : "meetingCost.timer.running", {
                time: formatTimer(elapsedSeconds),
            });
        }
        return costs
            ? t("meetingCost.total", { duration: formatDuration(costs.personMinutes) })
            : t("meetingCost.prompt");
    }

    const figureColor = costs ? "text" : "secondaryText";
    return (
        <Column gap="lg">
            <HeroFigure value={formatCost(costs?.total)} caption={getCaption()} color={figureColor} />
            <FigureRow>
                <Figure value={formatCost(costs?.perMinute)} label={t("meetingCost.perMinute")} color={figureColor} />
                <Figure value={formatCost(costs?.perPerson)} label={t("meetingCost.perPerson")} color={figureColor} />
                {values.timesPerYear !== 0 && (
                    <Figure value={formatCost(costs?.perYear, 0)} label={t("meetingCost.perYear")} color="accentText" />
                )}
            </FigureRow>
        </Column>
    );
}
