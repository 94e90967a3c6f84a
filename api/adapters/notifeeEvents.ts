import notifee, { type Event, EventType } from "@notifee/react-native";
import { Platform } from "react-native";

import type { Clock, NotificationEvent, Notifier } from "@/api/services";
import { NOTIFICATION_ACTION_IDS } from "@/utils/notifications";

import { parsePayload } from "./notifeePayloads";

/** Android reports a press that launches the app twice: as an event and as the initial notification. */
const DUPLICATE_PRESS_WINDOW_MS = 10_000;

export type EventListener = (event: NotificationEvent) => Promise<void>;

function getEventType({ type, detail }: Event): NotificationEvent["type"] | undefined {
    if (type === EventType.DELIVERED) return "delivered";
    if (type === EventType.PRESS) return "pressed";
    return type === EventType.ACTION_PRESS
        ? NOTIFICATION_ACTION_IDS.find((id) => id === detail.pressAction?.id)
        : undefined;
}

/**
 * Starts listening to Notifee and returns the function with which the screens subscribe. While they are not mounted, a
 * press waits for them and every other event goes to `handleHeadlessEvent`.
 */
export function listenToNotifee(clock: Clock, handleHeadlessEvent: EventListener): Notifier["subscribeToEvents"] {
    let screenListener: EventListener | undefined;
    let queuedPress: NotificationEvent | undefined;
    let lastPress: { id: string | undefined; timestamp: number } | undefined;

    async function dispatchPress(event: NotificationEvent, id: string | undefined): Promise<void> {
        const timestamp = clock.getCurrentTime().getTime();
        if (lastPress && lastPress.id === id && timestamp - lastPress.timestamp < DUPLICATE_PRESS_WINDOW_MS) return;
        lastPress = { id, timestamp };
        if (screenListener) await screenListener(event);
        else queuedPress = event;
    }

    async function dispatchEvent(notifeeEvent: Event): Promise<void> {
        const { notification } = notifeeEvent.detail;
        const type = getEventType(notifeeEvent);
        const target = parsePayload(notification)?.target;
        if (!type || !target) return;
        if (type === "pressed") await dispatchPress({ type, target }, notification?.id);
        else await (screenListener ?? handleHeadlessEvent)({ type, target });
    }

    async function dispatchInitialPress(): Promise<void> {
        const initialNotification = await notifee.getInitialNotification();
        if (initialNotification) await dispatchEvent({ type: EventType.PRESS, detail: initialNotification });
    }

    notifee.onForegroundEvent(dispatchEvent);
    notifee.onBackgroundEvent(dispatchEvent);

    return (listener) => {
        screenListener = listener;
        if (queuedPress) void listener(queuedPress);
        queuedPress = undefined;
        if (Platform.OS === "android") void dispatchInitialPress();
        return () => {
            screenListener = undefined;
        };
    };
}
