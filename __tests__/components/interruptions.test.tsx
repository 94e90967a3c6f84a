import { act, fireEvent, screen } from "@testing-library/react-native";

import { exportBackup } from "@/api/backup/export";
import { listFrogs, saveFrog } from "@/api/frogs";
import { startSession } from "@/api/pomodoro/timer";
import { HOUR_MS, MINUTE_MS } from "@/constants/time";
import { buildFrog } from "@/test/builders/frogs";
import { BERLIN_OFFER } from "@/test/builders/jobs";
import { listMarchOccurrences, renderCalendar } from "@/test/calendar";
import { createServicesWithJobs } from "@/test/jobServices";
import { advanceTime, flushUpdates, renderApp } from "@/test/renderApp";
import { changeTimeZone, createTestServices } from "@/test/services";
import { fillFields, pressButton, pressNotification, selectPickerOption } from "@/test/userActions";
import { NO_TASK } from "@/utils/pomodoro";

/** Longer than the five minutes after which react-query removes a query without observers. */
const CACHE_EXPIRY_MS = 6 * MINUTE_MS;

async function pressPomodoroNotification({ notifier }) {
    await act(() => notifier.emitEvent("pressed", { target: { kind: "pomodoro" } }));
    await flushUpdates();
}

describe("a pressed notification", () => {
    test.each([
        ["/work-value/berlin/edit", "Monthly salary"],
        ["/meeting-cost", "Attendees"],
    ])("keeps the input of %s however long it is covered", async (url, fieldLabel) => {
        const services = await renderApp(url, await createServicesWithJobs(BERLIN_OFFER));
        await fillFields({ [fieldLabel]: "42" });
        await pressPomodoroNotification(services);
        await act(async () => jest.advanceTimersByTime(CACHE_EXPIRY_MS));

        await pressButton("Back");

        expect(screen.getByLabelText(fieldLabel)).toHaveDisplayValue("42");
    });

    test("keeps the input of an open sheet", async () => {
        const services = await renderApp("/frogs");
        await pressButton("Add a frog, slot 1");
        await fillFields({ Task: "Write the proposal" });
        await pressPomodoroNotification(services);

        await pressButton("Back");

        expect(screen.getByLabelText("Task")).toHaveDisplayValue("Write the proposal");
    });
});

test("Done on a reminder is kept when the open editor of its event is saved", async () => {
    const services = await renderCalendar({ reminderMin: 5 });
    await pressButton(/^Roadmap review/);
    await fillFields({ Notes: "Bring the budget" });
    await advanceTime(services, HOUR_MS);
    await pressNotification(services, "done");

    await pressButton("Save");

    expect(await listMarchOccurrences(services)).toEqual(["03-12T10:00 Roadmap review (completed)"]);
});

test("a double tap on Undo restores a frog once", async () => {
    const services = await createTestServices();
    await saveFrog(services, buildFrog());
    await renderApp("/frogs", services);
    await pressButton("Edit Send the budget draft");
    await pressButton("Delete");
    const undoButton = screen.getByRole("button", { name: "Undo" });

    await act(async () => {
        fireEvent.press(undoButton);
        fireEvent.press(undoButton);
    });
    await flushUpdates();

    expect(await listFrogs(services, "day", "2027-03-12")).toMatchObject([{ slot: 1 }]);
});

describe("during a focus session", () => {
    let services;

    beforeEach(async () => {
        services = await createTestServices();
        await exportBackup(services);
        await startSession(services, NO_TASK);
        await renderApp("/", services);
        await pressButton("Settings");
    });

    test("erasing removes the session from Home", async () => {
        await pressButton("Erase all data");
        await pressButton("Erase");
        await pressButton("Back");

        expect(screen.queryByRole("button", { name: /^Open the timer/ })).toBeNull();
    });

    test("restoring an earlier backup cancels the session's notifications", async () => {
        services.filePicker.setNextFile("backup.json", services.sharing.sharedFiles[0].content);
        await pressButton("Restore from a backup");

        await pressButton("Replace my data");

        expect([services.notifier.getPendingNotifications(), services.notifier.countdown]).toEqual([[], null]);
    });

    test("a language change translates the countdown notification", async () => {
        await selectPickerOption("Language", "简体中文");

        expect(services.notifier.countdown.title).toBe("专注");
    });

    test("a zone change updates the end time in the countdown notification", async () => {
        changeTimeZone(services, "Asia/Shanghai");
        await advanceTime(services, 0);

        expect(services.notifier.countdown.body).toBe("Focusing until 17:25");
    });
});

test("Home shows the frogs of the new local day after a zone change", async () => {
    const services = await createTestServices({ now: "2027-03-12T20:00" });
    await saveFrog(services, buildFrog({ periodKey: "2027-03-13" }));
    await renderApp("/", services);

    changeTimeZone(services, "Asia/Shanghai");
    await advanceTime(services, 0);

    expect(screen.getByText("Send the budget draft")).toBeOnTheScreen();
});
