import { memo, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import type { IndexedItem } from "@/api/handover/checklists";
import { AppText } from "@/components/ui/AppText";
import { Checkbox } from "@/components/ui/Checkbox";
import { Row } from "@/components/ui/Flex";
import { TaskTitle } from "@/components/ui/TaskTitle";
import { Touchable } from "@/components/ui/Touchable";
import { SPACING } from "@/constants/layout";
import { useToday } from "@/hooks/useClock";
import { useFormatter } from "@/hooks/useFormatter";
import { useChecklistItemToggle } from "@/hooks/useHandoverChecklists";
import { createExcerpt } from "@/utils/excerpt";
import { getDayKey, parseDayKey } from "@/utils/periods";

interface ChecklistItemRowProps extends IndexedItem {
    onEdit: (item: IndexedItem) => void;
}

export const ChecklistItemRow = memo(function ChecklistItemRow({
    checklistId,
    item,
    index,
    onEdit,
}: ChecklistItemRowProps): ReactElement {
    const { t } = useTranslation();
    const { formatDay } = useFormatter();
    const today = useToday();
    const toggle = useChecklistItemToggle({ checklistId, item, index });
    const { text, done, owner, dueDate, note } = item;
    const isOverdue = !done && dueDate !== null && dueDate < getDayKey(today);
    const dueText =
        dueDate &&
        t(isOverdue ? "handover.items.overdue" : "handover.items.due", {
            date: formatDay(parseDayKey(dueDate), today),
        });
    const assignment = [owner, dueText].filter(Boolean).join(" · ");
    return (
        <Row gap="md">
            <Checkbox label={text} {...toggle} />
            <Touchable
                accessibilityHint={t("handover.items.editTitle")}
                onPress={() => onEdit({ checklistId, item, index })}
                style={styles.texts}>
                <TaskTitle variant="body" isDone={done}>
                    {text}
                </TaskTitle>
                {assignment ? (
                    <AppText variant="label" color={isOverdue ? "error" : "secondaryText"}>
                        {assignment}
                    </AppText>
                ) : null}
                {note ? (
                    <AppText variant="caption" numberOfLines={2}>
                        {createExcerpt(note)}
                    </AppText>
                ) : null}
            </Touchable>
        </Row>
    );
});

const styles = StyleSheet.create({
    texts: { flex: 1, paddingVertical: SPACING.md },
});
