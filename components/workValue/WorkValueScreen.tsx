import { PlusIcon } from "phosphor-react-native/src/icons/Plus";
import { ScalesIcon } from "phosphor-react-native/src/icons/Scales";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { AppText } from "@/components/ui/AppText";
import { Button } from "@/components/ui/Button";
import { EmptyState } from "@/components/ui/EmptyState";
import { Row } from "@/components/ui/Flex";
import { CardGap, List } from "@/components/ui/List";
import { QueryView } from "@/components/ui/QueryView";
import { Screen } from "@/components/ui/Screen";
import { SPACING } from "@/constants/layout";
import { useJobEvaluations } from "@/hooks/useJobEvaluations";

import { JobCard } from "./JobCard";
import { openComparison, openJob, openNewJob } from "./navigation";
import { useHomePrices } from "./useHomePrices";

export function WorkValueScreen(): ReactElement {
    const { t } = useTranslation();
    const { countryName, currency } = useHomePrices();
    const evaluationsQuery = useJobEvaluations();
    const [highest, secondHighest] = evaluationsQuery.data ?? [];

    const footer = highest && (
        <Row gap="sm" align="stretch">
            {secondHighest && (
                <Button
                    grows
                    variant="secondary"
                    icon={ScalesIcon}
                    label={t("workValue.compare.title")}
                    onPress={() => openComparison(highest.id, secondHighest.id)}
                />
            )}
            <Button grows icon={PlusIcon} label={t("workValue.add")} onPress={openNewJob} />
        </Row>
    );

    return (
        <Screen title={t("workValue.title")} scrolls={!highest} footer={footer}>
            <QueryView query={evaluationsQuery}>
                {(evaluations) =>
                    highest ? (
                        <List
                            data={evaluations}
                            keyExtractor={({ id }) => id}
                            renderItem={({ item }) => (
                                <JobCard evaluation={item} highestScore={highest.score} onSelect={openJob} />
                            )}
                            ItemSeparatorComponent={CardGap}
                            ListFooterComponent={
                                <AppText variant="caption" style={styles.explanation}>
                                    {t("workValue.scoreExplanation", { country: countryName, currency })}
                                </AppText>
                            }
                            onEndReached={evaluationsQuery.loadNextPage}
                        />
                    ) : (
                        <EmptyState
                            icon={ScalesIcon}
                            title={t("workValue.empty.title")}
                            message={t("workValue.empty.message")}>
                            <Button icon={PlusIcon} label={t("workValue.add")} onPress={openNewJob} />
                        </EmptyState>
                    )
                }
            </QueryView>
        </Screen>
    );
}

const styles = StyleSheet.create({
    explanation: { paddingTop: SPACING.lg },
});
