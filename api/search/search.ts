import type { Page } from "@/api/database/queries";
import type { Services } from "@/api/services";
import { selectLocalization } from "@/api/settings";
import { SEARCH_KINDS, type SearchKind, type SearchResult } from "@/utils/search";

import type { SearchContext } from "./context";
import { searchEvents } from "./events";
import { searchAchievements, searchBookmarks, searchChecklists, searchJobs, searchPhrases } from "./records";

const SEARCH_FUNCTIONS: Record<SearchKind, (context: SearchContext) => Promise<SearchResult[]>> = {
    job: searchJobs,
    achievement: searchAchievements,
    bookmark: searchBookmarks,
    checklist: searchChecklists,
    event: searchEvents,
    phrase: searchPhrases,
};

export interface SearchQuery {
    searchText: string;
    /** Null searches every kind. */
    kind: SearchKind | null;
}

/** Returns one page of the records that contain every word of the query, grouped by kind. */
export async function searchRecords(
    services: Services,
    { searchText, kind }: SearchQuery,
    page: Page,
): Promise<SearchResult[]> {
    if (searchText.trim() === "") return [];
    const endIndex = page.offset + page.limit;
    return services.database.read(async (db) => {
        const { language } = await selectLocalization(db, services);
        const now = services.clock.getCurrentTime();
        const results: SearchResult[] = [];
        for (const searchedKind of kind ? [kind] : SEARCH_KINDS) {
            const limit = endIndex - results.length;
            if (limit > 0) {
                results.push(...(await SEARCH_FUNCTIONS[searchedKind]({ db, searchText, limit, language, now })));
            }
        }
        return results.slice(page.offset, endIndex);
    });
}
