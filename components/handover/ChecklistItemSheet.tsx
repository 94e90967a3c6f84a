import { CalendarBlankIcon } from "phosphor-react-native/src/icons/CalendarBlank";
import { FlagIcon } from "phosphor-react-native/src/icons/Flag";
import type { ReactElement } from "react";
import { useController } from "react-hook-form";
import { useTranslation } from "react-i18next";

import type { IndexedItem } from "@/api/handover/checklists";
import { DateTimeRow } from "@/components/inputs/DateTimeRow";
import { FormSheet } from "@/components/inputs/FormSheet";
import { SwitchRow } from "@/components/inputs/SwitchRow";
import { TextField } from "@/components/inputs/TextField";
import { DeleteButton } from "@/components/ui/DeleteButton";
import { DividedGroup } from "@/components/ui/Divider";
import { useToday } from "@/hooks/useClock";
import { useDeleteChecklistItem, useSaveChecklistItem } from "@/hooks/useHandoverChecklists";
import { useSchemaForm } from "@/hooks/useSchemaForm";
import { checklistItemSchema } from "@/utils/handover";
import { getDayKey, parseDayKey } from "@/utils/periods";

import { WRAPPING_LINE_PROPS } from "./inputProps";

interface ChecklistItemSheetProps extends IndexedItem {
    onClose: () => void;
}

/** Edits a stored item, or a new one whose text is still empty. */
export function ChecklistItemSheet({ checklistId, item, index, onClose }: ChecklistItemSheetProps): ReactElement {
    const { t } = useTranslation();
    const today = useToday();
    const form = useSchemaForm(checklistItemSchema, item);
    const {
        field: { value: dueDate, onChange: setDueDate },
    } = useController({ control: form.control, name: "dueDate" });
    const saveItem = useSaveChecklistItem();
    const deleteItem = useDeleteChecklistItem();
    const isStored = item.text !== "";
    return (
        <FormSheet
            title={t(isStored ? "handover.items.editTitle" : "handover.items.createTitle")}
            actions={
                isStored && (
                    <DeleteButton
                        onPress={() => deleteItem.mutate({ checklistId, itemId: item.id }, { onSuccess: onClose })}
                    />
                )
            }
            form={form}
            onSubmit={(values) => saveItem.mutateAsync({ checklistId, item: values, index })}
            onClose={onClose}>
            <TextField control={form.control} name="text" label={t("handover.items.text")} {...WRAPPING_LINE_PROPS} />
            <TextField control={form.control} name="owner" label={t("handover.items.owner")} />
            <DividedGroup>
                <SwitchRow
                    icon={FlagIcon}
                    label={t("handover.items.hasDueDate")}
                    isOn={dueDate !== null}
                    onChange={(isOn) => setDueDate(isOn ? getDayKey(today) : null)}
                />
                {dueDate !== null && (
                    <DateTimeRow
                        icon={CalendarBlankIcon}
                        label={t("handover.items.dueDate")}
                        modes={["date"]}
                        value={parseDayKey(dueDate)}
                        onChange={(day) => setDueDate(getDayKey(day))}
                    />
                )}
            </DividedGroup>
            <TextField control={form.control} name="note" multiline label={t("handover.items.note")} />
        </FormSheet>
    );
}
