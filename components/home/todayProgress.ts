import { useToday } from "@/hooks/useClock";
import { useOccurrences } from "@/hooks/useEvents";
import { useFrogs } from "@/hooks/useFrogs";
import { getDayKey, getPeriodRange } from "@/utils/periods";

export interface Fraction {
    part: number;
    total: number;
}

export function useFrogProgress(): Fraction {
    const { data: frogs = [] } = useFrogs("day", getDayKey(useToday()));
    return { part: frogs.filter(({ done }) => done).length, total: frogs.length };
}

export function useEventProgress(): Fraction {
    const { data: occurrences = [] } = useOccurrences(getPeriodRange("day", useToday()));
    return { part: occurrences.filter(({ completed }) => completed).length, total: occurrences.length };
}
