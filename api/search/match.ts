import { and, type SQL, sql, type SQLWrapper } from "drizzle-orm";

import type { Executor } from "@/api/database/database";
import type { Language } from "@/constants/translations";
import { createSearchPatterns } from "@/utils/search";

export interface SearchContext {
    db: Executor;
    searchText: string;
    /** The most results that one kind of record needs to return. */
    limit: number;
    language: Language;
    now: Date;
}

/** Matches a row if each word of `searchText` occurs in one of `columns`. */
export function matchWords(searchText: string, ...columns: SQLWrapper[]): SQL | undefined {
    const matchPattern = (pattern: string): SQL =>
        sql`(${sql.join(
            columns.map((column) => sql`${column} glob ${pattern}`),
            sql` or `,
        )})`;
    return and(...createSearchPatterns(searchText).map(matchPattern));
}
