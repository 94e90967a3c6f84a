import type { ReactElement, ReactNode } from "react";
import { type FieldValues, type UseFormReturn, useFormState } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { Button } from "@/components/ui/Button";
import { Row } from "@/components/ui/Flex";
import { Sheet, type SheetProps } from "@/components/ui/Sheet";
import { useReloadBlock } from "@/contexts/reloadBlocks";
import { useDiscardConfirmation } from "@/hooks/useDiscardConfirmation";
import { useFormSubmit } from "@/hooks/useFormSubmit";

interface FormSheetProps<Values extends FieldValues> extends Pick<
    SheetProps,
    "title" | "onClose" | "actions" | "children"
> {
    form: UseFormReturn<Values>;
    /** The sheet closes when this resolves, and stays open with its values when it rejects. */
    onSubmit: (values: Values) => Promise<unknown>;
    submitLabel?: string;
    /** A secondary Button beside the submit button. */
    secondaryButton?: ReactNode;
}

/** A form in a sheet. It submits once, and asks before discarding changes. */
export function FormSheet<Values extends FieldValues>({
    form,
    onSubmit,
    onClose,
    submitLabel,
    secondaryButton,
    ...sheetProps
}: FormSheetProps<Values>): ReactElement {
    const { t } = useTranslation();
    const confirmDiscard = useDiscardConfirmation();
    const { isDirty } = useFormState({ control: form.control });
    const { submitForm } = useFormSubmit(form, (values) => onSubmit(values).then(() => onClose()));
    useReloadBlock(isDirty);

    async function requestClose(): Promise<void> {
        if (!isDirty || (await confirmDiscard())) onClose();
    }

    const footer = (
        <Row gap="sm" align="stretch">
            {secondaryButton}
            <Button grows label={submitLabel ?? t("common.save")} onPress={submitForm} />
        </Row>
    );
    return <Sheet {...sheetProps} footer={footer} closesOnSwipe={!isDirty} onClose={requestClose} />;
}
