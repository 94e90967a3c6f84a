import * as z from "zod";

import { idSchema, instantSchema } from "./fieldSchemas";

export const BREATHING_PATTERNS = ["box", "fourSevenEight"] as const;
export const BREATHING_DURATION_SEC = 60;

export const breathingLogSchema = z.object({ id: idSchema, pattern: z.enum(BREATHING_PATTERNS), at: instantSchema });

export type BreathingLog = z.infer<typeof breathingLogSchema>;
export type BreathingPattern = BreathingLog["pattern"];

export interface BreathingPhase {
    name: "leadIn" | "inhale" | "hold" | "exhale";
    durationSec: number;
    /** Lung volume at the end of the phase: 0 is empty and 1 is full. */
    endVolume: 0 | 1;
}

const LEAD_IN: BreathingPhase = { name: "leadIn", durationSec: 3, endVolume: 0 };

const BOX_CYCLE: BreathingPhase[] = [
    { name: "inhale", durationSec: 4, endVolume: 1 },
    { name: "hold", durationSec: 4, endVolume: 1 },
    { name: "exhale", durationSec: 4, endVolume: 0 },
    { name: "hold", durationSec: 4, endVolume: 0 },
];

const FOUR_SEVEN_EIGHT_CYCLE: BreathingPhase[] = [
    { name: "inhale", durationSec: 4, endVolume: 1 },
    { name: "hold", durationSec: 7, endVolume: 1 },
    { name: "exhale", durationSec: 8, endVolume: 0 },
];

export const BREATHING_CYCLES: Record<BreathingPattern, BreathingPhase[]> = {
    box: BOX_CYCLE,
    fourSevenEight: FOUR_SEVEN_EIGHT_CYCLE,
};

function repeatCycle(cycle: BreathingPhase[], cycleCount: number): BreathingPhase[] {
    return Array.from({ length: cycleCount }, () => cycle).flat();
}

/** Each sequence lasts BREATHING_DURATION_SEC and ends on a finished exhale. */
export const BREATHING_SEQUENCES: Record<BreathingPattern, BreathingPhase[]> = {
    box: repeatCycle(BOX_CYCLE, 4).slice(0, -1),
    fourSevenEight: [LEAD_IN, ...repeatCycle(FOUR_SEVEN_EIGHT_CYCLE, 3)],
};

export interface PhaseProgress {
    phase: BreathingPhase;
    remainingSec: number;
}

/** Returns the phase that is running `sessionRemainingSec` whole seconds before the end. The last phase ends on 0. */
export function getPhaseProgress(pattern: BreathingPattern, sessionRemainingSec: number): PhaseProgress {
    let laterPhasesSec = BREATHING_DURATION_SEC;
    for (const phase of BREATHING_SEQUENCES[pattern]) {
        laterPhasesSec -= phase.durationSec;
        const remainingSec = sessionRemainingSec - laterPhasesSec;
        if (remainingSec > 0 || laterPhasesSec === 0) return { phase, remainingSec };
    }
    throw new RangeError(`The phases of pattern "${pattern}" must total ${BREATHING_DURATION_SEC} seconds`);
}
