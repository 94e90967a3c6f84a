import { addDays } from "date-fns/addDays";
import { differenceInCalendarDays } from "date-fns/differenceInCalendarDays";
import { AirplaneLandingIcon } from "phosphor-react-native/src/icons/AirplaneLanding";
import { AirplaneTakeoffIcon } from "phosphor-react-native/src/icons/AirplaneTakeoff";
import type { ReactElement } from "react";
import { type UseFormReturn, useFormState } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { DateTimeRow } from "@/components/inputs/DateTimeRow";
import { DividedGroup } from "@/components/ui/Divider";
import type { ChecklistFormValues } from "@/utils/handover";
import { getDayKey, parseDayKey } from "@/utils/periods";

interface VacationDateRowsProps {
    form: UseFormReturn<ChecklistFormValues>;
    startDate: string;
    endDate: string;
}

export function VacationDateRows({ form, startDate, endDate }: VacationDateRowsProps): ReactElement {
    const { t } = useTranslation();
    const { errors } = useFormState({ control: form.control });
    const firstDay = parseDayKey(startDate);
    const lastDay = parseDayKey(endDate);

    function setDays(newFirstDay: Date, newLastDay: Date): void {
        form.setValue("startDate", getDayKey(newFirstDay), { shouldDirty: true });
        form.setValue("endDate", getDayKey(newLastDay), { shouldDirty: true, shouldValidate: true });
    }

    /** A first day after the last one moves the whole vacation. */
    function changeFirstDay(day: Date): void {
        const dayOffset = Math.max(0, differenceInCalendarDays(lastDay, firstDay));
        setDays(day, getDayKey(day) > endDate ? addDays(day, dayOffset) : lastDay);
    }

    return (
        <DividedGroup>
            <DateTimeRow
                icon={AirplaneTakeoffIcon}
                label={t("handover.form.startDate")}
                modes={["date"]}
                value={firstDay}
                onChange={changeFirstDay}
            />
            <DateTimeRow
                icon={AirplaneLandingIcon}
                label={t("handover.form.endDate")}
                modes={["date"]}
                value={lastDay}
                error={errors.endDate?.message}
                onChange={(day) => setDays(firstDay, day)}
            />
        </DividedGroup>
    );
}
