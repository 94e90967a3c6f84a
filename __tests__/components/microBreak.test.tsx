import { screen } from "@testing-library/react-native";

import { HOUR_MS, SECOND_MS } from "@/constants/time";
import { advanceTime, renderApp } from "@/test/renderApp";
import { createTestServices } from "@/test/services";
import { fillFields, pressButton, pressControl, pressNotification, selectDateTime } from "@/test/userActions";

async function renderEnabled(permissionStatus: "granted" | "denied" = "granted") {
    const services = await createTestServices();
    services.notifier.permissionStatus = permissionStatus;
    await renderApp("/micro-break", services);
    await pressControl("switch", "Break reminders");
    return services;
}

async function openFirstReminder() {
    const services = await renderEnabled();
    await advanceTime(services, HOUR_MS);
    await pressNotification(services);
    return services;
}

describe("schedule", () => {
    test("switching on shows the time of the next break", async () => {
        await renderEnabled();

        expect(screen.getByText("10:00")).toBeOnTheScreen();
    });

    test("denied permission shows the banner", async () => {
        await renderEnabled("denied");

        expect(await screen.findByText("Notifications are off, so reminders won’t arrive.")).toBeOnTheScreen();
    });

    test("the next break follows the clock without a delivered notification", async () => {
        const services = await renderEnabled("denied");

        await advanceTime(services, HOUR_MS);

        expect(screen.getByText("11:00")).toBeOnTheScreen();
    });

    test("pausing on Friday moves the next break to Monday", async () => {
        await renderEnabled();

        await pressControl("switch", "Pause until tomorrow");

        expect(screen.getByText("Next break · Mon, Mar 15")).toBeOnTheScreen();
    });

    test("an edited schedule is saved", async () => {
        await renderEnabled();
        await pressButton("Interval, 1 h");

        await fillFields({ Interval: "45" });
        await selectDateTime(/^From, time/, "2027-03-12T22:00");
        await selectDateTime(/^Until, time/, "2027-03-12T02:00");
        await pressControl("checkbox", "Sat");
        await pressButton("Save");

        for (const name of ["Interval, 45 min", "Active hours, 22:00 – 02:00", "Days, Mon – Sat"]) {
            expect(screen.getByRole("button", { name })).toBeOnTheScreen();
        }
    });

    test("moving the start onto the end shows an error", async () => {
        await renderEnabled();
        await pressButton(/^Active hours/);

        await selectDateTime(/^From, time/, "2027-03-12T18:00");

        expect(screen.getByText("The end must differ from the start")).toBeOnTheScreen();
    });
});

describe("exercises", () => {
    test("pressing a reminder opens the steps of its exercise", async () => {
        await openFirstReminder();

        expect(screen.getByText("Sit tall and let your shoulders drop.")).toBeOnTheScreen();
    });

    test.each([
        ["Done", "1 done today"],
        ["Snooze", "none done yet today"],
        ["Skip", "none done yet today"],
    ])("%s closes the exercise and leaves %s", async (buttonName, expected) => {
        await openFirstReminder();

        await pressButton(buttonName);

        expect(screen.getByRole("heading", { name: `Exercises · ${expected}` })).toBeOnTheScreen();
    });

    test("Snooze makes the next break 10 minutes later", async () => {
        await openFirstReminder();

        await pressButton("Snooze");

        expect(screen.getByText("10:10")).toBeOnTheScreen();
    });

    test("the same reminder opens its exercise again after Skip", async () => {
        const services = await openFirstReminder();
        await pressButton("Skip");

        await pressNotification(services);

        expect(screen.getByRole("heading", { name: "Neck rotation" })).toBeOnTheScreen();
    });

    test("an exercise can be done while reminders are off", async () => {
        await renderApp("/micro-break");

        await pressButton("Waist twist, 40 seconds");
        await pressButton("Done");

        expect(screen.getByRole("heading", { name: "Exercises · 1 done today" })).toBeOnTheScreen();
    });

    test("the timer counts down the exercise's duration", async () => {
        const services = await renderApp("/micro-break?exercise=wristMovement");

        await pressButton("Start the timer, 30 seconds");
        await advanceTime(services, 12 * SECOND_MS);

        expect(screen.getByText("00:18")).toBeOnTheScreen();
    });

    test("an unknown exercise in a link opens the screen without a sheet", async () => {
        await renderApp("/micro-break?exercise=cartwheel");

        expect(screen.getByRole("switch", { name: "Break reminders" })).toBeOnTheScreen();
    });
});
