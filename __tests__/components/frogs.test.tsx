import { screen } from "@testing-library/react-native";

import { achievements } from "@/api/database/schema/achievements";
import { saveEvent } from "@/api/events/save";
import { saveFrog } from "@/api/frogs";
import { DAY_MS } from "@/constants/time";
import { buildEvent } from "@/test/builders/events";
import { buildFrog } from "@/test/builders/frogs";
import { advanceTime, renderApp } from "@/test/renderApp";
import { createTestServices } from "@/test/services";
import { pressButton, pressControl } from "@/test/userActions";

async function renderWithFrog(fields = {}) {
    const services = await createTestServices();
    await saveEvent(services, buildEvent({ id: "event" }));
    await saveFrog(services, buildFrog({ text: "Budget", ...fields }));
    return renderApp("/frogs", services);
}

test("a fresh install explains frogs and offers three slots", async () => {
    await renderApp("/frogs");

    expect(screen.getByText(/Choose up to three for today/)).toBeOnTheScreen();
    expect(screen.getAllByRole("button", { name: /^Add a frog/ })).toHaveLength(3);
});

test("ticking the last frog shows that all are done", async () => {
    await renderWithFrog();

    await pressControl("checkbox", "Budget");

    expect(screen.getByText("All done")).toBeOnTheScreen();
});

test("Week shows the frogs of the current week", async () => {
    await renderWithFrog({ period: "week", periodKey: "2027-W10" });

    await pressControl("tab", "Week");

    expect(screen.getByRole("checkbox", { name: "Budget" })).toBeOnTheScreen();
});

test.each([
    ["button", "Previous day"],
    ["radio", "Yesterday, 1 of 1"],
])("the %s %p shows the frogs of the day before", async (role, name) => {
    await renderWithFrog({ periodKey: "2027-03-11", done: true });

    await pressControl(role, name);

    expect(screen.getByRole("checkbox", { name: "Budget" })).toBeChecked();
});

test("after midnight an unfinished frog is offered, not carried over", async () => {
    const services = await renderWithFrog();

    await advanceTime(services, DAY_MS);

    expect(screen.getByRole("button", { name: "Carry over Budget" })).toBeOnTheScreen();
    expect(screen.queryByRole("checkbox")).toBeNull();
});

test("one tap moves an offered frog into a slot", async () => {
    await renderWithFrog({ periodKey: "2027-03-11" });

    await pressButton("Carry over Budget");

    expect(screen.getByRole("checkbox", { name: "Budget" })).toBeOnTheScreen();
    expect(screen.queryByText("Unfinished yesterday")).toBeNull();
});

test.each([
    ["Add a frog, slot 2", "Roadmap review"],
    ["Edit Budget", "Budget"],
])("linking an event after %s gives a linked frog named %s", async (buttonName, expected) => {
    await renderWithFrog();
    await pressButton(buttonName);

    await pressButton("Linked event, None");
    await pressButton(/^Roadmap review, Meeting, Today/);
    await pressButton("Save");

    expect(screen.getByRole("button", { name: `Edit ${expected}` })).toHaveTextContent(/Today · 10:00/);
});

test("a link can be removed", async () => {
    await renderWithFrog({ eventId: "event" });
    await pressButton("Edit Budget");

    await pressButton("Linked event, Roadmap review");
    await pressButton("Remove link");
    await pressButton("Save");

    expect(screen.getByRole("button", { name: "Edit Budget" })).toHaveTextContent("Budget");
});

test("Undo restores a deleted frog", async () => {
    await renderWithFrog();
    await pressButton("Edit Budget");
    await pressButton("Delete");

    await pressButton("Undo");

    expect(screen.getByRole("checkbox", { name: "Budget" })).toBeOnTheScreen();
});

test("the play button starts a session on the frog", async () => {
    const { notifier } = await renderWithFrog();

    await pressButton("Focus on Budget");

    expect(await screen.findByRole("button", { name: "Pause" })).toBeOnTheScreen();
    expect(notifier.countdown).toMatchObject({ title: "Budget" });
});

test("a finished frog is saved as an achievement with one tap", async () => {
    const { database } = await renderWithFrog({ done: true });

    await pressButton(/achievement/);

    expect(await database.read((db) => db.select().from(achievements))).toMatchObject([
        { title: "Budget", date: "2027-03-12" },
    ]);
});
