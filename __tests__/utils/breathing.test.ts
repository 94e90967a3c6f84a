import { BREATHING_PATTERNS, BREATHING_SEQUENCES, getPhaseProgress } from "@/utils/breathing";

test.each(BREATHING_PATTERNS)("%s lasts 60 seconds", (pattern) => {
    expect(BREATHING_SEQUENCES[pattern].reduce((total, { durationSec }) => total + durationSec, 0)).toBe(60);
});

test.each([
    ["box", 4],
    ["fourSevenEight", 8],
])("%s ends on a full exhale of %i seconds", (pattern, durationSec) => {
    expect(BREATHING_SEQUENCES[pattern].at(-1)).toEqual({ name: "exhale", durationSec, endVolume: 0 });
});

test.each([
    ["box", 4],
    ["fourSevenEight", 3],
])("%s has %i cycles", (pattern, cycleCount) => {
    expect(BREATHING_SEQUENCES[pattern].filter(({ name }) => name === "inhale")).toHaveLength(cycleCount);
});

test.each([
    ["box", 60, "inhale", 4],
    ["box", 57, "inhale", 1],
    ["box", 56, "hold", 4],
    ["box", 52, "exhale", 4],
    ["box", 48, "hold", 4],
    ["box", 44, "inhale", 4],
    ["box", 1, "exhale", 1],
    ["box", 0, "exhale", 0],
    ["fourSevenEight", 60, "leadIn", 3],
    ["fourSevenEight", 57, "inhale", 4],
    ["fourSevenEight", 53, "hold", 7],
    ["fourSevenEight", 46, "exhale", 8],
    ["fourSevenEight", 1, "exhale", 1],
])("%s with %i seconds left is in the phase %s for %i more", (pattern, sessionRemainingSec, name, remainingSec) => {
    expect(getPhaseProgress(pattern, sessionRemainingSec)).toMatchObject({ phase: { name }, remainingSec });
});
