import { useSyncExternalStore } from "react";

import { useServices } from "@/contexts/services";

const POLL_INTERVAL_MS = 1000;

/** Android sends the app no event when the zone changes. */
function subscribeToTimeZone(listener: () => void): () => void {
    const pollTimer = setInterval(listener, POLL_INTERVAL_MS);
    return () => clearInterval(pollTimer);
}

/** Polls the device. Components read the result from `usePreferences`. */
export function useTimeZone(): string {
    return useSyncExternalStore(subscribeToTimeZone, useServices().clock.getTimeZone);
}
