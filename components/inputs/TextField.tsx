import type { ReactElement } from "react";
import { type Control, type FieldPath, type FieldValues, useController } from "react-hook-form";

import { TextBox, type TextBoxProps } from "./TextBox";

export interface FormFieldProps<Values extends FieldValues> extends TextBoxProps {
    control: Control<Values>;
    name: FieldPath<Values>;
}

export function TextField<Values extends FieldValues>({
    control,
    name,
    ...boxProps
}: FormFieldProps<Values>): ReactElement {
    const {
        field: { ref, value, onChange, onBlur },
        fieldState,
    } = useController({ control, name });
    return (
        <TextBox
            ref={ref}
            value={value ?? ""}
            onChangeText={onChange}
            onBlur={onBlur}
            error={fieldState.error?.message}
            {...boxProps}
        />
    );
}
