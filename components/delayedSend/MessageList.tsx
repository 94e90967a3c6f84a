import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { AppText } from "@/components/ui/AppText";
import { CardGap, List } from "@/components/ui/List";
import { ListSection } from "@/components/ui/ListSection";
import { useClockValue } from "@/hooks/useClock";
import { type DelayedMessage, listReadyMessages } from "@/utils/delayedMessages";

import { MessageCard } from "./MessageCard";

type SectionName = "ready" | "cooling" | "history";
/** A message, or the name of the section that starts at this row. */
type MessageRow = DelayedMessage | SectionName;

function buildSection(name: SectionName, messages: DelayedMessage[]): MessageRow[] {
    return messages.length > 0 ? [name, ...messages] : [];
}

interface MessageListProps {
    /** Sorted by due time. */
    queuedMessages: DelayedMessage[];
    closedMessages: DelayedMessage[];
    onShare: (message: DelayedMessage) => void;
    onEndReached: () => void;
}

export function MessageList({ queuedMessages, closedMessages, onShare, onEndReached }: MessageListProps): ReactElement {
    const { t } = useTranslation();
    const readyCount = useClockValue((now) => listReadyMessages(queuedMessages, now).length);
    const isQueueEmpty = queuedMessages.length === 0;
    const queueRows: MessageRow[] = isQueueEmpty
        ? ["cooling"]
        : [
              ...buildSection("ready", queuedMessages.slice(0, readyCount)),
              ...buildSection("cooling", queuedMessages.slice(readyCount)),
          ];

    function renderRow(row: MessageRow, index: number): ReactElement {
        if (typeof row === "object") return <MessageCard message={row} onShare={onShare} />;
        return (
            <ListSection isFirst={index === 0} title={t(`delayedSend.sections.${row}`)}>
                {row === "cooling" && isQueueEmpty && (
                    <AppText variant="caption">{t("delayedSend.empty.queue")}</AppText>
                )}
            </ListSection>
        );
    }

    return (
        <List
            data={[...queueRows, ...buildSection("history", closedMessages)]}
            keyExtractor={(row) => (typeof row === "object" ? row.id : row)}
            getItemType={(row) => typeof row}
            renderItem={({ item, index }) => renderRow(item, index)}
            ItemSeparatorComponent={CardGap}
            onEndReached={onEndReached}
        />
    );
}
