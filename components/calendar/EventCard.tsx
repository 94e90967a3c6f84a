import { memo, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { AppText } from "@/components/ui/AppText";
import { Card } from "@/components/ui/Card";
import { Dot } from "@/components/ui/Dot";
import { Column, Row } from "@/components/ui/Flex";
import { TaskTitle } from "@/components/ui/TaskTitle";
import { TimeColumn } from "@/components/ui/TimeColumn";
import { Touchable } from "@/components/ui/Touchable";
import { SPACING } from "@/constants/layout";
import { useColors } from "@/hooks/useColors";
import { useFormatter } from "@/hooks/useFormatter";
import { describeOccurrence, describeStart } from "@/utils/eventDescriptions";
import { getOccurrenceRange, type Occurrence } from "@/utils/events";

import { CategoryBar } from "./CategoryBar";
import { EventCheckbox } from "./EventCheckbox";

interface EventCardProps {
    occurrence: Occurrence;
    /** The day that the card is listed under, which a multi-day occurrence may have begun before. */
    day?: Date;
    onOpen: (occurrence: Occurrence) => void;
}

export const EventCard = memo(function EventCard({ occurrence, day, onOpen }: EventCardProps): ReactElement {
    const { t } = useTranslation();
    const colors = useColors();
    const formatter = useFormatter();
    const { title, category, priority, completed } = occurrence;
    const { start } = getOccurrenceRange(occurrence);
    const startText = describeStart(occurrence, day ?? start, t, formatter);

    return (
        <Row gap="sm">
            <TimeColumn>{startText}</TimeColumn>
            <Card style={styles.card}>
                <Touchable
                    aria-label={describeOccurrence(occurrence, startText, t)}
                    onPress={() => onOpen(occurrence)}
                    style={styles.target}>
                    <Row gap="md">
                        <CategoryBar category={category} />
                        <Column grows>
                            <TaskTitle isDone={completed} numberOfLines={2}>
                                {title}
                            </TaskTitle>
                            <Row wraps style={styles.details}>
                                <AppText variant="caption">{`${t(`events.categories.${category}`)} ·`}</AppText>
                                <Row gap="xs">
                                    <Dot color={colors.priority[priority]} size={8} />
                                    <AppText variant="caption">{t(`events.priorities.${priority}`)}</AppText>
                                </Row>
                            </Row>
                        </Column>
                    </Row>
                </Touchable>
                <EventCheckbox occurrence={occurrence} />
            </Card>
        </Row>
    );
});

const styles = StyleSheet.create({
    card: { flex: 1, flexDirection: "row", alignItems: "center", paddingLeft: 0, paddingVertical: 0 },
    target: { flex: 1, paddingHorizontal: SPACING.md, paddingVertical: SPACING.sm, minHeight: 60 },
    details: { columnGap: SPACING.xs },
});
