import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { ProgressRing } from "@/components/charts/ProgressRing";
import { AppText } from "@/components/ui/AppText";
import { Button } from "@/components/ui/Button";
import { Column } from "@/components/ui/Flex";
import { KeepAwake } from "@/components/ui/KeepAwake";
import { Screen } from "@/components/ui/Screen";
import { useAnimatedProgress } from "@/hooks/useAnimatedProgress";
import { useAnnouncement } from "@/hooks/useAnnouncement";
import { useColors } from "@/hooks/useColors";
import { useFormatter } from "@/hooks/useFormatter";

interface ProgressStepProps {
    step: "reading" | "importing";
    percent: number;
    onCancel: () => void;
}

export function ProgressStep({ step, percent, onCancel }: ProgressStepProps): ReactElement {
    const { t } = useTranslation();
    const { formatPercent } = useFormatter();
    const colors = useColors();
    const progress = useAnimatedProgress(percent / 100);
    const label = t(`calendarFile.${step}`);
    useAnnouncement(label);

    return (
        <Screen
            title={t("calendarFile.title")}
            footer={<Button label={t("common.cancel")} variant="secondary" onPress={onCancel} />}>
            <KeepAwake />
            <Column
                accessible
                role="progressbar"
                aria-label={label}
                aria-valuemin={0}
                aria-valuemax={100}
                aria-valuenow={percent}
                grows
                align="center"
                justify="center"
                gap="xl">
                <ProgressRing progress={progress} color={colors.accent} diameter={160} strokeWidth={11}>
                    <AppText variant="largeFigure">{formatPercent(percent / 100)}</AppText>
                </ProgressRing>
                <AppText variant="section">{label}</AppText>
            </Column>
        </Screen>
    );
}
