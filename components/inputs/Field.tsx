import type { ReactElement, ReactNode } from "react";

import { AppText } from "@/components/ui/AppText";
import { Column } from "@/components/ui/Flex";

export function FieldError({ message }: { message: string | undefined }): ReactElement | null {
    return message ? (
        <AppText role="alert" variant="label" color="error">
            {message}
        </AppText>
    ) : null;
}

interface FieldProps {
    label?: string;
    hint?: string;
    error?: string;
    children: ReactNode;
}

/** Puts a label above a control, and its error or hint below. */
export function Field({ label, hint, error, children }: FieldProps): ReactElement {
    return (
        <Column gap="xs">
            {label ? <AppText variant="caption">{label}</AppText> : null}
            {children}
            <FieldError message={error} />
            {hint && !error ? <AppText variant="caption">{hint}</AppText> : null}
        </Column>
    );
}
