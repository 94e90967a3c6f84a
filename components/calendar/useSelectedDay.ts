import { useCallback, useMemo, useState } from "react";

import { useToday } from "@/hooks/useClock";
import { getDayKey, parseDayKey } from "@/utils/periods";

/** A selection of today moves on at midnight. Any other day stays the same calendar date, also in another zone. */
export function useSelectedDay(): [selectedDay: Date, selectDay: (day: Date) => void] {
    const today = useToday();
    const todayKey = getDayKey(today);
    const [otherDayKey, setOtherDayKey] = useState<string | null>(null);
    const selectDay = useCallback(
        (day: Date) => setOtherDayKey(getDayKey(day) === todayKey ? null : getDayKey(day)),
        [todayKey],
    );
    const timestamp = (otherDayKey === null ? today : parseDayKey(otherDayKey)).getTime();
    return [useMemo(() => new Date(timestamp), [timestamp]), selectDay];
}
