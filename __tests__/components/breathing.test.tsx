import { act, screen } from "@testing-library/react-native";
import { router } from "expo-router";
import { AccessibilityInfo } from "react-native";

import { saveBreathingLog } from "@/api/breathingLogs";
import { breathingLogs } from "@/api/database/schema/breathingLogs";
import { advanceTime, flushUpdates, renderApp, returnToForeground } from "@/test/renderApp";
import { createTestServices } from "@/test/services";
import { pressButton, selectPickerOption } from "@/test/userActions";

function listLogs({ database }) {
    return database.read((db) => db.select().from(breathingLogs));
}

async function startMinute() {
    const services = await renderApp("/breathing");
    await pressButton("Start");
    return services;
}

async function renderWithLog(pattern) {
    const services = await createTestServices({ now: "2027-03-12T23:59" });
    await saveBreathingLog(services, { id: "log", pattern, at: "2027-03-12T08:00:00.000Z" });
    return renderApp("/breathing", services);
}

test("the guide shows the phase and its countdown", async () => {
    await advanceTime(await startMinute(), 9000);

    expect(screen.getByRole("heading", { name: "Breathe out" })).toBeOnTheScreen();
    expect(screen.getByRole("timer")).toHaveTextContent("3");
});

test("a phase change is announced to screen readers", async () => {
    await advanceTime(await startMinute(), 4000);

    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith("Hold your breath");
});

test("a finished minute is logged once with the selected pattern", async () => {
    const services = await renderApp("/breathing");
    await selectPickerOption("Pattern", "Relaxing 4-7-8");
    await pressButton("Start");

    await advanceTime(services, 60_000);
    await advanceTime(services, 60_000);

    expect(await listLogs(services)).toMatchObject([{ pattern: "fourSevenEight", at: "2027-03-12T09:01:00.000Z" }]);
});

test("the finish state counts today's minutes", async () => {
    const services = await startMinute();
    await advanceTime(services, 60_000);

    await pressButton("One more");
    await advanceTime(services, 60_000);

    expect(screen.getByText("Minute complete")).toBeOnTheScreen();
    expect(screen.getByText("2 minutes today")).toBeOnTheScreen();
});

test("stopping after 59 seconds logs nothing", async () => {
    const services = await startMinute();
    await advanceTime(services, 59_000);

    await pressButton("Stop");
    await advanceTime(services, 1000);

    expect(await listLogs(services)).toEqual([]);
});

test("opening another screen logs nothing", async () => {
    const services = await startMinute();

    act(() => router.push("/salary"));
    await flushUpdates();
    await advanceTime(services, 60_000);

    expect(await listLogs(services)).toEqual([]);
});

test.each([10_000, 120_000])("leaving the app for %i ms logs nothing", async (durationMs) => {
    const services = await startMinute();

    services.device.enterBackground();
    await advanceTime(services, durationMs);
    await returnToForeground(services);
    await advanceTime(services, 60_000);

    expect(screen.getByText("Stopped early")).toBeOnTheScreen();
    expect(await listLogs(services)).toEqual([]);
});

test("a failed write shows an error", async () => {
    const services = await startMinute();
    services.connection.failingStatements = /^insert/;

    await advanceTime(services, 60_000);

    expect(screen.getByText(/^Couldn’t save that/)).toBeOnTheScreen();
});

test("the pattern of the last finished minute is preselected", async () => {
    await renderWithLog("fourSevenEight");

    expect(screen.getByRole("button", { name: "Pattern, Relaxing 4-7-8" })).toBeOnTheScreen();
});

test("today's count resets at midnight", async () => {
    const services = await renderWithLog("box");
    expect(screen.getByText("1 minute today")).toBeOnTheScreen();

    await advanceTime(services, 60_000);

    expect(screen.queryByText("1 minute today")).not.toBeOnTheScreen();
});
