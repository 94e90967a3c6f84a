import isURL from "validator/lib/isURL";
import * as z from "zod";

import { idSchema, instantSchema, longTextSchema, reportIssue, titleSchema } from "./fieldSchemas";

export const BOOKMARK_CATEGORIES = [
    "excelTips",
    "communicationSkills",
    "industryKnowledge",
    "programming",
    "projectManagement",
    "designTools",
    "marketing",
    "dataAnalysis",
] as const;

export const BOOKMARK_STATUSES = ["open", "done"] as const;

export type BookmarkCategory = (typeof BOOKMARK_CATEGORIES)[number];

/** A null condition matches every bookmark. */
export interface BookmarkFilter {
    category: BookmarkCategory | null;
    status: (typeof BOOKMARK_STATUSES)[number] | null;
}

const URL_OPTIONS = { protocols: ["http", "https"], allow_underscores: true, validate_length: false };
const WEB_SCHEME = /^https?:\/\//i;

/** Adds https to an address that starts with a domain name. Returns null for empty `text`. */
function normalizeUrl(text: string | null): string | null {
    if (!text) return null;
    // Android matches a scheme case-sensitively.
    if (WEB_SCHEME.test(text)) return text.replace(WEB_SCHEME, (scheme) => scheme.toLowerCase());
    // Without disallow_auth, "mailto:team@example.com" would pass as a user name, a password and a host.
    return isURL(`https://${text}`, { ...URL_OPTIONS, disallow_auth: true }) ? `https://${text}` : text;
}

/** Accepts a host without a top-level domain, as in the intranet address "http://wiki/onboarding". */
function isWebUrl(url: string): boolean {
    return WEB_SCHEME.test(url) && isURL(url, { ...URL_OPTIONS, require_tld: false });
}

const urlSchema = longTextSchema
    .trim()
    .nullable()
    .transform(normalizeUrl)
    .refine((url) => url === null || isWebUrl(url), reportIssue("learning.invalidUrl"));

export const bookmarkSchema = z
    .object({
        id: idSchema,
        title: titleSchema,
        url: urlSchema,
        category: z.enum(BOOKMARK_CATEGORIES),
        notes: longTextSchema,
        done: z.boolean(),
        doneAt: instantSchema.nullable(),
        createdAt: instantSchema,
    })
    .refine(({ done, doneAt }) => done === (doneAt !== null), { path: ["doneAt"] });

export type Bookmark = z.infer<typeof bookmarkSchema>;

export interface LearningProgress {
    doneCount: number;
    totalCount: number;
}

export interface CategoryProgress extends LearningProgress {
    category: BookmarkCategory;
}

/** Returns null if there is no bookmark. */
export function calculateLearningRate({ doneCount, totalCount }: LearningProgress): number | null {
    return totalCount === 0 ? null : doneCount / totalCount;
}

/** Returns the host of a stored `url`, without a leading "www.". */
export function getSiteName(url: string): string {
    return url
        .replace(WEB_SCHEME, "")
        .replace(/[/?#].*/, "")
        .replace(/^(.*@)?(www\.)?/, "");
}

/** Clears each condition of `filter` that would hide `bookmark`. */
export function widenFilter({ category, status }: BookmarkFilter, bookmark: Bookmark): BookmarkFilter {
    const bookmarkStatus = bookmark.done ? "done" : "open";
    return {
        category: category === bookmark.category ? category : null,
        status: status === bookmarkStatus ? status : null,
    };
}
