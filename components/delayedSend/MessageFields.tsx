import type { ReactElement } from "react";
import { type UseFormReturn, useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { NumberField } from "@/components/inputs/NumberField";
import { TextField } from "@/components/inputs/TextField";
import { AppText } from "@/components/ui/AppText";
import { Column } from "@/components/ui/Flex";
import { SingleSelectChips } from "@/components/ui/SingleSelectChips";
import { useFormatter } from "@/hooks/useFormatter";
import { listBlankNames } from "@/utils/blanks";
import type { MessageInput } from "@/utils/delayedMessages";

const QUICK_COOL_MINUTES = [5, 10, 30, 60, 720, 1440];

interface MessageFieldsProps {
    form: UseFormReturn<MessageInput>;
    coolDownHint: string;
}

export function MessageFields({ form: { control, setValue }, coolDownHint }: MessageFieldsProps): ReactElement {
    const { t } = useTranslation();
    const { formatDuration } = useFormatter();
    const [body, coolMin] = useWatch({ control, name: ["body", "coolMin"] });
    const [firstBlankName] = listBlankNames(body);
    return (
        <Column gap="lg">
            <TextField
                control={control}
                name="recipientLabel"
                label={t("delayedSend.composer.recipient")}
                placeholder={t("delayedSend.composer.recipientPlaceholder")}
            />
            <TextField
                control={control}
                name="body"
                multiline
                label={t("delayedSend.composer.body")}
                hint={firstBlankName && t("delayedSend.composer.blankLeft", { name: firstBlankName })}
                style={styles.body}
            />
            <Column gap="sm">
                <NumberField
                    control={control}
                    name="coolMin"
                    inputMode="numeric"
                    label={t("delayedSend.composer.coolMin")}
                    unit={t("common.unit.minutes")}
                />
                <SingleSelectChips
                    scrolls
                    values={QUICK_COOL_MINUTES}
                    selectedValue={coolMin}
                    getLabel={formatDuration}
                    onChange={(minutes) => setValue("coolMin", minutes, { shouldDirty: true, shouldValidate: true })}
                />
                <AppText variant="caption">{coolDownHint}</AppText>
            </Column>
        </Column>
    );
}

const styles = StyleSheet.create({
    body: { minHeight: 176 },
});
