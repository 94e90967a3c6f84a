import { useFocusEffect } from "expo-router";
import { useCallback, useEffect, useState } from "react";

import { SECOND_MS } from "@/constants/time";
import { useServices } from "@/contexts/services";
import { BREATHING_DURATION_SEC, type BreathingLog, type BreathingPattern } from "@/utils/breathing";
import { createId } from "@/utils/ids";

import { useSaveBreathingLog } from "./useBreathingLogs";
import { useClockValue } from "./useClock";

/** `log` is what a running session saves if it finishes; its `at` is the end time. */
export type BreathingSession =
    { status: "idle" | "interrupted" | "finished" } | { status: "running"; log: BreathingLog };

interface BreathingSessionControls {
    session: BreathingSession;
    startSession: (pattern: BreathingPattern) => void;
    stopSession: () => void;
}

/** Runs one guided minute. Leaving the screen or the app interrupts it, and only a finished minute is logged. */
export function useBreathingSession(): BreathingSessionControls {
    const { clock, device } = useServices();
    const { mutate: saveLog } = useSaveBreathingLog();
    const [session, setSession] = useState<BreathingSession>({ status: "idle" });
    const pendingLog = session.status === "running" ? session.log : null;
    const hasEnded = useClockValue((now) => pendingLog !== null && now.getTime() >= Date.parse(pendingLog.at));

    const stopSession = useCallback(
        () => setSession((current) => (current.status === "running" ? { status: "interrupted" } : current)),
        [],
    );

    // Timers are suspended in the background, so the return to the foreground is the only sign that the user left.
    useEffect(() => device.subscribeToForeground(stopSession), [device, stopSession]);
    useFocusEffect(useCallback(() => stopSession, [stopSession]));

    useEffect(() => {
        if (!pendingLog || !hasEnded || !device.isInForeground()) return;
        saveLog(pendingLog, { onSettled: () => setSession({ status: "finished" }) });
    }, [device, hasEnded, pendingLog, saveLog]);

    function startSession(pattern: BreathingPattern): void {
        const endTime = new Date(clock.getCurrentTime().getTime() + BREATHING_DURATION_SEC * SECOND_MS);
        setSession({ status: "running", log: { id: createId(), pattern, at: endTime.toISOString() } });
    }

    return { session, startSession, stopSession };
}
