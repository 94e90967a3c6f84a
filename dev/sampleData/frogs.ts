import { frogs } from "@/api/database/schema/frogs";
import type { Services } from "@/api/services";
import { createEmptyFrog, type FrogPeriod } from "@/utils/frogs";
import { getPeriodKey, shiftPeriod } from "@/utils/periods";

const SAMPLE_PERIODS: { period: FrogPeriod; offset: number; doneCount: number; texts: string[] }[] = [
    {
        period: "day",
        offset: 0,
        doneCount: 1,
        texts: ["Send the budget draft", "Review the Berlin contract", "Outline the handover"],
    },
    {
        period: "day",
        offset: -1,
        doneCount: 2,
        texts: ["Finish the hiring plan", "Answer the audit questions", "Send the budget draft"],
    },
    { period: "day", offset: -2, doneCount: 2, texts: ["Present the roadmap", "Renew the hosting contract"] },
    { period: "week", offset: 0, doneCount: 0, texts: ["Get the second-quarter budget approved"] },
    {
        period: "week",
        offset: -1,
        doneCount: 1,
        texts: ["Ship the billing migration", "Write the onboarding guide", "Book the team workshop"],
    },
];

export async function insertSampleData({ database, clock }: Services): Promise<void> {
    const rows = SAMPLE_PERIODS.flatMap(({ period, offset, doneCount, texts }) => {
        const periodKey = getPeriodKey(period, shiftPeriod(period, clock.getCurrentTime(), offset));
        return texts.map((text, index) => ({
            ...createEmptyFrog(period, periodKey, index + 1),
            id: `sample-frog-${periodKey}-${index}`,
            text,
            done: index < doneCount,
        }));
    });
    await database.write((db) => db.insert(frogs).values(rows).onConflictDoNothing());
}
