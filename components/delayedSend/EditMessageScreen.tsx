import { useLocalSearchParams } from "expo-router";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { FormScreen } from "@/components/inputs/FormScreen";
import { RecordGate } from "@/components/shell/RecordGate";
import { navigateBack } from "@/hooks/navigation";
import { useEditMessage, useMessage } from "@/hooks/useDelayedMessages";
import { useSchemaForm } from "@/hooks/useSchemaForm";
import { type DelayedMessage, messageInputSchema } from "@/utils/delayedMessages";

import { ClosedMessage } from "./ClosedMessage";
import { MessageFields } from "./MessageFields";

function MessageEditor({ message }: { message: DelayedMessage }): ReactElement {
    const { t } = useTranslation();
    const form = useSchemaForm(messageInputSchema, message);
    const editMessage = useEditMessage();
    return (
        <FormScreen
            title={t("delayedSend.composer.editTitle")}
            form={form}
            onSubmit={(input) => editMessage.mutateAsync(input).then(navigateBack)}>
            <MessageFields form={form} coolDownHint={t("delayedSend.composer.editHint")} />
        </FormScreen>
    );
}

export function EditMessageScreen(): ReactElement {
    const { t } = useTranslation();
    const messageQuery = useMessage(String(useLocalSearchParams().id));
    return (
        <RecordGate title={t("delayedSend.composer.editTitle")} query={messageQuery}>
            {(message) =>
                message.state === "queued" ? <MessageEditor message={message} /> : <ClosedMessage message={message} />
            }
        </RecordGate>
    );
}
