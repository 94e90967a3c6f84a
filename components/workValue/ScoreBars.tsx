import { router } from "expo-router";
import { CaretDownIcon } from "phosphor-react-native/src/icons/CaretDown";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { ProgressBar } from "@/components/charts/ProgressBar";
import { AppText } from "@/components/ui/AppText";
import { Column, Row } from "@/components/ui/Flex";
import { Touchable } from "@/components/ui/Touchable";
import { ICON_SIZE, SPACING } from "@/constants/layout";
import { useColors } from "@/hooks/useColors";
import { getScoreShare, type JobPair } from "@/utils/jobComparison";
import type { ScoredEvaluation } from "@/utils/jobEvaluations";

import { JobPickerSheet } from "./JobPickerSheet";
import { useHomePrices } from "./useHomePrices";

interface ScoreBarProps {
    job: ScoredEvaluation;
    otherJob: ScoredEvaluation;
    color: string;
    onReplace: (id: string) => void;
}

function ScoreBar({ job, otherJob, color, onReplace }: ScoreBarProps): ReactElement {
    const { t } = useTranslation();
    const colors = useColors();
    const { formatScore } = useHomePrices();
    const [isPickerOpen, setIsPickerOpen] = useState(false);
    return (
        <>
            <Touchable
                aria-label={`${job.title}, ${formatScore(job.score)}`}
                accessibilityHint={t("workValue.compare.changeJob")}
                onPress={() => setIsPickerOpen(true)}
                style={styles.bar}>
                <Row gap="xs">
                    <AppText numberOfLines={1} style={styles.title}>
                        {job.title}
                    </AppText>
                    <CaretDownIcon size={ICON_SIZE.sm} color={colors.secondaryText} />
                    <AppText variant="figure" style={styles.score}>
                        {formatScore(job.score)}
                    </AppText>
                </Row>
                <ProgressBar progress={getScoreShare(job.score, Math.max(job.score, otherJob.score))} color={color} />
            </Touchable>
            {isPickerOpen && (
                <JobPickerSheet excludedId={otherJob.id} onSelect={onReplace} onClose={() => setIsPickerOpen(false)} />
            )}
        </>
    );
}

/** Both scores as bars. Pressing one replaces that job in the comparison. */
export function ScoreBars({ jobs: [first, second] }: { jobs: JobPair }): ReactElement {
    const colors = useColors();
    return (
        <Column gap="xs">
            <ScoreBar
                job={first}
                otherJob={second}
                color={colors.accent}
                onReplace={(firstId) => router.setParams({ firstId })}
            />
            <ScoreBar
                job={second}
                otherJob={first}
                color={colors.secondSeries}
                onReplace={(secondId) => router.setParams({ secondId })}
            />
        </Column>
    );
}

const styles = StyleSheet.create({
    bar: { gap: SPACING.sm },
    title: { flexShrink: 1 },
    score: { marginLeft: "auto" },
});
