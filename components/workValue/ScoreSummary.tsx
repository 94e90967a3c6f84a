import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import type { RankedEvaluation } from "@/api/jobEvaluations";
import { AppText } from "@/components/ui/AppText";
import { Banner } from "@/components/ui/Banner";
import { Figure, FigureRow } from "@/components/ui/Figure";
import { Column } from "@/components/ui/Flex";
import { HeroFigure } from "@/components/ui/HeroFigure";
import { useFormatter } from "@/hooks/useFormatter";
import { getScoringPair } from "@/utils/jobEvaluations";
import { calculateRealWage } from "@/utils/workValue";

import { RateNotice } from "./RateNotice";
import { useHomePrices } from "./useHomePrices";

interface ScoreSummaryProps {
    evaluation: RankedEvaluation;
    jobCount: number;
}

export function ScoreSummary({ evaluation, jobCount }: ScoreSummaryProps): ReactElement {
    const { t } = useTranslation();
    const { formatMoney, formatDuration } = useFormatter();
    const { formatScore } = useHomePrices();
    const { score, rank, currency } = evaluation;
    const { realHourly, monthlyHours } = calculateRealWage(evaluation);
    const wageColor = realHourly > 0 ? "text" : "error";

    function getCaption(): string {
        if (jobCount === 1) return t("workValue.score");
        const rankText = t(rank === 1 ? "workValue.result.highestRank" : "workValue.result.rank", {
            rank,
            total: jobCount,
        });
        return `${t("workValue.score")} · ${rankText}`;
    }

    return (
        <Column gap="xl">
            {score === null ? (
                <AppText variant="lead">{t("workValue.waitingForRate")}</AppText>
            ) : (
                <HeroFigure value={formatScore(score)} caption={getCaption()} color={wageColor} />
            )}
            {score === null && <RateNotice pair={getScoringPair(evaluation)} />}
            {realHourly <= 0 && <Banner tone="error" message={t("workValue.negativeWage")} />}
            <FigureRow>
                <Figure value={formatMoney(realHourly, currency)} label={t("workValue.realHourly")} color={wageColor} />
                <Figure
                    value={formatDuration(Math.round(monthlyHours) * 60)}
                    label={t("workValue.result.hoursCaption")}
                />
            </FigureRow>
        </Column>
    );
}
