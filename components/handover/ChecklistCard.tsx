import { router } from "expo-router";
import { memo, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { ProgressBar } from "@/components/charts/ProgressBar";
import { AppText } from "@/components/ui/AppText";
import { Card } from "@/components/ui/Card";
import { Column, Row } from "@/components/ui/Flex";
import { Touchable } from "@/components/ui/Touchable";
import { ICON_SIZE, SPACING } from "@/constants/layout";
import { useColors } from "@/hooks/useColors";
import { useFormatter } from "@/hooks/useFormatter";
import { useHasLargeText } from "@/hooks/useHasLargeText";
import type { ChecklistSummary } from "@/utils/handover";
import { describeChecklist } from "@/utils/handoverText";

import { TYPE_ICONS } from "./typeIcons";

export const ChecklistCard = memo(function ChecklistCard({ checklist }: { checklist: ChecklistSummary }): ReactElement {
    const { t } = useTranslation();
    const colors = useColors();
    const formatter = useFormatter();
    const hasLargeText = useHasLargeText();
    const { id, type, title, doneCount, itemCount } = checklist;
    const TypeIcon = TYPE_ICONS[type];
    const fraction = <AppText variant="figure">{t("common.fraction", { part: doneCount, total: itemCount })}</AppText>;
    return (
        <Touchable onPress={() => router.navigate({ pathname: "/handover/[id]", params: { id } })}>
            <Card style={styles.card}>
                <Row gap="md">
                    <TypeIcon size={ICON_SIZE.lg} color={colors.accentText} />
                    <Column grows>
                        <Row gap="md" align="baseline">
                            <AppText variant="title" numberOfLines={2} style={styles.title}>
                                {title}
                            </AppText>
                            {!hasLargeText && fraction}
                        </Row>
                        <AppText variant="caption">{describeChecklist(checklist, t, formatter)}</AppText>
                        {hasLargeText && fraction}
                    </Column>
                </Row>
                <ProgressBar progress={doneCount / Math.max(1, itemCount)} />
            </Card>
        </Touchable>
    );
});

const styles = StyleSheet.create({
    card: { gap: SPACING.md, paddingBottom: SPACING.lg },
    title: { flex: 1 },
});
