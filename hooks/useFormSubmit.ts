import { useRef, useState } from "react";
import type { FieldValues, UseFormReturn } from "react-hook-form";

interface FormSubmit {
    submitForm: () => Promise<void>;
    /** True from a valid submission onward, unless that submission fails. */
    isSubmitted: boolean;
}

/** Submits `form` once, however often its button is pressed. If `onSubmit` rejects, the form can be submitted again. */
export function useFormSubmit<Values extends FieldValues>(
    form: UseFormReturn<Values>,
    onSubmit: (values: Values) => Promise<unknown>,
): FormSubmit {
    const isLocked = useRef(false);
    const [isSubmitted, setIsSubmitted] = useState(false);

    async function submitValues(values: Values): Promise<void> {
        if (isLocked.current) return;
        isLocked.current = true;
        setIsSubmitted(true);
        try {
            await onSubmit(values);
        } catch {
            // useWrite has shown the error, and the form keeps its values.
            isLocked.current = false;
            setIsSubmitted(false);
        }
    }

    return { submitForm: async () => void (await form.handleSubmit(submitValues)()), isSubmitted };
}
