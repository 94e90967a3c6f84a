import { type ReactElement, useState } from "react";
import { type FieldValues, useController } from "react-hook-form";

import { usePreferences } from "@/contexts/preferences";
import { formatDecimal, type NumberSeparators, parseDecimal } from "@/utils/numberInput";

import { TextBox } from "./TextBox";
import type { FormFieldProps } from "./TextField";

/** Returns null for empty text and NaN for malformed text, which the schema reports as different errors. */
function parseFieldValue(text: string, separators: NumberSeparators): number | null {
    return text.trim() === "" ? null : (parseDecimal(text, separators) ?? NaN);
}

/** Stores a number in the form. It keeps the text as typed while it has focus, and for as long as it is malformed. */
export function NumberField<Values extends FieldValues>({
    control,
    name,
    ...boxProps
}: FormFieldProps<Values>): ReactElement {
    const { locale } = usePreferences();
    const {
        field: { ref, value, onChange, onBlur },
        fieldState,
    } = useController({ control, name });
    const [typedText, setTypedText] = useState<string>();
    // The typed text is out of date once the form sets another value, as it does when a preset is applied.
    const isTypedTextCurrent = typedText !== undefined && Object.is(parseFieldValue(typedText, locale), value);
    const formattedValue = Number.isFinite(value) ? formatDecimal(value, locale) : "";

    function handleChangeText(text: string): void {
        setTypedText(text);
        onChange(parseFieldValue(text, locale));
    }

    function handleBlur(): void {
        if (!Number.isNaN(value)) setTypedText(undefined);
        onBlur();
    }

    return (
        <TextBox
            ref={ref}
            inputMode="decimal"
            selectTextOnFocus
            value={isTypedTextCurrent ? typedText : formattedValue}
            onChangeText={handleChangeText}
            onBlur={handleBlur}
            error={fieldState.error?.message}
            {...boxProps}
        />
    );
}
