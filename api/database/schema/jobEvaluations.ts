import { index, integer, real, sqliteTable, text } from "drizzle-orm/sqlite-core";

import type { Rating } from "@/utils/jobEvaluations";

export const jobEvaluations = sqliteTable(
    "job_evaluations",
    {
        id: text().primaryKey(),
        title: text().notNull(),
        salary: real().notNull(),
        currency: text().notNull(),
        countryCode: text().notNull(),
        weeklyHours: real().notNull(),
        commuteMinDaily: real().notNull(),
        monthlyCosts: real().notNull(),
        envScore: integer().$type<Rating>().notNull(),
        teamScore: integer().$type<Rating>().notNull(),
        payMonths: real().notNull(),
        annualBonus: real().notNull(),
        deductionPct: real().notNull(),
        remoteDays: real().notNull(),
        leaveDays: real().notNull(),
        pppFactor: real(),
        score: real(),
        createdAt: text().notNull(),
    },
    (table) => [index("job_evaluations_score").on(table.score)],
);
