import { logBreak } from "@/api/microBreaks/logs";
import { setBreaksEnabled } from "@/api/microBreaks/settings";
import type { Services } from "@/api/services";

export async function insertSampleData(services: Services): Promise<void> {
    await logBreak(services, { id: "sample-break-neck", exercise: "neckRotation" });
    await logBreak(services, { id: "sample-break-eyes", exercise: "eyeRelaxation" });
    await setBreaksEnabled(services, true);
}
