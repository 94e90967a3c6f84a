import { savePhrase } from "@/api/phraseTemplates";
import type { Services } from "@/api/services";
import type { Phrase } from "@/utils/phrases";
import { subDays } from "date-fns/subDays";

const SAMPLE_PHRASES: Phrase[] = [
    {
        id: "sample-release",
        category: "report",
        title: "Release is live",
        text: "[version] is live. The main change is [change]. Tell me if anything looks odd.",
    },
    {
        id: "sample-focus",
        category: "decline",
        title: "In a focus block",
        text: "I’m heads-down until [time] and will come back to you straight after.",
    },
    {
        id: "sample-invoice",
        category: "request",
        title: "Chase an approval",
        text: "Hi [name], could you approve [invoice] by [date]? The supplier is waiting on it.",
    },
];

export async function insertSampleData(services: Services): Promise<void> {
    for (const [index, phrase] of SAMPLE_PHRASES.entries()) {
        await savePhrase(services, {
            ...phrase,
            createdAt: subDays(services.clock.getCurrentTime(), index + 1).toISOString(),
        });
    }
}
