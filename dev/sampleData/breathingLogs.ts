import { saveBreathingLog } from "@/api/breathingLogs";
import type { Services } from "@/api/services";
import { HOUR_MS } from "@/constants/time";

const AGES_IN_HOURS = [0.5, 1.5, 20, 44, 67];

export async function insertSampleData(services: Services): Promise<void> {
    const now = services.clock.getCurrentTime().getTime();
    for (const [index, ageInHours] of AGES_IN_HOURS.entries()) {
        await saveBreathingLog(services, {
            id: `sample-breathing-${index}`,
            pattern: index % 2 === 0 ? "box" : "fourSevenEight",
            at: new Date(now - ageInHours * HOUR_MS).toISOString(),
        });
    }
}
