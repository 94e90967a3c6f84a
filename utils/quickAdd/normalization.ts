const END_OF_WORKDAY = "17:00";
const QUARTER_HOUR_MINUTES: Record<string, number> = { 一: 15, 三: 45 };

/** Text that belongs to the title, but that Chrono would read as part of a date or time. */
const TITLE_TEXT_PATTERNS = [
    // "Release 3.10".
    /(?<=\b(?:release|version) )\d+\.\d+\b(?! ?[ap]m)/gi,
    // A single numeral after the hour, as in "3点 二面" and "10点3楼", is not a number of minutes.
    /(?<=点 ?)[\d一二两三四五六七八九](?![\d十分点:：])/g,
    // Neither is a separate number that starts a word, as in "10点 15楼".
    /(?<=点 )\d+(?=[\u4e00-\u9fff])(?![分点])/g,
    // "周五 月度复盘" does not contain the month "五月".
    /(?<=(?:周|星期)[一二三四五六] ?)月/g,
    // "一点" means "a little" unless a day, a part of the day or a number stands beside it.
    /(?<=[^\s,，天午晚早上晨日号到至在从十一二三四五六-])一点(?![半钟到至\d零二三四五十-])/g,
];

/** Rewrites `text` into the forms that Chrono reads. */
export function normalizeEntry(text: string): string {
    return (
        text
            .replace(/[０-９]/g, (digit) => digit.normalize("NFKC"))
            .replace(/\s+/g, " ")
            // "At 1530" is a time, but "at 1530 Main Street" is an address.
            .replace(/(?<=\b[Aa]t )([01]\d|2[0-3])([0-5]\d)\b(?! [A-Z][a-z]+\b(?<!day|morrow))/g, "$1:$2")
            // "9h30" is a time of day, whereas "1h30" and "for 7h30" are durations.
            .replace(/(?<!\bfor )\b(0\d|[6-9]|1\d|2[0-3])h([0-5]\d)\b/gi, "$1:$2")
            .replace(/\b(\d\d?)h([0-5]\d)\b/gi, (_, hours, minutes) => `${Number(hours) * 60 + Number(minutes)} min`)
            .replace(/(?<=\b(?:by|at|tomorrow|\w+day) )EOD\b/gi, END_OF_WORKDAY)
            .replace(/点([一三])刻/g, (_, numeral) => `点${QUARTER_HOUR_MINUTES[numeral]}分`)
            .replace(/(\d+月)(\d+)[日号]?[到至~-](\d+[日号])/g, "$1$2日到$1$3")
    );
}

/** Replaces each match of TITLE_TEXT_PATTERNS. The result has the length of `text`, so indexes apply to both. */
export function maskTitleText(text: string): string {
    return TITLE_TEXT_PATTERNS.reduce(
        (maskedText, pattern) => maskedText.replace(pattern, (match) => "#".repeat(match.length)),
        text,
    );
}
