import { useEffect, useState } from "react";

import { type SearchQuery, searchRecords } from "@/api/search/search";
import type { SearchResult } from "@/utils/search";

import { createQueryKey, type Resource } from "./queryKeys";
import { type PagedQuery, usePagedRead } from "./useRead";

/** A search scans every event, so fast typing must not queue one scan per character. */
const DEBOUNCE_MS = 120;
const SEARCHED_RESOURCES: Resource[] = [
    "jobEvaluations",
    "achievements",
    "bookmarks",
    "handoverChecklists",
    "events",
    "phraseTemplates",
    "settings",
];

export function useSearch({ searchText, kind }: SearchQuery): PagedQuery<SearchResult> {
    const [debouncedText, setDebouncedText] = useState(searchText);
    useEffect(() => {
        const timeout = setTimeout(() => setDebouncedText(searchText), DEBOUNCE_MS);
        return () => clearTimeout(timeout);
    }, [searchText]);
    const query = { searchText: debouncedText, kind };
    return usePagedRead(createQueryKey(SEARCHED_RESOURCES, "search", query), (services, page) =>
        searchRecords(services, query, page),
    );
}
