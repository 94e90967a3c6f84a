import { BellIcon } from "phosphor-react-native/src/icons/Bell";
import { FlagIcon } from "phosphor-react-native/src/icons/Flag";
import { SpeakerHighIcon } from "phosphor-react-native/src/icons/SpeakerHigh";
import { VibrateIcon } from "phosphor-react-native/src/icons/Vibrate";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Platform } from "react-native";

import { PickerRow } from "@/components/inputs/PickerRow";
import { SwitchRow } from "@/components/inputs/SwitchRow";
import { DividedGroup } from "@/components/ui/Divider";
import { Dot } from "@/components/ui/Dot";
import { useColors } from "@/hooks/useColors";
import { useFormatter } from "@/hooks/useFormatter";
import { describeReminder } from "@/utils/eventDescriptions";
import { listReminderOptions } from "@/utils/eventDrafts";
import { EVENT_PRIORITIES } from "@/utils/events";

import { CategoryRow } from "./CategoryRow";
import { type EditorPartProps, updateFields, useRowValues } from "./eventForm";

export function DetailRows({ form, target }: EditorPartProps): ReactElement {
    const { t } = useTranslation();
    const colors = useColors();
    const formatter = useFormatter();
    const { allDay, category, priority, reminderMin, sound, vibrate } = useRowValues(form);
    return (
        <DividedGroup>
            <CategoryRow category={category} onChange={(value) => updateFields(form, { category: value })} />
            <PickerRow
                icon={FlagIcon}
                label={t("eventEditor.fields.priority")}
                accessory={<Dot color={colors.priority[priority]} />}
                values={EVENT_PRIORITIES}
                selectedValue={priority}
                getLabel={(value) => t(`events.priorities.${value}`)}
                onChange={(value) => updateFields(form, { priority: value })}
            />
            <PickerRow
                icon={BellIcon}
                label={t("eventEditor.fields.reminder")}
                values={listReminderOptions(allDay, [target.event.reminderMin, reminderMin])}
                selectedValue={reminderMin}
                getLabel={(value) => describeReminder(value, allDay, t, formatter)}
                onChange={(value) => updateFields(form, { reminderMin: value })}
            />
            <SwitchRow
                icon={SpeakerHighIcon}
                label={t("eventEditor.fields.sound")}
                isOn={sound}
                onChange={(isOn) => updateFields(form, { sound: isOn })}
            />
            <SwitchRow
                icon={VibrateIcon}
                label={t("eventEditor.fields.vibrate")}
                caption={Platform.OS === "ios" ? t("eventEditor.vibrationOnIos") : undefined}
                isOn={vibrate}
                onChange={(isOn) => updateFields(form, { vibrate: isOn })}
            />
        </DividedGroup>
    );
}
