import { desc, sql } from "drizzle-orm";

import { achievements } from "@/api/database/schema/achievements";
import { bookmarks } from "@/api/database/schema/bookmarks";
import { handoverChecklists } from "@/api/database/schema/handoverChecklists";
import { jobEvaluations } from "@/api/database/schema/jobEvaluations";
import { phraseTemplates } from "@/api/database/schema/phraseTemplates";
import { matchWords } from "@/api/database/textMatch";
import { getCountryName } from "@/utils/countries";
import { listBuiltInPhrases } from "@/utils/phrases";
import type { SearchResult } from "@/utils/search";
import { matchesSearch } from "@/utils/textSearch";

import type { SearchContext } from "./context";

export async function searchJobs({ db, searchText, limit, language }: SearchContext): Promise<SearchResult[]> {
    const { id, title, countryCode, score } = jobEvaluations;
    const rows = await db
        .select({ id, title, countryCode })
        .from(jobEvaluations)
        .where(matchWords(searchText, title))
        .orderBy(desc(score))
        .limit(limit);
    return rows.map((row) => ({
        kind: "job",
        id: row.id,
        title: row.title,
        detail: getCountryName(row.countryCode, language),
    }));
}

export async function searchAchievements({ db, searchText, limit }: SearchContext): Promise<SearchResult[]> {
    const { id, title, detail, date } = achievements;
    const rows = await db
        .select({ id, title, detail })
        .from(achievements)
        .where(matchWords(searchText, title, detail))
        .orderBy(desc(date))
        .limit(limit);
    return rows.map((row) => ({ kind: "achievement", ...row }));
}

export async function searchBookmarks({ db, searchText, limit }: SearchContext): Promise<SearchResult[]> {
    const { id, title, notes, url, createdAt } = bookmarks;
    const rows = await db
        .select({ id, title, notes, url })
        .from(bookmarks)
        .where(matchWords(searchText, title, notes, url))
        .orderBy(desc(createdAt))
        .limit(limit);
    return rows.map((row) => ({
        kind: "bookmark",
        id: row.id,
        title: row.title,
        detail: row.notes || (row.url ?? ""),
    }));
}

export async function searchChecklists({ db, searchText, limit }: SearchContext): Promise<SearchResult[]> {
    const { id, title, items, createdAt } = handoverChecklists;
    const itemText = sql`(select group_concat(concat_ws(' ', value ->> 'text', value ->> 'owner', value ->> 'note'), ' ') from json_each(${items}))`;
    const rows = await db
        .select({ id, title, items })
        .from(handoverChecklists)
        .where(matchWords(searchText, title, itemText))
        .orderBy(desc(createdAt))
        .limit(limit);
    return rows.map((row) => {
        const matchingItem = row.items.find(({ text, owner, note }) =>
            matchesSearch(`${text} ${owner} ${note}`, searchText),
        );
        return { kind: "checklist", id: row.id, title: row.title, detail: matchingItem?.text ?? "" };
    });
}

export async function searchPhrases({ db, searchText, limit, language }: SearchContext): Promise<SearchResult[]> {
    const { id, title, text, createdAt } = phraseTemplates;
    const ownPhrases = await db
        .select({ id, title, text })
        .from(phraseTemplates)
        .where(matchWords(searchText, title, text))
        .orderBy(desc(createdAt))
        .limit(limit);
    const builtInPhrases = listBuiltInPhrases(language).filter((phrase) =>
        matchesSearch(`${phrase.title} ${phrase.text}`, searchText),
    );
    return [...ownPhrases, ...builtInPhrases].map((phrase) => ({
        kind: "phrase",
        id: phrase.id,
        title: phrase.title || phrase.text,
        detail: phrase.title && phrase.text,
    }));
}
