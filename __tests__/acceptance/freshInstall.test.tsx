import { screen } from "@testing-library/react-native";

import { dumpDatabase } from "@/test/filledDatabase";
import { renderApp } from "@/test/renderApp";
import { pressButton } from "@/test/userActions";

test.each([
    ["Work value", "No jobs rated yet", "Add a job"],
    ["Salary", /^No presets yet/, "Save rates as a preset"],
    ["Meeting cost", /^Save a meeting to keep/, "Save to log"],
    ["Calendar", "Nothing planned", "Add an event"],
    ["Pomodoro", /^No sessions yet/, "Start focus"],
    ["Frogs", "No frogs yet", "Add a frog"],
    ["Micro break", /none done yet today/, /Neck rotation/],
    ["Breathing", "Pattern", "Start"],
    ["Statistics", /^Finished focus sessions add up here/, /focus|Pomodoro/],
    ["Phrases", /^None of your own yet/, "Add a phrase"],
    ["Delayed send", "No messages cooling down", "Write a message"],
    ["Handover", "No checklists yet", "Start a checklist"],
    ["Achievements", "No achievements yet", "Add an achievement"],
    ["Learning", "No bookmarks yet", "Add a bookmark"],
])("check 1: on a fresh install, %s shows %s and offers %s", async (toolName, emptyText, buttonName) => {
    await renderApp();

    await pressButton(toolName);

    expect(await screen.findByText(emptyText)).toBeOnTheScreen();
    expect(screen.getAllByRole("button", { name: buttonName })[0]).toBeEnabled();
});

test("check 1: a fresh install has no record", async () => {
    const services = await renderApp();

    expect(Object.values(await dumpDatabase(services)).flat()).toEqual([]);
});
