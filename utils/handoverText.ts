import type { TFunction } from "i18next";

import type { DateStyle, Formatter } from "./formatter";
import { calculateProgress, type ChecklistItem, type HandoverChecklist, type VacationDates } from "./handover";
import { getDayKey, parseDayKey } from "./periods";

const DETAIL_INDENT = "   ";
const WORD_PATTERN = /[\p{L}\p{N}][\p{L}\p{M}\p{N}]*/gu;
/** At up to 4 bytes each, these and the suffix stay below the 255 bytes that file systems allow. */
const MAX_FILE_STEM_CODE_POINTS = 50;

function formatVacationDates(
    { startDate, endDate }: VacationDates,
    formatter: Formatter,
    style: DateStyle,
): string | null {
    if (startDate === null || endDate === null) return null;
    const dayKeys = startDate === endDate ? [startDate] : [startDate, endDate];
    return dayKeys.map((dayKey) => formatter.formatDate(parseDayKey(dayKey), style)).join(" – ");
}

function formatItem({ text, done, owner, dueDate, note }: ChecklistItem, t: TFunction, formatter: Formatter): string {
    const details = [
        owner && t("handover.export.owner", { owner }),
        dueDate && t("handover.export.due", { date: formatter.formatDate(parseDayKey(dueDate), "dayMonthYear") }),
        ...note.split("\n").map((line) => line.trimEnd()),
    ];
    return [`${done ? "✓" : "☐"} ${text}`, ...details.filter(Boolean)].join(`\n${DETAIL_INDENT}`);
}

/** Returns plain text that needs no Markdown or fixed-width font. Open items come before finished ones. */
export function formatChecklist(checklist: HandoverChecklist, t: TFunction, formatter: Formatter): string {
    const { title, items } = checklist;
    const dates = formatVacationDates(checklist, formatter, "dayMonthYear");
    const header = [
        title,
        dates && t("handover.export.dates", { dates }),
        t("handover.progress", { ...calculateProgress(items) }),
    ];
    const openItems = items.filter(({ done }) => !done).map((item) => formatItem(item, t, formatter));
    const doneItems = items.filter(({ done }) => done).map((item) => formatItem(item, t, formatter));
    const paragraphs = [header.filter(Boolean).join("\n")];
    // Each open item is a paragraph, so that it stands apart where a narrow chat bubble wraps its lines.
    if (openItems.length > 0) paragraphs.push(t("handover.export.open"), ...openItems);
    if (doneItems.length > 0) paragraphs.push(t("handover.export.done"), doneItems.join("\n"));
    return paragraphs.join("\n\n");
}

/** Keeps only the letters and digits of `title`. The date suffix also rules out names that Windows reserves. */
export function getChecklistFileName(title: string, today: Date): string {
    const words = title.normalize("NFC").match(WORD_PATTERN) ?? ["handover"];
    const stem = Array.from(words.join("-")).slice(0, MAX_FILE_STEM_CODE_POINTS).join("");
    return `${stem}-${getDayKey(today)}.txt`;
}

/** "Vacation · 15 Mar – 26 Mar", or only the type. */
export function describeChecklist(
    checklist: Pick<HandoverChecklist, "type"> & VacationDates,
    t: TFunction,
    formatter: Formatter,
): string {
    const parts = [t(`handover.types.${checklist.type}`), formatVacationDates(checklist, formatter, "dayMonth")];
    return parts.filter(Boolean).join(" · ");
}
