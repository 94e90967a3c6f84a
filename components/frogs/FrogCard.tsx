import { router } from "expo-router";
import { PlayIcon } from "phosphor-react-native/src/icons/Play";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { SaveAchievementButton } from "@/components/achievements/SaveAchievementButton";
import { Card } from "@/components/ui/Card";
import { Row } from "@/components/ui/Flex";
import { IconButton } from "@/components/ui/IconButton";
import { TaskTitle } from "@/components/ui/TaskTitle";
import { Touchable } from "@/components/ui/Touchable";
import { SPACING } from "@/constants/layout";
import type { Frog } from "@/utils/frogs";
import { getDayKey } from "@/utils/periods";

import { FrogCheckbox } from "./FrogCheckbox";
import { LinkedEventCaption } from "./LinkedEventCaption";

interface FrogCardProps {
    frog: Frog;
    /** The date of the achievement that a finished frog can be saved as. */
    date: Date;
    onEdit: () => void;
}

export function FrogCard({ frog, date, onEdit }: FrogCardProps): ReactElement {
    const { t } = useTranslation();
    const { id, text, done } = frog;
    return (
        <Card style={styles.card}>
            <Row gap="md">
                <FrogCheckbox frog={frog} />
                <Touchable aria-label={t("frogs.edit", { text })} onPress={() => onEdit()} style={styles.text}>
                    <TaskTitle isDone={done}>{text}</TaskTitle>
                    <LinkedEventCaption link={frog} />
                </Touchable>
                {done ? (
                    <SaveAchievementButton frogId={id} title={text} date={getDayKey(date)} />
                ) : (
                    <IconButton
                        variant="plain"
                        icon={PlayIcon}
                        label={t("frogs.startFocus", { text })}
                        onPress={() => router.navigate({ pathname: "/pomodoro", params: { frogId: id } })}
                    />
                )}
            </Row>
        </Card>
    );
}

const styles = StyleSheet.create({
    card: { paddingRight: SPACING.xs },
    text: { flex: 1 },
});
