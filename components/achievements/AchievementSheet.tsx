import { CalendarBlankIcon } from "phosphor-react-native/src/icons/CalendarBlank";
import type { ReactElement } from "react";
import { useController } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { DateTimeRow } from "@/components/inputs/DateTimeRow";
import { Field } from "@/components/inputs/Field";
import { FormSheet } from "@/components/inputs/FormSheet";
import { TextField } from "@/components/inputs/TextField";
import { DeleteButton } from "@/components/ui/DeleteButton";
import { MultiSelectChips } from "@/components/ui/MultiSelectChips";
import { useDeleteAchievement, useSaveAchievement } from "@/hooks/useAchievements";
import { useSchemaForm } from "@/hooks/useSchemaForm";
import { type Achievement, ACHIEVEMENT_TAGS, achievementSchema } from "@/utils/achievements";
import { getDayKey, parseDayKey } from "@/utils/periods";

interface AchievementSheetProps {
    /** A stored achievement, or a new one whose title is still empty. */
    achievement: Achievement;
    onSaved: (achievement: Achievement) => void;
    onClose: () => void;
}

export function AchievementSheet({ achievement, onSaved, onClose }: AchievementSheetProps): ReactElement {
    const { t } = useTranslation();
    const form = useSchemaForm(achievementSchema, achievement);
    const { control } = form;
    const date = useController({ control, name: "date" });
    const tags = useController({ control, name: "tags" });
    const saveAchievement = useSaveAchievement(onSaved);
    const deleteAchievement = useDeleteAchievement();
    const isStored = achievement.title !== "";
    return (
        <FormSheet
            title={t(isStored ? "achievements.editTitle" : "achievements.createTitle")}
            actions={
                isStored && (
                    <DeleteButton onPress={() => deleteAchievement.mutate(achievement.id, { onSuccess: onClose })} />
                )
            }
            form={form}
            onSubmit={saveAchievement.mutateAsync}
            onClose={onClose}>
            <TextField control={control} name="title" label={t("achievements.fields.title")} />
            <DateTimeRow
                icon={CalendarBlankIcon}
                label={t("achievements.fields.date")}
                modes={["date"]}
                value={parseDayKey(date.field.value)}
                error={date.fieldState.error?.message}
                onChange={(value) => date.field.onChange(getDayKey(value))}
            />
            <Field label={t("achievements.fields.tags")}>
                <MultiSelectChips
                    values={ACHIEVEMENT_TAGS}
                    selectedValues={tags.field.value}
                    getLabel={(tag) => t(`achievements.tags.${tag}`)}
                    onChange={tags.field.onChange}
                />
            </Field>
            <TextField
                multiline
                control={control}
                name="detail"
                label={t("achievements.fields.detail")}
                placeholder={t("achievements.detailPlaceholder")}
            />
        </FormSheet>
    );
}
