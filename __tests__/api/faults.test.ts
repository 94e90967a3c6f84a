import { saveAchievement } from "@/api/achievements";
import { eraseAllData } from "@/api/backup/erase";
import { saveBookmark } from "@/api/bookmarks";
import { queueMessage } from "@/api/delayedMessages";
import { deleteOccurrence } from "@/api/events/delete";
import { saveEvent } from "@/api/events/save";
import { saveFrog } from "@/api/frogs";
import { saveChecklist } from "@/api/handover/checklists";
import { saveTemplate } from "@/api/handover/templates";
import { saveJobEvaluation } from "@/api/jobEvaluations";
import { finishMeetingTimer } from "@/api/meetingTimer";
import { saveMessageDraft } from "@/api/messageDraft";
import { logBreak } from "@/api/microBreaks/logs";
import { getNotificationStatus } from "@/api/notifications/reconcile";
import { savePhrase } from "@/api/phraseTemplates";
import { startSession } from "@/api/pomodoro/timer";
import { saveSalaryPreset } from "@/api/salaryPresets";
import { updateSettings } from "@/api/updateSettings";
import { buildAchievement } from "@/test/builders/achievements";
import { buildBookmark } from "@/test/builders/bookmarks";
import { buildMessage } from "@/test/builders/delayedMessages";
import { buildEvent } from "@/test/builders/events";
import { buildFrog } from "@/test/builders/frogs";
import { buildChecklist, buildTemplate } from "@/test/builders/handover";
import { buildJob } from "@/test/builders/jobs";
import { buildPhrase } from "@/test/builders/phraseTemplates";
import { createFilledServices, dumpDatabase } from "@/test/filledDatabase";
import { createTestServices } from "@/test/services";
import { NO_TASK } from "@/utils/pomodoro";

const SERIES_DELETION = { eventId: "sample-stand-up", occurrenceKey: "2027-03-08T09:00:00.000Z", scope: "following" };

const RECONCILING_WRITES = [
    ["saveEvent", saveEvent, buildEvent({ recurrenceRule: "FREQ=DAILY", completed: true })],
    ["deleteOccurrence", deleteOccurrence, SERIES_DELETION],
    ["queueMessage", queueMessage, buildMessage()],
    ["logBreak", logBreak, { id: "new-break", exercise: "waistTwist" }],
    ["startSession", startSession, NO_TASK],
    ["updateSettings", updateSettings, { language: "zh" }],
    ["eraseAllData", eraseAllData, undefined],
];
const WRITES = [
    ...RECONCILING_WRITES,
    ["finishMeetingTimer", finishMeetingTimer, undefined],
    ["saveAchievement", saveAchievement, buildAchievement()],
    ["saveBookmark", saveBookmark, buildBookmark()],
    ["saveChecklist", saveChecklist, buildChecklist()],
    ["saveFrog", saveFrog, buildFrog({ periodKey: "2027-03-13" })],
    ["saveJobEvaluation", saveJobEvaluation, buildJob({ id: "new-job" })],
    ["saveMessageDraft", saveMessageDraft, { recipientLabel: "", body: "Second thoughts", coolMin: null }],
    ["savePhrase", savePhrase, buildPhrase()],
    ["saveSalaryPreset", saveSalaryPreset, { id: "new-preset", name: "Flat", taxPct: 10, socialPct: 8, housingPct: 7 }],
    ["saveTemplate", saveTemplate, buildTemplate()],
];

let databaseBytes;
let initialDump;

beforeAll(async () => {
    const services = await createFilledServices();
    initialDump = await dumpDatabase(services);
    databaseBytes = services.connection.exportFile();
});

function copyFilledServices() {
    return createTestServices({ databaseBytes: databaseBytes.slice() });
}

async function listRowCounts(services) {
    return Object.values(await dumpDatabase(services)).map((rows) => rows.length);
}

test.each(WRITES)("%s changes nothing if the disk is full at its last statement", async (_name, operation, input) => {
    const referenceServices = await copyFilledServices();
    await operation(referenceServices, input);
    const services = await copyFilledServices();
    services.connection.maxWriteCount = referenceServices.connection.writeCount - 1;

    await expect(operation(services, input)).rejects.toThrow();

    expect(await dumpDatabase(services)).toEqual(initialDump);
});

test.each(WRITES)("two concurrent calls of %s leave as many rows as one", async (_name, operation, input) => {
    const referenceServices = await copyFilledServices();
    await operation(referenceServices, input);
    const services = await copyFilledServices();

    await Promise.all([operation(services, input), operation(services, input)]);

    expect(await listRowCounts(services)).toEqual(await listRowCounts(referenceServices));
});

describe("while the notifier throws", () => {
    beforeEach(() => jest.spyOn(console, "warn").mockImplementation());
    afterEach(() => jest.restoreAllMocks());

    test.each(RECONCILING_WRITES)("%s is committed and the failure is reported", async (_name, operation, input) => {
        const services = await copyFilledServices();
        jest.spyOn(services.notifier, "listPendingNotifications").mockRejectedValue(new Error("Service unavailable"));

        await operation(services, input);

        expect(await dumpDatabase(services)).not.toEqual(initialDump);
        expect(await getNotificationStatus(services)).toBe("failed");
    });
});
