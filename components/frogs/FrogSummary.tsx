import type { TFunction } from "i18next";
import { ListChecksIcon } from "phosphor-react-native/src/icons/ListChecks";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { ProgressRing } from "@/components/charts/ProgressRing";
import { AppText } from "@/components/ui/AppText";
import { Column, Row } from "@/components/ui/Flex";
import { useAnimatedProgress } from "@/hooks/useAnimatedProgress";
import { useColors } from "@/hooks/useColors";
import type { Frog, FrogPeriod } from "@/utils/frogs";

interface FrogSummaryProps {
    period: FrogPeriod;
    frogs: Frog[];
    isCurrent: boolean;
}

function describeProgress(
    { period, frogs, isCurrent }: FrogSummaryProps,
    t: TFunction,
): { title: string; message?: string } {
    const count = frogs.filter(({ done }) => !done).length;
    if (frogs.length === 0) {
        return { title: t("frogs.summary.emptyTitle"), message: t(`frogs.summary.emptyMessage.${period}`) };
    }
    if (count === 0) return { title: t("frogs.summary.allDone"), message: t("frogs.summary.allDoneMessage") };
    if (!isCurrent) return { title: t("frogs.summary.unfinished", { count }) };
    return {
        title: t("frogs.summary.remaining", { count }),
        message: count > 1 ? t("frogs.summary.advice") : undefined,
    };
}

export function FrogSummary(summaryProps: FrogSummaryProps): ReactElement {
    const { t } = useTranslation();
    const colors = useColors();
    const { frogs } = summaryProps;
    const doneCount = frogs.filter(({ done }) => done).length;
    const progress = useAnimatedProgress(doneCount / Math.max(1, frogs.length));
    const { title, message } = describeProgress(summaryProps, t);
    return (
        <Row gap="xl" accessible>
            <ProgressRing progress={progress} color={colors.secondSeries} diameter={104} strokeWidth={11}>
                {frogs.length === 0 ? (
                    <ListChecksIcon size={36} weight="light" color={colors.secondSeries} />
                ) : (
                    <AppText variant="largeFigure">{`${doneCount}/${frogs.length}`}</AppText>
                )}
            </ProgressRing>
            <Column grows gap="xs">
                <AppText variant="lead">{title}</AppText>
                {message ? <AppText variant="caption">{message}</AppText> : null}
            </Column>
        </Row>
    );
}
