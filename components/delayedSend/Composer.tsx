import { router } from "expo-router";
import { ChatTeardropTextIcon } from "phosphor-react-native/src/icons/ChatTeardropText";
import { TrashIcon } from "phosphor-react-native/src/icons/Trash";
import { type ReactElement, useEffect, useState } from "react";
import { useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { Button } from "@/components/ui/Button";
import { IconButton } from "@/components/ui/IconButton";
import { Screen } from "@/components/ui/Screen";
import { navigateBack } from "@/hooks/navigation";
import { useQueueMessage } from "@/hooks/useDelayedMessages";
import { useFormSubmit } from "@/hooks/useFormSubmit";
import { useDeleteMessageDraft, useSaveMessageDraft } from "@/hooks/useMessageDraft";
import { useSchemaForm } from "@/hooks/useSchemaForm";
import { useSettings } from "@/hooks/useSettings";
import { type MessageDraft, messageInputSchema } from "@/utils/delayedMessages";
import { createId } from "@/utils/ids";
import { coolMinSchema } from "@/utils/settings";

import { MessageFields } from "./MessageFields";

/** Stores every change as the draft, so leaving it needs no confirmation. */
export function Composer({ initialDraft }: { initialDraft: MessageDraft }): ReactElement {
    const { t } = useTranslation();
    const { defaultCoolMin } = useSettings();
    const [id] = useState(createId);
    const form = useSchemaForm(messageInputSchema, {
        ...initialDraft,
        id,
        coolMin: initialDraft.coolMin ?? defaultCoolMin,
    });
    const [recipientLabel, body, coolMin] = useWatch({
        control: form.control,
        name: ["recipientLabel", "body", "coolMin"],
    });
    const { mutate: saveDraft } = useSaveMessageDraft();
    const deleteDraft = useDeleteMessageDraft();
    const queueMessage = useQueueMessage();
    const { submitForm } = useFormSubmit(form, async (input) => {
        await queueMessage.mutateAsync(input);
        router.dismissTo("/delayed-send");
    });

    useEffect(
        () => saveDraft({ recipientLabel, body, coolMin: coolMinSchema.safeParse(coolMin).data ?? null }),
        [saveDraft, recipientLabel, body, coolMin],
    );

    const headerAction =
        body === "" ? (
            <IconButton
                icon={ChatTeardropTextIcon}
                label={t("delayedSend.composer.usePhrase")}
                onPress={() => router.dismissTo("/phrases")}
            />
        ) : (
            <IconButton
                icon={TrashIcon}
                label={t("delayedSend.composer.discard")}
                onPress={() => deleteDraft.mutate(undefined, { onSuccess: navigateBack })}
            />
        );

    return (
        <Screen
            title={t("delayedSend.composer.title")}
            actions={headerAction}
            footer={<Button label={t("delayedSend.composer.submit")} onPress={submitForm} />}>
            <MessageFields form={form} coolDownHint={t("delayedSend.composer.createHint")} />
        </Screen>
    );
}
