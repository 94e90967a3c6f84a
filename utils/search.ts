import type { EventTimes, OccurrenceReference } from "./events";

export const SEARCH_KINDS = ["job", "achievement", "bookmark", "checklist", "event", "phrase"] as const;

export type SearchKind = (typeof SEARCH_KINDS)[number];

interface RecordResult {
    kind: Exclude<SearchKind, "event">;
    id: string;
    title: string;
    detail: string;
}

export interface EventResult extends EventTimes, OccurrenceReference {
    kind: "event";
    id: string;
    title: string;
}

export type SearchResult = RecordResult | EventResult;
