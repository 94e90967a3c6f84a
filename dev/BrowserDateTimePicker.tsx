import { RADIUS, SPACING } from "@/constants/layout";
import { TYPEFACES } from "@/constants/typography";
import type { DateTimePickerProps } from "@/contexts/nativeInputs";
import { useColors } from "@/hooks/useColors";
import { getDayKey } from "@/utils/periods";
import { isValid } from "date-fns/isValid";
import { lightFormat } from "date-fns/lightFormat";
import type { ReactElement } from "react";

export function BrowserDateTimePicker({
    mode,
    value,
    onValueChange,
    accessibilityLabel,
    themeVariant,
}: DateTimePickerProps): ReactElement {
    const colors = useColors();
    const dateText = getDayKey(value);
    const timeText = lightFormat(value, "HH:mm");

    function handleChange(text: string): void {
        const date = new Date(mode === "date" ? `${text}T${timeText}` : `${dateText}T${text}`);
        if (isValid(date)) {
            onValueChange?.({ nativeEvent: { timestamp: date.getTime(), utcOffset: -date.getTimezoneOffset() } }, date);
        }
    }

    return (
        <input
            type={mode}
            aria-label={accessibilityLabel}
            defaultValue={mode === "date" ? dateText : timeText}
            onChange={(event) => handleChange(event.target.value)}
            style={{
                alignSelf: "stretch",
                padding: SPACING.lg,
                border: `1px solid ${colors.outline}`,
                borderRadius: RADIUS.control,
                background: colors.page,
                color: colors.text,
                colorScheme: themeVariant,
                font: `20px ${TYPEFACES.en.regular.fontFamily}`,
            }}
        />
    );
}
