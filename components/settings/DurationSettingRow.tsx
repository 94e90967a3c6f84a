import type { Icon } from "phosphor-react-native";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";

import { FormSheet } from "@/components/inputs/FormSheet";
import { NumberField } from "@/components/inputs/NumberField";
import { ListRow } from "@/components/ui/ListRow";
import { useFormatter } from "@/hooks/useFormatter";
import { useSchemaForm } from "@/hooks/useSchemaForm";
import { useSettings, useUpdateSettings } from "@/hooks/useSettings";
import { type Settings, settingsSchema } from "@/utils/settings";

type DurationName = Extract<keyof Settings, `${string}Min`>;

function DurationSheet({ name, onClose }: { name: DurationName; onClose: () => void }): ReactElement {
    const { t } = useTranslation();
    const form = useSchemaForm(settingsSchema, useSettings());
    const updateSettings = useUpdateSettings();
    return (
        <FormSheet
            title={t(`settings.durations.${name}`)}
            form={form}
            onSubmit={(values) => updateSettings.mutateAsync({ [name]: values[name] })}
            onClose={onClose}>
            <NumberField control={form.control} name={name} label={t("settings.minutes")} inputMode="numeric" />
        </FormSheet>
    );
}

export function DurationSettingRow({ name, icon }: { name: DurationName; icon: Icon }): ReactElement {
    const { t } = useTranslation();
    const { formatDuration } = useFormatter();
    const settings = useSettings();
    const [isOpen, setIsOpen] = useState(false);
    return (
        <>
            <ListRow
                icon={icon}
                label={t(`settings.durations.${name}`)}
                value={formatDuration(settings[name])}
                onPress={() => setIsOpen(true)}
            />
            {isOpen && <DurationSheet name={name} onClose={() => setIsOpen(false)} />}
        </>
    );
}
