import { ClockIcon } from "phosphor-react-native/src/icons/Clock";
import { ClockAfternoonIcon } from "phosphor-react-native/src/icons/ClockAfternoon";
import { SunIcon } from "phosphor-react-native/src/icons/Sun";
import { type ReactElement, useState } from "react";
import { useFormState } from "react-hook-form";
import { useTranslation } from "react-i18next";

import type { DateTimeMode } from "@/components/inputs/DateTimeDialog";
import { DateTimeRow } from "@/components/inputs/DateTimeRow";
import { SwitchRow } from "@/components/inputs/SwitchRow";
import { DividedGroup } from "@/components/ui/Divider";
import { convertToAllDay, convertToTimed, fromPickerDate, toPickerDate } from "@/utils/eventDrafts";
import type { EventTimes } from "@/utils/events";
import { moveEvent } from "@/utils/eventTimes";
import { getEffectiveRepeat } from "@/utils/repeatPresets";
import { adaptRecurrenceRule } from "@/utils/repeatSettings";

import { type EditorPartProps, updateFields, useRowValues } from "./eventForm";
import { RepeatRow } from "./RepeatRow";

export function ScheduleRows({ form, target }: EditorPartProps): ReactElement {
    const { t } = useTranslation();
    const values = useRowValues(form);
    const { errors } = useFormState({ control: form.control });
    const [timesBeforeAllDay, setTimesBeforeAllDay] = useState<EventTimes>();
    const { allDay, start, end } = values;
    const occurrenceKey = target.reference?.occurrenceKey ?? null;
    const modes: DateTimeMode[] = allDay ? ["date"] : ["date", "time"];

    function changeTimes(times: EventTimes): void {
        // The rule of a stored series stays as loaded, so that the move can still apply to this occurrence alone.
        const keepsRule = occurrenceKey !== null && values.recurrenceRule === target.event.recurrenceRule;
        const recurrenceRule = keepsRule ? values.recurrenceRule : adaptRecurrenceRule(values, { ...values, ...times });
        updateFields(form, { ...times, recurrenceRule });
    }

    function changeAllDay(isAllDay: boolean): void {
        if (isAllDay) setTimesBeforeAllDay(values);
        changeTimes(isAllDay ? convertToAllDay(values) : convertToTimed(values, timesBeforeAllDay));
    }

    return (
        <DividedGroup>
            <SwitchRow icon={SunIcon} label={t("eventEditor.fields.allDay")} isOn={allDay} onChange={changeAllDay} />
            <DateTimeRow
                icon={ClockIcon}
                label={t("eventEditor.fields.start")}
                modes={modes}
                value={toPickerDate(start, allDay)}
                error={errors.start?.message}
                onChange={(date) =>
                    changeTimes(moveEvent({ allDay, start, end }, Date.parse(fromPickerDate(date, allDay))))
                }
            />
            <DateTimeRow
                icon={ClockAfternoonIcon}
                label={t("eventEditor.fields.end")}
                modes={modes}
                value={toPickerDate(end, allDay)}
                error={errors.end?.message}
                onChange={(date) => updateFields(form, { end: fromPickerDate(date, allDay) })}
            />
            <RepeatRow
                event={getEffectiveRepeat(target.event, values, occurrenceKey)}
                onChange={(recurrenceRule) => updateFields(form, { recurrenceRule })}
            />
        </DividedGroup>
    );
}
