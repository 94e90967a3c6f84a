import { type Href, router } from "expo-router";

import type { NotificationTarget } from "@/utils/notifications";

/** Goes back, or to Home if a link opened this screen with nothing beneath it. */
export function navigateBack(): void {
    if (router.canGoBack()) router.back();
    else router.replace("/");
}

/** Returns the route that opens the calendar with the Event Editor on one occurrence. */
export function getEventHref(eventId: string, occurrenceKey: string | null): Href {
    return { pathname: "/calendar", params: occurrenceKey === null ? { eventId } : { eventId, occurrenceKey } };
}

/** Returns the route that pressing a notification opens, or null if opening the app is enough. */
export function getNotificationHref(target: NotificationTarget, currentPathname: string): Href | null {
    switch (target.kind) {
        case "event":
            return getEventHref(target.eventId, target.occurrenceKey);
        case "pomodoro":
            return "/pomodoro";
        case "microBreak":
            return { pathname: "/micro-break", params: { exercise: target.exercise } };
        case "delayedMessage":
            // Sharing would send the stored text and drop the unsaved edit.
            if (currentPathname === `/delayed-send/${target.messageId}/edit`) return null;
            return { pathname: "/delayed-send", params: { shareMessageId: target.messageId } };
        case "overflow":
            return null;
    }
}
