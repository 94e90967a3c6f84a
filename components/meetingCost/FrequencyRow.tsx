import { RepeatIcon } from "phosphor-react-native/src/icons/Repeat";
import { type ReactElement, useState } from "react";
import { type Control, useController } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { PickerRow } from "@/components/inputs/PickerRow";
import { useFormatter } from "@/hooks/useFormatter";
import type { MeetingInput } from "@/utils/meetingCost";

const FREQUENCY_NAMES = new Map<number, "never" | "weekdays" | "weekly" | "fortnightly" | "monthly">([
    [0, "never"],
    [260, "weekdays"],
    [52, "weekly"],
    [26, "fortnightly"],
    [12, "monthly"],
]);

export function FrequencyRow({ control }: { control: Control<MeetingInput> }): ReactElement {
    const { t } = useTranslation();
    const { formatNumber } = useFormatter();
    const { value, onChange } = useController({ control, name: "timesPerYear" }).field;
    // A calendar series can bring a frequency that has no name.
    const [frequencies] = useState(() => [...new Set([...FREQUENCY_NAMES.keys(), value])]);

    function getLabel(timesPerYear: number): string {
        return t(`meetingCost.repeats.${FREQUENCY_NAMES.get(timesPerYear) ?? "custom"}`, {
            count: timesPerYear,
            times: formatNumber(timesPerYear),
        });
    }

    return (
        <PickerRow
            icon={RepeatIcon}
            label={t("meetingCost.fields.timesPerYear")}
            values={frequencies}
            selectedValue={value}
            getLabel={getLabel}
            onChange={onChange}
        />
    );
}
