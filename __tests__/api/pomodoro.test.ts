import fc from "fast-check";

import { saveEvent } from "@/api/events/save";
import { deleteFrog, saveFrog } from "@/api/frogs";
import { getSessionAnalysis } from "@/api/pomodoro/analysis";
import { getCurrentSession } from "@/api/pomodoro/currentSession";
import { deleteSession, getFocusTotals, listFinishedSessions, saveSession } from "@/api/pomodoro/history";
import { listOpenTasks } from "@/api/pomodoro/tasks";
import { performSessionAction, resolveDueSession, startSession } from "@/api/pomodoro/timer";
import { MINUTE_MS } from "@/constants/time";
import { buildEvent } from "@/test/builders/events";
import { buildFrog } from "@/test/builders/frogs";
import { buildPomodoroSession } from "@/test/builders/pomodoroSessions";
import { restartServices } from "@/test/restartServices";
import { createTestServices } from "@/test/services";
import { TIME_ZONES } from "@/test/timeZones";
import { getPeriodRange, parseDayKey } from "@/utils/periods";
import { applySessionAction, createSession, NO_TASK, pomodoroSessionSchema } from "@/utils/pomodoro";
import { createDefaultSettings } from "@/utils/settings";

const getDayRange = (dayKey = "2027-03-12") => getPeriodRange("day", parseDayKey(dayKey));
const listPendingTimes = ({ notifier }) => notifier.getPendingNotifications().map(({ fireAt }) => fireAt.slice(11, 16));

/** Starts a 25-minute session, by default at 09:00 UTC, and lets `elapsedMin` pass. */
async function runSession(elapsedMin, options = {}) {
    const services = await createTestServices(options);
    await startSession(services, NO_TASK);
    await services.clock.advanceTime(elapsedMin * MINUTE_MS);
    return services;
}

describe("state changes", () => {
    test("a session paused at 09:10 and resumed at 17:00 after a restart ends at 17:15 with 25 minutes", async () => {
        const previousServices = await runSession(10);
        await performSessionAction(previousServices, "pause");
        const services = await restartServices(previousServices, "2027-03-12T17:00");

        await performSessionAction(services, "resume");
        await services.clock.setTime("2027-03-12T17:15");
        await resolveDueSession(services);

        expect(await getCurrentSession(services)).toMatchObject({
            state: "completed",
            endsAt: "2027-03-12T17:15:00.000Z",
            actualMin: 25,
        });
    });

    test("a session that ended while the phone was off completes at its end time", async () => {
        const services = await restartServices(await runSession(5), "2027-03-15T08:00");

        await resolveDueSession(services);

        expect(await getCurrentSession(services)).toMatchObject({
            state: "completed",
            endsAt: "2027-03-12T09:25:00.000Z",
        });
    });

    test("a session is still running just before its end time", async () => {
        const services = await runSession(24.99);

        await resolveDueSession(services);

        expect(await getCurrentSession(services)).toMatchObject({ state: "running" });
    });

    test.each(["pause", "abandon", "addDistraction"] as const)(
        "%s after the end time has no effect",
        async (action) => {
            const services = await runSession(25);

            await performSessionAction(services, action);

            expect(await getCurrentSession(services)).toMatchObject({
                state: "completed",
                actualMin: 25,
                distractions: 0,
            });
        },
    );

    test("only one of two simultaneous starts creates a session", async () => {
        const services = await createTestServices();

        const results = await Promise.all([startSession(services, NO_TASK), startSession(services, NO_TASK)]);

        expect(results).toMatchObject([{ state: "running" }, null]);
    });

    test("a paused session prevents another from starting", async () => {
        const services = await runSession(1);
        await performSessionAction(services, "pause");

        expect(await startSession(services, NO_TASK)).toBeNull();
    });

    test("any sequence of actions and clock changes leaves a valid row", () => {
        const actions = fc.constantFrom("pause", "resume", "abandon", "addDistraction", "skipBreak");
        const offsetsMs = fc.integer({ min: -300 * MINUTE_MS, max: 300 * MINUTE_MS });
        const start = new Date("2027-03-12T09:00");
        fc.assert(
            fc.property(fc.array(fc.tuple(actions, offsetsMs)), (steps) => {
                let session = createSession(NO_TASK, createDefaultSettings("US"), 0, start);
                for (const [action, offsetMs] of steps) {
                    session = applySessionAction(session, action, new Date(start.getTime() + offsetMs));
                }
                expect(pomodoroSessionSchema.parse(session)).toEqual(session);
            }),
        );
    });
});

