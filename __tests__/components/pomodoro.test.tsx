import { act, screen } from "@testing-library/react-native";
import { router } from "expo-router";

import { saveEvent } from "@/api/events/save";
import { saveFrog } from "@/api/frogs";
import { saveSession } from "@/api/pomodoro/history";
import { MINUTE_MS, SECOND_MS } from "@/constants/time";
import { buildEvent } from "@/test/builders/events";
import { buildFrog } from "@/test/builders/frogs";
import { buildPomodoroSession } from "@/test/builders/pomodoroSessions";
import { advanceTime, closeApp, flushUpdates, renderApp, returnToForeground } from "@/test/renderApp";
import { createTestServices } from "@/test/services";
import { pressButton, pressControl } from "@/test/userActions";

const COMPLETED_ROW = { name: "09:00, Focus, 25 min, No distractions" };

async function renderWithHistory(sessionFields = []) {
    const services = await createTestServices();
    await saveFrog(services, buildFrog({ id: "frog", text: "Budget" }));
    await saveEvent(services, buildEvent({ id: "event" }));
    for (const fields of sessionFields) await saveSession(services, buildPomodoroSession(fields));
    return renderApp("/pomodoro", services);
}

async function renderRunningSession(sessionFields = []) {
    const services = await renderWithHistory(sessionFields);
    await pressButton("Start focus");
    return services;
}

async function openLink(href) {
    act(() => router.navigate(href));
    await flushUpdates();
}

describe("timer", () => {
    test("the digits count down", async () => {
        const services = await renderRunningSession();

        await advanceTime(services, 7 * MINUTE_MS + 28 * SECOND_MS);

        expect(screen.getByRole("timer")).toHaveTextContent("17:32");
    });

    test("time spent paused does not count", async () => {
        const services = await renderRunningSession();
        await pressButton("Pause");
        await advanceTime(services, 60 * MINUTE_MS);

        await pressButton("Resume");
        await advanceTime(services, MINUTE_MS);

        expect(screen.getByRole("timer")).toHaveTextContent("24:00");
    });

    test("a session is abandoned after confirmation", async () => {
        await renderRunningSession();

        await pressButton("Abandon");
        await pressButton("Abandon session");

        expect(screen.getByRole("button", { name: "09:00, Focus, Abandoned, No distractions" })).toBeOnTheScreen();
    });

    test("declining the confirmation keeps the session running", async () => {
        await renderRunningSession();

        await pressButton("Abandon");
        await pressButton("Keep going");

        expect(screen.getByRole("button", { name: "Pause" })).toBeOnTheScreen();
    });

    test("a session that ended while the app was closed is completed at launch", async () => {
        const services = await renderRunningSession();
        closeApp();
        await services.clock.advanceTime(120 * MINUTE_MS);

        await renderApp("/pomodoro", services);

        expect(await screen.findByRole("button", COMPLETED_ROW)).toBeOnTheScreen();
    });

    test("a completion that could not be written is retried on foreground", async () => {
        const services = await renderRunningSession();
        services.connection.failingStatements = /^update "pomodoro_sessions"/;
        await advanceTime(services, 25 * MINUTE_MS);
        services.connection.failingStatements = undefined;

        await returnToForeground(services);

        expect(screen.getByRole("button", COMPLETED_ROW)).toBeOnTheScreen();
    });
});

describe("on Home", () => {
    test("the bar of a running session opens the timer", async () => {
        await renderRunningSession();
        await pressButton("Back");

        await pressButton("Open the timer: Pomodoro, Focusing");

        expect(screen.getByRole("timer")).toBeOnTheScreen();
    });

    test("the bar pauses the session", async () => {
        await renderRunningSession();
        await pressButton("Back");

        await pressButton("Pause");

        expect(screen.getByRole("button", { name: "Open the timer: Pomodoro, Paused" })).toBeOnTheScreen();
    });

    test("a session completes without its screen", async () => {
        const services = await renderRunningSession();
        await pressButton("Back");

        await advanceTime(services, 25 * MINUTE_MS);

        expect(await screen.findByLabelText("Focus, 25 min")).toBeOnTheScreen();
    });
});

describe("breaks", () => {
    test.each([
        [0, "Short break", "05:00"],
        [3, "Long break", "15:00"],
    ])("with %i earlier sessions today, completion starts a %s of %s", async (sessionCount, caption, digits) => {
        const services = await renderRunningSession(Array(sessionCount).fill({}));

        await advanceTime(services, 25 * MINUTE_MS);

        expect(screen.getByText(caption)).toBeOnTheScreen();
        expect(screen.getByRole("timer")).toHaveTextContent(digits);
    });

    test("skipping a break resets the timer", async () => {
        await renderWithHistory([{ start: "2027-03-12T08:34" }]);

        await pressButton("Skip break");

        expect(screen.getByRole("timer")).toHaveTextContent("25:00");
    });
});

describe("tasks", () => {
    test("a chosen frog stays selected after its session", async () => {
        const services = await renderWithHistory();
        await pressButton("Choose a task");
        await pressControl("radio", "Budget");
        await pressButton("Start focus");

        await advanceTime(services, 25 * MINUTE_MS);

        expect(screen.getByRole("button", { name: "Change task: Budget" })).toBeOnTheScreen();
    });

    test("the same event link starts a session each time it is opened", async () => {
        const services = await renderWithHistory();
        await openLink("/pomodoro?eventId=event");
        await advanceTime(services, 30 * MINUTE_MS);

        await openLink("/pomodoro?eventId=event");

        expect(services.notifier.countdown).toMatchObject({ title: "Roadmap review", body: "Focusing until 09:55" });
    });

    test("a link does not replace the active session", async () => {
        await renderRunningSession();

        await openLink("/pomodoro?frogId=frog");

        expect(screen.getByText("Finish or abandon this session first")).toBeOnTheScreen();
    });
});

describe("history and analysis", () => {
    test("sessions are grouped under their day's total", async () => {
        await renderWithHistory([{}, { start: "2027-03-11T10:00" }, { start: "2027-03-11T11:00" }]);

        expect(await screen.findByRole("heading", { name: "Today · 25 min in 1 session" })).toBeOnTheScreen();
        expect(screen.getByRole("heading", { name: "Yesterday · 50 min in 2 sessions" })).toBeOnTheScreen();
    });

    test("deleting the only session leaves the empty history", async () => {
        await renderWithHistory([{}]);

        await pressButton(/^08:00, Focus/);
        await pressButton("Delete");

        expect(screen.getByText(/^No sessions yet/)).toBeOnTheScreen();
    });

    test("the analysis shows the completion rate and the distractions per session", async () => {
        await renderWithHistory([
            {},
            { distractions: 1 },
            { distractions: 2 },
            { state: "abandoned", distractions: 3 },
        ]);

        await pressButton("Analysis");

        expect(screen.getByLabelText("Completion rate, 75%, 3 of 4")).toBeOnTheScreen();
        expect(screen.getByLabelText("Distractions per session, 1.5, 6 in total")).toBeOnTheScreen();
    });

    test("the analysis says why it names no time of day", async () => {
        await renderWithHistory([{}]);

        await pressButton("Analysis");

        expect(screen.getByText(/^Finish 3 sessions at each of two times of day/)).toBeOnTheScreen();
    });
});
