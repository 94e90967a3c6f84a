import { saveJobEvaluation } from "@/api/jobEvaluations";
import { updateSettings } from "@/api/updateSettings";
import type { JobInput } from "@/utils/jobEvaluations";

import { createTestServices } from "./services";

/** Returns services whose home country is Germany and whose database has `jobs`. */
export async function createServicesWithJobs(...jobs: JobInput[]) {
    const services = await createTestServices();
    await updateSettings(services, { homeCountryCode: "DE" });
    for (const job of jobs) await saveJobEvaluation(services, job);
    return services;
}
