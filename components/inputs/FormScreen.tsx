import { useNavigation } from "expo-router";
import { usePreventRemove } from "expo-router/react-navigation";
import type { ReactElement, ReactNode } from "react";
import { type FieldValues, type UseFormReturn, useFormState } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { Button } from "@/components/ui/Button";
import { Screen, type ScreenProps } from "@/components/ui/Screen";
import { useReloadBlock } from "@/contexts/reloadBlocks";
import { useDiscardConfirmation } from "@/hooks/useDiscardConfirmation";
import { useFormSubmit } from "@/hooks/useFormSubmit";

interface FormScreenProps<Values extends FieldValues> extends Pick<ScreenProps, "title" | "children"> {
    form: UseFormReturn<Values>;
    /** Saves and navigates away. If it rejects, the screen keeps its values. */
    onSubmit: (values: Values) => Promise<unknown>;
    /** A live result, pinned above the Save button. */
    summary?: ReactNode;
}

/** A form that fills a screen. It submits once, and asks before any navigation discards changes. */
export function FormScreen<Values extends FieldValues>({
    form,
    onSubmit,
    summary,
    ...screenProps
}: FormScreenProps<Values>): ReactElement {
    const { t } = useTranslation();
    const navigation = useNavigation();
    const confirmDiscard = useDiscardConfirmation();
    const { isDirty } = useFormState({ control: form.control });
    const { submitForm, isSubmitted } = useFormSubmit(form, onSubmit);
    useReloadBlock(isDirty);

    usePreventRemove(isDirty && !isSubmitted, async ({ data }) => {
        if (await confirmDiscard()) navigation.dispatch(data.action);
    });

    return (
        <Screen
            {...screenProps}
            footer={
                <>
                    {summary}
                    <Button label={t("common.save")} onPress={submitForm} />
                </>
            }
        />
    );
}
