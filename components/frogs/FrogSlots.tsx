import { PlusIcon } from "phosphor-react-native/src/icons/Plus";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { AppText } from "@/components/ui/AppText";
import { Column, Row } from "@/components/ui/Flex";
import { Touchable } from "@/components/ui/Touchable";
import { ICON_SIZE, RADIUS, SPACING } from "@/constants/layout";
import { useColors } from "@/hooks/useColors";
import { findFreeSlot, type Frog, FROG_SLOTS } from "@/utils/frogs";

import { FrogCard } from "./FrogCard";

/** The height of a FrogCard with one line of text, so that filling a slot moves nothing. */
const SLOT_HEIGHT = 70;

interface EmptySlotProps {
    slot: number;
    isHighlighted: boolean;
    onPress: () => void;
}

function EmptySlot({ slot, isHighlighted, onPress }: EmptySlotProps): ReactElement {
    const { t } = useTranslation();
    const colors = useColors();
    const labelColor = isHighlighted ? "accentText" : "secondaryText";
    return (
        <Touchable
            aria-label={t("frogs.addToSlot", { slot })}
            onPress={() => onPress()}
            style={[styles.emptySlot, { borderColor: isHighlighted ? colors.accent : colors.outline }]}>
            <Row gap="md">
                <PlusIcon size={ICON_SIZE.lg} weight="light" color={colors[labelColor]} />
                <AppText variant="title" color={labelColor}>
                    {t("frogs.add")}
                </AppText>
            </Row>
        </Touchable>
    );
}

interface FrogSlotsProps {
    frogs: Frog[];
    /** A day in the period of `frogs`. */
    date: Date;
    /** Only the current period offers its empty slots. */
    isCurrent: boolean;
    onAdd: (slot: number) => void;
    onEdit: (frog: Frog) => void;
}

export function FrogSlots({ frogs, date, isCurrent, onAdd, onEdit }: FrogSlotsProps): ReactElement {
    const { t } = useTranslation();
    const freeSlot = findFreeSlot(frogs);
    return (
        <Column gap="sm">
            {FROG_SLOTS.map((slot) => {
                const frog = frogs.find((candidate) => candidate.slot === slot);
                if (frog) return <FrogCard key={frog.id} frog={frog} date={date} onEdit={() => onEdit(frog)} />;
                return (
                    isCurrent && (
                        <EmptySlot
                            key={slot}
                            slot={slot}
                            isHighlighted={slot === freeSlot}
                            onPress={() => onAdd(slot)}
                        />
                    )
                );
            })}
            {isCurrent && freeSlot === undefined && (
                <AppText variant="caption" align="center" style={styles.limit}>
                    {t("frogs.limit")}
                </AppText>
            )}
        </Column>
    );
}

const styles = StyleSheet.create({
    emptySlot: {
        minHeight: SLOT_HEIGHT,
        paddingHorizontal: SPACING.lg,
        borderWidth: 1,
        borderStyle: "dashed",
        borderRadius: RADIUS.card,
    },
    limit: { paddingTop: SPACING.sm },
});
