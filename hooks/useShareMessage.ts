import { useFocusEffect } from "expo-router";
import { useCallback, useEffect, useEffectEvent, useRef } from "react";
import { useTranslation } from "react-i18next";

import type { Device } from "@/api/services";
import { useConfirm } from "@/contexts/confirm";
import { useServices } from "@/contexts/services";
import { type DelayedMessage, getMessageState, listReadyMessages } from "@/utils/delayedMessages";

import { useClockValue } from "./useClock";
import { useMarkMessageSent } from "./useDelayedMessages";
import { useSharing } from "./useSharing";

function waitUntilForeground(device: Device): Promise<void> {
    if (device.isInForeground()) return Promise.resolve();
    return new Promise((resolve) => {
        const unsubscribe = device.subscribeToForeground(() => {
            unsubscribe();
            resolve();
        });
    });
}

/** Returns a function that opens the share sheet for a ready message and records whether it was sent. */
export function useShareMessage(): (message: DelayedMessage) => Promise<void> {
    const { t } = useTranslation();
    const { clock, device } = useServices();
    const { shareText } = useSharing();
    const requestConfirmation = useConfirm();
    const markMessageSent = useMarkMessageSent();

    function confirmSent(): Promise<boolean> {
        return requestConfirmation({
            title: t("delayedSend.confirmSent.title"),
            message: t("delayedSend.confirmSent.message"),
            confirmLabel: t("delayedSend.confirmSent.confirm"),
            cancelLabel: t("delayedSend.confirmSent.cancel"),
        });
    }

    return async (message) => {
        if (getMessageState(message, clock.getCurrentTime()) !== "ready") return;
        // The press of a reminder can arrive before the app is active, when the system would refuse the share sheet.
        await waitUntilForeground(device);
        const result = await shareText(message.body);
        const isSent = result === "unknown" ? await confirmSent() : result === "shared";
        if (isSent) markMessageSent.mutate(message.id);
    };
}

/**
 * Shares a message whose cool-down ends while the user is looking at the calling screen. One that became due behind
 * another screen or in the background waits for a tap. `messages` must be sorted by due time.
 */
export function useShareWhenDue(messages: DelayedMessage[]): void {
    const { clock, device } = useServices();
    const shareMessage = useShareMessage();
    /** Only a later due time opens the share sheet. Null while the screen is covered. */
    const thresholdInstant = useRef<string | null>(null);
    const latestDueAt = useClockValue((now) => listReadyMessages(messages, now).at(-1)?.dueAt ?? "");

    useFocusEffect(
        useCallback(() => {
            function resetThreshold(): void {
                thresholdInstant.current = clock.getCurrentTime().toISOString();
            }
            resetThreshold();
            const unsubscribe = device.subscribeToForeground(resetThreshold);
            return () => {
                unsubscribe();
                thresholdInstant.current = null;
            };
        }, [clock, device]),
    );

    const shareIfNewlyDue = useEffectEvent((dueAt: string): void => {
        const message = messages.find((candidate) => candidate.dueAt === dueAt);
        const isNewlyDue = thresholdInstant.current !== null && dueAt > thresholdInstant.current;
        if (!message || !isNewlyDue || !device.isInForeground()) return;
        thresholdInstant.current = dueAt;
        void shareMessage(message);
    });

    useEffect(() => shareIfNewlyDue(latestDueAt), [latestDueAt]);
}
