import type { JobInput } from "@/utils/jobEvaluations";
import { DEFAULT_JOB_TERMS } from "@/utils/workValue";

export function buildJob(overrides: Partial<JobInput> = {}): JobInput {
    return {
        ...DEFAULT_JOB_TERMS,
        id: "austin",
        title: "Austin offer",
        salary: 8000,
        currency: "USD",
        countryCode: "US",
        weeklyHours: 40,
        commuteMinDaily: 60,
        monthlyCosts: 500,
        envScore: 3,
        teamScore: 3,
        ...overrides,
    };
}

export const BERLIN_OFFER = buildJob({
    id: "berlin",
    title: "Berlin offer",
    salary: 6500,
    currency: "EUR",
    countryCode: "DE",
    monthlyCosts: 200,
    envScore: 4,
    teamScore: 4,
    remoteDays: 3,
    leaveDays: 30,
});

export const SHANGHAI_OFFER = buildJob({
    id: "shanghai",
    title: "Shanghai offer",
    salary: 35000,
    currency: "CNY",
    countryCode: "CN",
    weeklyHours: 50,
    commuteMinDaily: 80,
    monthlyCosts: 1500,
    teamScore: 5,
    payMonths: 13,
    leaveDays: 10,
});

export const USD_JOB_IN_GERMANY = buildJob({
    id: "remote",
    title: "Remote contract",
    salary: 7000,
    countryCode: "DE",
    commuteMinDaily: 0,
    monthlyCosts: 0,
});
