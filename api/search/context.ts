import type { Executor } from "@/api/database/database";
import type { Language } from "@/constants/translations";

export interface SearchContext {
    db: Executor;
    searchText: string;
    /** The most results that one kind of record needs to return. */
    limit: number;
    language: Language;
    now: Date;
}
