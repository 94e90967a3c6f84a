import { memo, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { ProgressBar } from "@/components/charts/ProgressBar";
import { AppText } from "@/components/ui/AppText";
import { Card } from "@/components/ui/Card";
import { Column, Row } from "@/components/ui/Flex";
import { Touchable } from "@/components/ui/Touchable";
import { SPACING } from "@/constants/layout";
import { usePreferences } from "@/contexts/preferences";
import { getCountryName } from "@/utils/countries";
import { getScoreShare } from "@/utils/jobComparison";
import type { JobEvaluation } from "@/utils/jobEvaluations";
import { calculateRealWage } from "@/utils/workValue";

import { useHomePrices } from "./useHomePrices";

interface JobCardProps {
    evaluation: JobEvaluation;
    highestScore: number | null;
    onSelect: (id: string) => void;
}

export const JobCard = memo(function JobCard({ evaluation, highestScore, onSelect }: JobCardProps): ReactElement {
    const { t } = useTranslation();
    const { language, formatter } = usePreferences();
    const { formatScore } = useHomePrices();
    const { title, countryCode, currency, score } = evaluation;
    const { realHourly } = calculateRealWage(evaluation);
    const wageText = t("workValue.hourly", { wage: formatter.formatMoney(realHourly, currency) });

    return (
        <Touchable onPress={() => onSelect(evaluation.id)}>
            <Card style={styles.card}>
                <Row gap="md">
                    <Column grows>
                        <AppText variant="title" numberOfLines={2}>
                            {title}
                        </AppText>
                        <AppText variant="caption">{`${getCountryName(countryCode, language)} · ${wageText}`}</AppText>
                    </Column>
                    <AppText variant="largeFigure" color={realHourly > 0 ? "text" : "error"} style={styles.score}>
                        {formatScore(score)}
                    </AppText>
                </Row>
                {score === null ? (
                    <AppText variant="caption">{t("workValue.waitingForRate")}</AppText>
                ) : (
                    <ProgressBar progress={getScoreShare(score, highestScore ?? score)} />
                )}
            </Card>
        </Touchable>
    );
});

const styles = StyleSheet.create({
    card: { gap: SPACING.md, paddingBottom: SPACING.lg },
    score: { maxWidth: "50%" },
});
