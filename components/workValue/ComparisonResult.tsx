import { router } from "expo-router";
import { ChatTeardropTextIcon } from "phosphor-react-native/src/icons/ChatTeardropText";
import { ExportIcon } from "phosphor-react-native/src/icons/Export";
import type { ReactElement, ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { AppText } from "@/components/ui/AppText";
import { Button } from "@/components/ui/Button";
import { Column } from "@/components/ui/Flex";
import { IconButton } from "@/components/ui/IconButton";
import { Screen } from "@/components/ui/Screen";
import { Section } from "@/components/ui/Section";
import { usePreferences } from "@/contexts/preferences";
import { useSharing } from "@/hooks/useSharing";
import type { JobPair } from "@/utils/jobComparison";
import { createCounterOffer } from "@/utils/phrases";
import type { CachedRate } from "@/utils/rates";

import { ComparisonTable } from "./ComparisonTable";
import { ScoreBars } from "./ScoreBars";
import { type ComparisonReport, type Statement, useComparisonReport } from "./useComparisonReport";

function formatReportText(
    { verdict, scoreRow, rows, rateNote, breakEven }: ComparisonReport,
    titles: string[],
): string {
    const rowLines = [scoreRow, ...rows].map(
        ({ label, cells }) => `${label}: ${cells.map(({ text }) => text).join(" | ")}`,
    );
    return [verdict.text, [titles.join(" | "), ...rowLines].join("\n"), rateNote, breakEven?.text]
        .filter(Boolean)
        .join("\n\n");
}

/** Returns the text of `statement` with `emphasizedFigure` in place of its figure. */
function emphasizeFigure({ text, figure }: Statement, emphasizedFigure: ReactElement): ReactNode {
    if (!figure) return text;
    const figureIndex = text.indexOf(figure);
    return (
        <>
            {text.slice(0, figureIndex)}
            {emphasizedFigure}
            {text.slice(figureIndex + figure.length)}
        </>
    );
}

interface ComparisonResultProps {
    jobs: JobPair;
    cachedRate: CachedRate | undefined;
}

export function ComparisonResult({ jobs, cachedRate }: ComparisonResultProps): ReactElement {
    const { t } = useTranslation();
    const { language } = usePreferences();
    const { shareText } = useSharing();
    const report = useComparisonReport(jobs, cachedRate);
    const { verdict, rows, rateNote, breakEven } = report;
    const titles = jobs.map(({ title }) => title);

    function draftCounterOffer(salaryText: string): void {
        router.navigate({
            pathname: "/delayed-send/compose",
            params: { body: createCounterOffer(language, salaryText) },
        });
    }

    return (
        <Screen
            title={t("workValue.compare.title")}
            actions={
                <IconButton
                    icon={ExportIcon}
                    label={t("common.share")}
                    onPress={() => shareText(formatReportText(report, titles))}
                />
            }
            footer={
                breakEven && (
                    <Button
                        icon={ChatTeardropTextIcon}
                        label={t("workValue.compare.counterOffer")}
                        onPress={() => draftCounterOffer(breakEven.figure)}
                    />
                )
            }>
            <Column gap="md">
                <AppText variant="lead">
                    {emphasizeFigure(
                        verdict,
                        <AppText variant="lead" color="accentText">
                            {verdict.figure}
                        </AppText>,
                    )}
                </AppText>
                <ScoreBars jobs={jobs} />
                <Column>
                    <ComparisonTable titles={titles} rows={rows} />
                    {rateNote ? <AppText variant="caption">{rateNote}</AppText> : null}
                </Column>
            </Column>
            {breakEven && (
                <Section title={t("workValue.compare.breakEvenTitle")}>
                    <AppText>
                        {emphasizeFigure(breakEven, <AppText variant="figure">{breakEven.figure}</AppText>)}
                    </AppText>
                </Section>
            )}
        </Screen>
    );
}
