import * as z from "zod";

import { MAX_AMOUNT, MAX_TEXT_LENGTH, MAX_TITLE_LENGTH } from "@/constants/limits";

import { COUNTRY_CODES, CURRENCY_CODES } from "./countries";
import type { MessageKey } from "./i18n";

export const idSchema = z.string().min(1).max(MAX_TITLE_LENGTH);
export const titleSchema = z.string().trim().min(1).max(MAX_TITLE_LENGTH);
/** A single line that may be empty. */
export const shortTextSchema = z.string().trim().max(MAX_TITLE_LENGTH);
export const longTextSchema = z.string().max(MAX_TEXT_LENGTH);
export const amountSchema = z.number().min(0).max(MAX_AMOUNT);
export const positiveAmountSchema = z.number().positive().max(MAX_AMOUNT);
export const percentSchema = z.number().min(0).max(100);
/** The output of Date.toISOString. Its fixed width makes text order equal to time order in SQL. */
export const instantSchema = z.iso.datetime({ precision: 3 });
export const dayKeySchema = z.iso.date();
export const currencySchema = z.enum(CURRENCY_CODES);
export const countryCodeSchema = z.enum(COUNTRY_CODES);

interface RefinementOptions {
    path?: string[];
    params: { messageKey: MessageKey };
}

/** Returns `refine` options that show the message `messageKey`, on the field `fieldName` if the schema is an object. */
export function reportIssue(messageKey: MessageKey, fieldName?: string): RefinementOptions {
    return { params: { messageKey }, path: fieldName ? [fieldName] : undefined };
}
