import { router } from "expo-router";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { FrogCheckbox } from "@/components/frogs/FrogCheckbox";
import { Column, Row } from "@/components/ui/Flex";
import { QueryView } from "@/components/ui/QueryView";
import { Section } from "@/components/ui/Section";
import { TaskTitle } from "@/components/ui/TaskTitle";
import { Touchable } from "@/components/ui/Touchable";
import { SPACING } from "@/constants/layout";
import { useToday } from "@/hooks/useClock";
import { useFrogs } from "@/hooks/useFrogs";
import { FROG_SLOTS } from "@/utils/frogs";
import { getDayKey } from "@/utils/periods";

import { AddPrompt } from "./AddPrompt";

export function TodayFrogs(): ReactElement {
    const { t } = useTranslation();
    const frogsQuery = useFrogs("day", getDayKey(useToday()));
    return (
        <Column>
            <Section title={t("home.frogs.title")} />
            <QueryView query={frogsQuery}>
                {(frogs) => (
                    <>
                        {frogs.map((frog) => (
                            <Row key={frog.id} gap="md">
                                <FrogCheckbox frog={frog} />
                                <Touchable onPress={() => router.navigate("/frogs")} style={styles.title}>
                                    <TaskTitle variant="body" isDone={frog.done} numberOfLines={2}>
                                        {frog.text}
                                    </TaskTitle>
                                </Touchable>
                            </Row>
                        ))}
                        {frogs.length < FROG_SLOTS.length && (
                            <AddPrompt
                                label={t(frogs.length === 0 ? "home.frogs.prompt" : "frogs.add")}
                                href="/frogs"
                            />
                        )}
                    </>
                )}
            </QueryView>
        </Column>
    );
}

const styles = StyleSheet.create({
    title: { flex: 1, paddingVertical: SPACING.sm },
});
