import { I18N_INSTANCES } from "@/utils/i18n";
import { createChangeFormatter } from "@/utils/statisticsChange";

const { formatDifference, formatRatioChange } = createChangeFormatter(I18N_INSTANCES.en.t, "last week");
const formatInteger = (value: number) => value.toFixed(0);

test.each([
    [8, 5, "3 more than last week"],
    [5, 8, "3 fewer than last week"],
    [5, 0, "5 more than last week"],
    [5, 5.2, "same as last week"],
])("a total of %d after %d is %j", (current, previous, expectedText) => {
    expect(formatDifference({ current, previous }, formatInteger, "fewer")).toBe(expectedText);
});

test.each([
    [3, 2, "up from 2 last week"],
    [0, 2, "down from 2 last week"],
    [2.1, 2.2, "same as last week"],
    [2, null, "no figure for last week"],
])("a ratio of %d after %s is %j", (currentRatio, previousRatio, expectedText) => {
    expect(formatRatioChange(currentRatio, previousRatio, formatInteger)).toBe(expectedText);
});
