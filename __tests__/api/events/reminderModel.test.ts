import fc from "fast-check";

import { setOccurrenceCompleted } from "@/api/events/completion";
import { deleteOccurrence, restoreDeletion } from "@/api/events/delete";
import { getOccurrenceEvent } from "@/api/events/occurrences";
import { saveEvent, saveOccurrence } from "@/api/events/save";
import { reconcileNotifications } from "@/api/notifications/reconcile";
import { HOUR_MS, MINUTE_MS } from "@/constants/time";
import { buildEvent } from "@/test/builders/events";
import { listYearOccurrences } from "@/test/eventQueries";
import { createTestServices, type TestServices } from "@/test/services";
import { TIME_ZONES } from "@/test/timeZones";
import { EDIT_SCOPES, type EditScope } from "@/utils/events";

/** The model has no rules, keys or overrides: it is a list with one entry for each occurrence. */
interface Entry {
    title: string;
    /** Entries of one series share this object. */
    series: { hour: number; reminderMin: number | null };
    dayOfMarch: number;
    hour: number;
    reminderMin: number | null;
    completed: boolean;
    deleted: boolean;
}

interface State {
    services: TestServices;
    entries: Entry[];
    undoStack: { series: Entry["series"]; undo: () => Promise<void> }[];
}

const stepArbitrary = fc.record({
    action: fc.constantFrom("create", "edit", "edit", "complete", "delete", "undo", "wait"),
    entryIndex: fc.nat(100),
    scope: fc.constantFrom(...EDIT_SCOPES),
    // Daylight saving time starts on 03-14 in Los Angeles and on 03-28 in Berlin.
    dayOfMarch: fc.constantFrom(11, 12, 13, 26),
    hour: fc.constantFrom(0, 9, 10, 23),
    reminderMin: fc.constantFrom(null, 0, 5, 1440),
    occurrenceCount: fc.constantFrom(1, 2, 5, 30),
});

type Step = typeof stepArbitrary extends fc.Arbitrary<infer Value> ? Value : never;

function getStart({ dayOfMarch, hour }: Pick<Entry, "dayOfMarch" | "hour">) {
    return new Date(2027, 2, dayOfMarch, hour).toISOString();
}

function listInScope({ entries }: State, target: Entry, scope: EditScope) {
    if (scope === "this") return [target];
    const firstDay = scope === "all" ? 0 : target.dayOfMarch;
    return entries.filter((entry) => !entry.deleted && entry.series === target.series && entry.dayOfMarch >= firstDay);
}

async function findOccurrence({ services }: State, entry: Entry) {
    const occurrences = await listYearOccurrences(services);
    return occurrences.find(({ title, start }) => title === entry.title && start === getStart(entry))!;
}

async function createEntries({ services, entries }: State, step: Step) {
    const { hour, reminderMin, occurrenceCount } = step;
    const title = `Event ${entries.length}`;
    const recurrenceRule = occurrenceCount > 1 ? `FREQ=DAILY;COUNT=${occurrenceCount}` : null;
    await saveEvent(services, buildEvent({ title, start: getStart(step), reminderMin, recurrenceRule }));

    const fields = { title, series: { hour, reminderMin }, hour, reminderMin, completed: false, deleted: false };
    for (let index = 0; index < occurrenceCount; index++) {
        entries.push({ ...fields, dayOfMarch: step.dayOfMarch + index });
    }
}

async function editEntries(state: State, target: Entry, step: Step) {
    const { scope, hour, reminderMin } = step;
    const occurrence = await findOccurrence(state, target);
    const loaded = await getOccurrenceEvent(state.services, occurrence);
    const event = buildEvent({ ...loaded, start: getStart({ ...target, hour }), end: undefined, reminderMin });
    await saveOccurrence(state.services, { event, occurrenceKey: occurrence.occurrenceKey, scope });

    if (scope !== "this") {
        const previous = target.series;
        const changedFields = (["hour", "reminderMin"] as const).filter((field) => step[field] !== target[field]);
        const series = { ...previous, ...Object.fromEntries(changedFields.map((field) => [field, step[field]])) };
        for (const entry of listInScope(state, target, scope)) {
            entry.series = series;
            if (entry.hour === previous.hour) entry.hour = series.hour;
            if (entry.reminderMin === previous.reminderMin) entry.reminderMin = series.reminderMin;
        }
        state.undoStack = state.undoStack.filter((deletion) => deletion.series !== previous);
    }
    Object.assign(target, { hour, reminderMin });
}

async function deleteEntries(state: State, target: Entry, scope: EditScope) {
    const deletion = await deleteOccurrence(state.services, { ...(await findOccurrence(state, target)), scope });
    const deletedEntries = listInScope(state, target, scope);
    for (const entry of deletedEntries) entry.deleted = true;

    async function undo() {
        await restoreDeletion(state.services, deletion!);
        for (const entry of deletedEntries) entry.deleted = false;
    }
    state.undoStack.push({ series: target.series, undo });
}

async function applyStep(state: State, step: Step) {
    const liveEntries = state.entries.filter(({ deleted }) => !deleted);
    const target = liveEntries[step.entryIndex % liveEntries.length];
    if (step.action === "undo") return state.undoStack.pop()?.undo();
    if (step.action === "create" || !target) return createEntries(state, step);
    if (step.action === "edit") return editEntries(state, target, step);
    if (step.action === "delete") return deleteEntries(state, target, step.scope);
    if (step.action === "complete") {
        target.completed = !target.completed;
        return setOccurrenceCompleted(state.services, {
            ...(await findOccurrence(state, target)),
            completed: target.completed,
        });
    }
    await state.services.clock.advanceTime(step.hour * HOUR_MS);
    await reconcileNotifications(state.services);
}

function expectPendingToMatchModel({ services, entries }: State) {
    const now = services.clock.getCurrentTime().toISOString();
    const expected = entries
        .filter(({ deleted, completed, reminderMin }) => !deleted && !completed && reminderMin !== null)
        .map((entry) => [
            new Date(Date.parse(getStart(entry)) - entry.reminderMin! * MINUTE_MS).toISOString(),
            entry.title,
        ])
        .filter(([fireAt]) => fireAt! > now)
        .sort();
    const pending = services.notifier
        .getPendingNotifications()
        .map(({ fireAt, title }) => [fireAt, title])
        .sort();

    // Past the limit, the last slot asks to open the app and either of two simultaneous reminders may be omitted.
    if (expected.length <= 50) expect(pending).toEqual(expected);
    else expect(pending.map(([fireAt]) => fireAt)).toEqual(expected.slice(0, 50).map(([fireAt]) => fireAt));
}

test.each(TIME_ZONES)("in %s, the pending notifications match the model after every operation", async (timeZone) => {
    await fc.assert(
        fc.asyncProperty(fc.array(stepArbitrary, { maxLength: 20, size: "max" }), async (steps) => {
            const state: State = { services: await createTestServices({ timeZone }), entries: [], undoStack: [] };
            for (const step of steps) {
                await applyStep(state, step);
                expectPendingToMatchModel(state);
            }
        }),
        { numRuns: 20 },
    );
});
