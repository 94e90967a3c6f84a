import { saveJobEvaluation } from "@/api/jobEvaluations";
import type { Services } from "@/api/services";
import { BERLIN_OFFER, buildJob, SHANGHAI_OFFER } from "@/test/builders/jobs";

const CURRENT_JOB = buildJob({
    id: "current",
    title: "Current job",
    salary: 5200,
    currency: "EUR",
    countryCode: "DE",
    weeklyHours: 42,
    commuteMinDaily: 70,
    monthlyCosts: 260,
    leaveDays: 28,
});

export async function insertSampleData(services: Services): Promise<void> {
    for (const job of [BERLIN_OFFER, SHANGHAI_OFFER, CURRENT_JOB]) await saveJobEvaluation(services, job);
}
