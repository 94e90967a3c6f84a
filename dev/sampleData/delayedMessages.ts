import { saveMessage } from "@/api/delayedMessages";
import type { Services } from "@/api/services";
import { createQueuedMessage, type DelayedMessage, type MessageInput } from "@/utils/delayedMessages";
import { subMinutes } from "date-fns/subMinutes";

interface SampleMessage extends MessageInput {
    ageMin: number;
    state: DelayedMessage["state"];
}

const SAMPLE_MESSAGES: SampleMessage[] = [
    {
        id: "sample-cooling",
        recipientLabel: "Team lead",
        body: "I was surprised to hear about the new launch date in the stand-up. Could we talk it through before it goes to the client? I don’t think testing fits into two weeks.",
        coolMin: 30,
        ageMin: 12,
        state: "queued",
    },
    {
        id: "sample-ready",
        recipientLabel: "Recruiter",
        body: "Thank you for the offer. I’d like the weekend to think it over, and I’ll give you my answer on Monday.",
        coolMin: 60,
        ageMin: 80,
        state: "queued",
    },
    {
        id: "sample-sent",
        recipientLabel: "Finance",
        body: "The budget draft had last year’s travel figures. That was my mistake, and the corrected one is in the folder.",
        coolMin: 10,
        ageMin: 1100,
        state: "sent",
    },
    {
        id: "sample-cancelled",
        recipientLabel: "Project channel",
        body: "For the third time, this was all in the brief.",
        coolMin: 30,
        ageMin: 2500,
        state: "cancelled",
    },
];

export async function insertSampleData(services: Services): Promise<void> {
    for (const { ageMin, state, ...input } of SAMPLE_MESSAGES) {
        const message = createQueuedMessage(input, subMinutes(services.clock.getCurrentTime(), ageMin));
        await saveMessage(services, { ...message, state, closedAt: state === "queued" ? null : message.dueAt });
    }
}