describe("totals", () => {
    test.each(TIME_ZONES)("23:50 to 00:15 gives 25 minutes to the first day in %s", async (timeZone) => {
        const services = await runSession(25, { now: "2027-03-12T23:50", timeZone });

        await resolveDueSession(services);

        expect(await getFocusTotals(services, getDayRange("2027-03-12"))).toEqual({ focusMin: 25, sessionCount: 1 });
        expect(await getFocusTotals(services, getDayRange("2027-03-13"))).toEqual({ focusMin: 0, sessionCount: 0 });
    });

    test("the minutes of an abandoned session do not count", async () => {
        const services = await runSession(10);

        await performSessionAction(services, "abandon");

        expect(await getFocusTotals(services, getDayRange())).toEqual({ focusMin: 0, sessionCount: 0 });
    });

    test("the distractions of an abandoned session count", async () => {
        const services = await runSession(10);
        await performSessionAction(services, "addDistraction");

        await performSessionAction(services, "abandon");

        expect(await getSessionAnalysis(services, getDayRange())).toMatchObject({
            distractionCount: 1,
            completedCount: 0,
        });
    });
});

describe("breaks and notifications", () => {
    test("every fourth completed session is followed by a long break", async () => {
        const services = await createTestServices();
        const breakLengths = [];

        for (let index = 0; index < 8; index++) {
            breakLengths.push((await startSession(services, NO_TASK)).breakMin);
            await services.clock.advanceTime(25 * MINUTE_MS);
        }

        expect(breakLengths).toEqual([5, 5, 5, 15, 5, 5, 5, 15]);
    });

    test("notifications mark the end of the focus and of the break", async () => {
        const { notifier } = await runSession(0);

        expect(notifier.getPendingNotifications()).toMatchObject([
            { fireAt: "2027-03-12T09:25:00.000Z", title: "Focus session complete", body: "Take a break for 5 min." },
            { fireAt: "2027-03-12T09:30:00.000Z", title: "Your break is over" },
        ]);
    });

    test("a running session has a countdown notification", async () => {
        const { notifier } = await runSession(0);

        expect(notifier.countdown).toEqual({
            title: "Focus",
            body: "Focusing until 09:25",
            endsAt: "2027-03-12T09:25:00.000Z",
        });
    });

    test.each([
        ["pause", 10],
        ["abandon", 10],
        ["skipBreak", 26],
    ] as const)("%s after %i minutes removes every notification", async (action, elapsedMin) => {
        const services = await runSession(elapsedMin);

        await performSessionAction(services, action);

        expect(listPendingTimes(services)).toEqual([]);
        expect(services.notifier.countdown).toBeNull();
    });

    test("the end of the break stays scheduled after the session completes", async () => {
        const services = await runSession(25);

        await resolveDueSession(services);

        expect(listPendingTimes(services)).toEqual(["09:30"]);
    });

    test("starting during a break replaces its notification", async () => {
        const services = await runSession(26);

        await startSession(services, NO_TASK);

        expect(listPendingTimes(services)).toEqual(["09:51", "09:56"]);
    });
});

describe("tasks", () => {
    test("a session keeps its frog's text after the frog is deleted", async () => {
        const services = await createTestServices();
        const frog = await saveFrog(services, buildFrog());
        await startSession(services, { ...NO_TASK, frogId: frog.id });

        await deleteFrog(services, frog.id);

        expect(await getCurrentSession(services)).toMatchObject({ title: "Send the budget draft" });
    });

    test("a reference to a missing record starts a session without a task", async () => {
        const services = await createTestServices();

        expect(await startSession(services, { ...NO_TASK, eventId: "missing" })).toMatchObject({
            title: "",
            eventId: null,
        });
    });

    test("the open tasks are the unfinished frogs and events of the day", async () => {
        const services = await createTestServices();
        await saveFrog(services, buildFrog({ text: "Day frog" }));
        await saveFrog(services, buildFrog({ slot: 2, done: true }));
        await saveFrog(services, buildFrog({ period: "week", periodKey: "2027-W10", text: "Week frog" }));
        await saveEvent(services, buildEvent({ title: "Open event" }));
        await saveEvent(services, buildEvent({ completed: true }));

        const tasks = await listOpenTasks(services, parseDayKey("2027-03-12"));

        expect(tasks.map(({ title }) => title)).toEqual(["Day frog", "Week frog", "Open event"]);
    });
});

describe("history", () => {
    test("a page lists finished sessions, latest first", async () => {
        const services = await runSession(0);
        for (const id of ["05", "07", "06", "04"]) {
            await saveSession(services, buildPomodoroSession({ id, start: `2027-03-12T${id}:00` }));
        }

        expect(await listFinishedSessions(services, { offset: 1, limit: 2 })).toMatchObject([
            { id: "06" },
            { id: "05" },
        ]);
    });

    test("an active session cannot be deleted", async () => {
        const services = await createTestServices();
        const session = await startSession(services, NO_TASK);

        await deleteSession(services, session.id);

        expect(await getCurrentSession(services)).toEqual(session);
    });
});
