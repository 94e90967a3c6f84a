import fc from "fast-check";

import { BERLIN_OFFER, buildJob, SHANGHAI_OFFER } from "@/test/builders/jobs";
import { compareJobs } from "@/utils/jobComparison";
import { jobInputSchema, scoreJob } from "@/utils/jobEvaluations";
import { calculateBreakEvenSalary, calculateWorkValue } from "@/utils/workValue";

const US_JOB = {
    salary: 8000,
    pppFactor: 1,
    weeklyHours: 40,
    commuteMinDaily: 60,
    monthlyCosts: 500,
    envScore: 3,
    teamScore: 3,
};
const HOME_OFFICE_JOB = { ...US_JOB, commuteMinDaily: 0, monthlyCosts: 0 };
const LOSS_MAKING_JOB = { ...HOME_OFFICE_JOB, salary: 1000, monthlyCosts: 2000 };

const inputArbitrary = fc.record({
    salary: fc.integer({ min: 1, max: 100_000 }),
    pppFactor: fc.double({ min: 0.2, max: 100, noNaN: true }),
    weeklyHours: fc.integer({ min: 1, max: 100 }),
    commuteMinDaily: fc.nat(720),
    monthlyCosts: fc.nat(20_000),
    envScore: fc.integer({ min: 1, max: 5 }),
    teamScore: fc.integer({ min: 1, max: 5 }),
    payMonths: fc.integer({ min: 12, max: 24 }),
    annualBonus: fc.nat(100_000),
    deductionPct: fc.nat(99),
    remoteDays: fc.nat(5),
    leaveDays: fc.nat(120),
});

function buildScoredJob(job) {
    return { ...job, ...scoreJob(job, undefined) };
}

test.each([
    ["US", US_JOB, 194.9, 38.48, 46.56],
    ["US with a bonus", { ...US_JOB, annualBonus: 12000 }, 194.9, 43.61, 52.77],
    [
        "US after tax",
        { ...HOME_OFFICE_JOB, salary: 10000, envScore: 2, teamScore: 2, deductionPct: 25 },
        173.2,
        43.3,
        43.3,
    ],
    ["Berlin", { ...BERLIN_OFFER, pppFactor: 0.70998 }, 160.89, 39.16, 79.42],
    ["Shanghai", { ...SHANGHAI_OFFER, pppFactor: 3.3977 }, 235.99, 154.31, 64.95],
    ["USD pay in Germany", { ...HOME_OFFICE_JOB, salary: 7000, pppFactor: 0.70998 * 1.08 }, 173.2, 40.42, 63.78],
    ["costs above pay with the best ratings", { ...LOSS_MAKING_JOB, envScore: 5, teamScore: 5 }, 173.2, -5.77, -5.77],
    ["costs above pay with the worst ratings", { ...LOSS_MAKING_JOB, envScore: 1, teamScore: 1 }, 173.2, -5.77, -5.77],
])("work value: %s", (_name, input, monthlyHours, realHourly, score) => {
    expect(calculateWorkValue(input)).toMatchObject({
        monthlyHours: expect.closeTo(monthlyHours),
        realHourly: expect.closeTo(realHourly),
        score: expect.closeTo(score),
    });
});

test("an option that is undefined takes its default", () => {
    expect(calculateWorkValue({ ...US_JOB, payMonths: undefined }).score).toBeCloseTo(46.56);
});

test("a better team never lowers the score", () => {
    fc.assert(
        fc.property(inputArbitrary, (input) => {
            expect(calculateWorkValue({ ...input, teamScore: 5 }).score).toBeGreaterThanOrEqual(
                calculateWorkValue(input).score,
            );
        }),
    );
});

test("the break-even salary for a score is the salary that gives it", () => {
    fc.assert(
        fc.property(inputArbitrary, (input) => {
            const { score } = calculateWorkValue(input);
            expect(calculateBreakEvenSalary({ ...input, salary: 1 }, score)).toBe(input.salary);
        }),
        { numRuns: 1000 },
    );
});

test("there is no break-even salary when deductions take all pay", () => {
    expect(calculateBreakEvenSalary({ ...US_JOB, deductionPct: 100 }, 50)).toBeNull();
});

describe("comparison", () => {
    const berlin = buildScoredJob(BERLIN_OFFER);
    const shanghai = buildScoredJob(SHANGHAI_OFFER);

    test("Berlin is worth 1.22 times Shanghai", () => {
        expect(compareJobs([shanghai, berlin])).toMatchObject({ higher: berlin, ratio: expect.closeTo(1.22) });
    });

    test("Shanghai breaks even at 42,491", () => {
        expect(compareJobs([berlin, shanghai]).breakEvenSalary).toBe(42491);
    });

    test("a negative score has no ratio", () => {
        expect(compareJobs([berlin, buildScoredJob(buildJob({ monthlyCosts: 9000 }))]).ratio).toBeNull();
    });

    test("equal jobs tie", () => {
        expect(compareJobs([berlin, berlin])).toMatchObject({ isTie: true, breakEvenSalary: null });
    });
});

describe.each([
    ["salary", 0.01, 1e12],
    ["monthlyCosts", 0, 1e12],
    ["annualBonus", 0, 1e12],
    ["weeklyHours", 1, 100],
    ["commuteMinDaily", 0, 720],
    ["payMonths", 12, 24],
    ["remoteDays", 0, 5],
    ["leaveDays", 0, 120],
    ["deductionPct", 0, 100],
])("%s", (name, minimum, maximum) => {
    test.each([minimum, maximum])("accepts %d", (value) => {
        expect(jobInputSchema.safeParse(buildJob({ [name]: value })).success).toBe(true);
    });

    test.each([minimum - 0.01, maximum + 0.01])("refuses %d", (value) => {
        expect(jobInputSchema.safeParse(buildJob({ [name]: value })).success).toBe(false);
    });
});
