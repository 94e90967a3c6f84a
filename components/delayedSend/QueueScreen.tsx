import { HourglassMediumIcon } from "phosphor-react-native/src/icons/HourglassMedium";
import { PencilSimpleIcon } from "phosphor-react-native/src/icons/PencilSimple";
import { PlusIcon } from "phosphor-react-native/src/icons/Plus";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { getMessage } from "@/api/delayedMessages";
import { Button } from "@/components/ui/Button";
import { EmptyState } from "@/components/ui/EmptyState";
import { NotificationBanner } from "@/components/ui/NotificationBanner";
import { QueryView } from "@/components/ui/QueryView";
import { Screen } from "@/components/ui/Screen";
import { useClosedMessages, useQueuedMessages } from "@/hooks/useDelayedMessages";
import { useFormatter } from "@/hooks/useFormatter";
import { useLinkedRecord } from "@/hooks/useLinkedRecord";
import { useMessageDraft } from "@/hooks/useMessageDraft";
import { useSettings } from "@/hooks/useSettings";
import { useShareMessage, useShareWhenDue } from "@/hooks/useShareMessage";

import { MessageList } from "./MessageList";
import { openComposer } from "./navigation";

export function QueueScreen(): ReactElement {
    const { t } = useTranslation();
    const { formatDuration } = useFormatter();
    const { defaultCoolMin } = useSettings();
    const queuedQuery = useQueuedMessages();
    const closedQuery = useClosedMessages();
    const hasDraft = Boolean(useMessageDraft().data?.body);
    const shareMessage = useShareMessage();
    useLinkedRecord("shareMessageId", getMessage, shareMessage);
    useShareWhenDue(queuedQuery.data ?? []);

    const composeButton = (
        <Button
            icon={hasDraft ? PencilSimpleIcon : PlusIcon}
            label={t(hasDraft ? "delayedSend.continueDraft" : "delayedSend.write")}
            onPress={openComposer}
        />
    );

    if (queuedQuery.data?.length === 0 && closedQuery.data?.length === 0) {
        return (
            <Screen title={t("delayedSend.title")}>
                <EmptyState
                    icon={HourglassMediumIcon}
                    title={t("delayedSend.empty.title")}
                    message={t("delayedSend.empty.message", { duration: formatDuration(defaultCoolMin) })}>
                    {composeButton}
                </EmptyState>
            </Screen>
        );
    }

    return (
        <Screen
            title={t("delayedSend.title")}
            scrolls={false}
            footer={queuedQuery.data && closedQuery.data && composeButton}>
            <NotificationBanner />
            <QueryView query={queuedQuery}>
                {(queuedMessages) => (
                    <QueryView query={closedQuery}>
                        {(closedMessages) => (
                            <MessageList
                                queuedMessages={queuedMessages}
                                closedMessages={closedMessages}
                                onShare={shareMessage}
                                onEndReached={closedQuery.loadNextPage}
                            />
                        )}
                    </QueryView>
                )}
            </QueryView>
        </Screen>
    );
}
