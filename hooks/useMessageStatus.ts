import { useTranslation } from "react-i18next";

import { useClockValue, useToday } from "@/hooks/useClock";
import { useFormatter } from "@/hooks/useFormatter";
import { type DelayedMessage, getMessageState, type MessageState } from "@/utils/delayedMessages";

interface MessageStatus {
    state: MessageState;
    /** "To Team lead". */
    title: string;
    /** The time at which the message was closed, or else its due time: "Today, 09:58". */
    timeText: string;
}

/** Describes `message` at the current time. */
export function useMessageStatus(message: DelayedMessage): MessageStatus {
    const { t } = useTranslation();
    const { formatDay, formatTime } = useFormatter();
    const today = useToday();
    const state = useClockValue((now) => getMessageState(message, now));
    const recipient = message.recipientLabel;
    const time = new Date(message.closedAt ?? message.dueAt);
    return {
        state,
        title: recipient ? t("delayedSend.to", { recipient }) : t("delayedSend.untitled"),
        timeText: t("delayedSend.dayAndTime", { day: formatDay(time, today), time: formatTime(time) }),
    };
}
