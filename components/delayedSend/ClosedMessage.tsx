import { CheckCircleIcon } from "phosphor-react-native/src/icons/CheckCircle";
import { CopyIcon } from "phosphor-react-native/src/icons/Copy";
import { XCircleIcon } from "phosphor-react-native/src/icons/XCircle";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { AppText } from "@/components/ui/AppText";
import { Button } from "@/components/ui/Button";
import { Card } from "@/components/ui/Card";
import { DeleteButton } from "@/components/ui/DeleteButton";
import { EmptyState } from "@/components/ui/EmptyState";
import { Column } from "@/components/ui/Flex";
import { IconButton } from "@/components/ui/IconButton";
import { Screen } from "@/components/ui/Screen";
import { navigateBack } from "@/hooks/navigation";
import { useDeleteMessage } from "@/hooks/useDelayedMessages";
import { useMessageStatus } from "@/hooks/useMessageStatus";
import { useSharing } from "@/hooks/useSharing";
import type { DelayedMessage } from "@/utils/delayedMessages";

import { openComposer } from "./navigation";

/** The screen of a sent or cancelled message. */
export function ClosedMessage({ message }: { message: DelayedMessage }): ReactElement {
    const { t } = useTranslation();
    const { state, title, timeText } = useMessageStatus(message);
    const { copyText } = useSharing();
    const deleteMessage = useDeleteMessage();
    return (
        <Screen
            hasGlow
            title={title}
            actions={
                <>
                    <IconButton
                        icon={CopyIcon}
                        label={t("delayedSend.detail.copy")}
                        onPress={() => copyText(message.body)}
                    />
                    <DeleteButton onPress={() => deleteMessage.mutate(message.id, { onSuccess: navigateBack })} />
                </>
            }
            footer={<Button label={t("delayedSend.detail.reuse")} onPress={() => openComposer(message.body)} />}>
            <Column>
                <EmptyState
                    isCompact
                    icon={state === "sent" ? CheckCircleIcon : XCircleIcon}
                    title={t(`delayedSend.states.${state}`)}
                    message={timeText}
                />
            </Column>
            <Card>
                <AppText>{message.body}</AppText>
            </Card>
        </Screen>
    );
}
