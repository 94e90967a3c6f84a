import { SECOND_MS } from "@/constants/time";
import { type Countdown, getRemainingMs } from "@/utils/pomodoroTimer";

import { useClockValue } from "./useClock";

/** Returns the whole seconds left on a running or stopped `countdown`. Call it in the component that shows the digits. */
export function useCountdownSeconds(countdown: Countdown): number {
    return useClockValue((now) => Math.ceil(getRemainingMs(countdown, now) / SECOND_MS));
}
