import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { DateTimeRow } from "@/components/inputs/DateTimeRow";
import { DividedGroup } from "@/components/ui/Divider";
import { Column } from "@/components/ui/Flex";
import { SingleSelectChips } from "@/components/ui/SingleSelectChips";
import { useIsCompact } from "@/hooks/useIsCompact";
import { getDayKey, parseDayKey } from "@/utils/periods";
import { REVIEW_PRESETS, type ReviewDays, type ReviewPreset } from "@/utils/review";

interface ReviewRangeFieldsProps {
    selection: ReviewPreset | ReviewDays;
    /** The days that `selection` resolves to. */
    days: ReviewDays;
    onChange: (selection: ReviewPreset | ReviewDays) => void;
}

export function ReviewRangeFields({ selection, days, onChange }: ReviewRangeFieldsProps): ReactElement {
    const { t } = useTranslation();
    const isCompact = useIsCompact();
    return (
        <Column gap="xs">
            <SingleSelectChips
                scrolls={!isCompact}
                values={REVIEW_PRESETS}
                selectedValue={typeof selection === "string" ? selection : undefined}
                getLabel={(preset) => t(`achievements.review.presets.${preset}`)}
                onChange={onChange}
            />
            <DividedGroup>
                <DateTimeRow
                    label={t("achievements.review.firstDay")}
                    modes={["date"]}
                    value={parseDayKey(days.firstDay)}
                    onChange={(date) => onChange({ ...days, firstDay: getDayKey(date) })}
                />
                <DateTimeRow
                    label={t("achievements.review.lastDay")}
                    modes={["date"]}
                    value={parseDayKey(days.lastDay)}
                    error={days.lastDay < days.firstDay ? t("achievements.review.invalidRange") : undefined}
                    onChange={(date) => onChange({ ...days, lastDay: getDayKey(date) })}
                />
            </DividedGroup>
        </Column>
    );
}
