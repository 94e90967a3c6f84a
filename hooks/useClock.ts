import { startOfDay } from "date-fns/startOfDay";
import { useMemo, useSyncExternalStore } from "react";

import { MINUTE_MS, SECOND_MS } from "@/constants/time";
import { useServices } from "@/contexts/services";

const POLL_INTERVAL_MS = 250;

const listeners = new Set<() => void>();
let pollTimer: ReturnType<typeof setInterval> | undefined;

/** Polling, unlike a timeout to the next boundary, also follows manual clock changes and time spent suspended. */
function subscribeToClock(listener: () => void): () => void {
    if (listeners.size === 0) pollTimer = setInterval(() => listeners.forEach((notify) => notify()), POLL_INTERVAL_MS);
    listeners.add(listener);
    return () => {
        listeners.delete(listener);
        if (listeners.size === 0) clearInterval(pollTimer);
    };
}

/** Returns a primitive derived from the current time. The component re-renders only when that value changes. */
export function useClockValue<Value extends string | number | boolean>(selectValue: (now: Date) => Value): Value {
    const { clock } = useServices();
    return useSyncExternalStore(subscribeToClock, () => selectValue(clock.getCurrentTime()));
}

/** Returns the first instant of the current local day. */
export function useToday(): Date {
    const timestamp = useClockValue((now) => startOfDay(now).getTime());
    return useMemo(() => new Date(timestamp), [timestamp]);
}

/** Returns the current time, truncated to the minute. */
export function useCurrentMinute(): Date {
    const timestamp = useClockValue((now) => Math.floor(now.getTime() / MINUTE_MS) * MINUTE_MS);
    return useMemo(() => new Date(timestamp), [timestamp]);
}

/** Returns the whole seconds until the ISO instant `endsAt`, and 0 once it has passed. */
export function useRemainingSeconds(endsAt: string): number {
    return useClockValue((now) => Math.max(0, Math.ceil((Date.parse(endsAt) - now.getTime()) / SECOND_MS)));
}
