import { useLocalSearchParams } from "expo-router";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { RecordGate } from "@/components/shell/RecordGate";
import { useMessage } from "@/hooks/useDelayedMessages";

import { ClosedMessage } from "./ClosedMessage";
import { QueuedMessage } from "./QueuedMessage";

export function MessageScreen(): ReactElement {
    const { t } = useTranslation();
    const messageQuery = useMessage(String(useLocalSearchParams().id));
    return (
        <RecordGate title={t("delayedSend.untitled")} query={messageQuery}>
            {(message) =>
                message.state === "queued" ? <QueuedMessage message={message} /> : <ClosedMessage message={message} />
            }
        </RecordGate>
    );
}
