import { getJobEvaluation, listJobEvaluations, saveJobEvaluation } from "@/api/jobEvaluations";
import { getCachedRate } from "@/api/rateCache";
import { fetchRate, saveManualRate } from "@/api/rates";
import { BERLIN_OFFER, SHANGHAI_OFFER, USD_JOB_IN_GERMANY } from "@/test/builders/jobs";
import { createTestServices } from "@/test/services";

let services;

beforeEach(async () => {
    services = await createTestServices();
});

test("the list is ranked by score, with unscored jobs last", async () => {
    for (const job of [USD_JOB_IN_GERMANY, SHANGHAI_OFFER, BERLIN_OFFER]) await saveJobEvaluation(services, job);

    expect(await listJobEvaluations(services, { offset: 0, limit: 10 })).toMatchObject([
        { id: "berlin" },
        { id: "shanghai" },
        { id: "remote", score: null },
    ]);
});

test("a job paid in a foreign currency is scored from the cached rate", async () => {
    await fetchRate(services, { base: "EUR", quote: "USD" });

    expect((await saveJobEvaluation(services, USD_JOB_IN_GERMANY)).score).toBeCloseTo(63.78);
});

test("a rate that arrives later scores the job that was waiting for it", async () => {
    await saveJobEvaluation(services, USD_JOB_IN_GERMANY);

    await saveManualRate(services, { base: "EUR", quote: "USD", rate: 1.08 });

    expect((await getJobEvaluation(services, "remote")).score).toBeCloseTo(63.78);
});

test("a cached rate also serves the inverse pair", async () => {
    await fetchRate(services, { base: "EUR", quote: "CNY" });

    expect(await getCachedRate(services, { base: "CNY", quote: "EUR" })).toMatchObject({ base: "CNY", rate: 0.125 });
});

test("editing a job keeps its creation time", async () => {
    await saveJobEvaluation(services, BERLIN_OFFER);
    await services.clock.setTime("2027-04-01T00:00Z");

    const editedJob = await saveJobEvaluation(services, { ...BERLIN_OFFER, salary: 7000 });

    expect(editedJob).toMatchObject({ salary: 7000, createdAt: "2027-03-12T09:00:00.000Z" });
});
