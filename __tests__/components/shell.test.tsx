import { Picker } from "@react-native-picker/picker";
import { act, screen } from "@testing-library/react-native";
import { DeviceEventEmitter, Platform } from "react-native";

import { BERLIN_OFFER } from "@/test/builders/jobs";
import { createServicesWithJobs } from "@/test/jobServices";
import { flushUpdates, renderApp } from "@/test/renderApp";
import { createTestServices } from "@/test/services";
import { pressButton } from "@/test/userActions";

test("a database that failed to open can be retried", async () => {
    const services = await createTestServices();
    services.connection.failingStatements = /CREATE TABLE/;
    await renderApp("/salary", services);
    await screen.findByText("Couldn’t open your data");
    services.connection.failingStatements = undefined;

    await pressButton("Retry");

    expect(screen.getByRole("heading", { name: "Salary" })).toBeOnTheScreen();
});

test("a database from a newer version asks for an update", async () => {
    const services = await createTestServices();
    await services.connection.execute("PRAGMA user_version = 999");

    await renderApp("/salary", services);

    expect(screen.getByText(/A newer version of Worthwhile/)).toBeOnTheScreen();
});

test("a failed read can be retried", async () => {
    const services = await createTestServices();
    services.connection.failingStatements = /^select .* from "salary_presets"/;
    await renderApp("/salary", services);
    services.connection.failingStatements = undefined;

    await pressButton("Retry");

    expect(screen.getByText(/No presets yet/)).toBeOnTheScreen();
});

test("a screen that throws shows the error boundary", async () => {
    const consoleError = jest.spyOn(console, "error").mockImplementation();
    const services = await createServicesWithJobs(BERLIN_OFFER);
    await services.connection.execute("UPDATE job_evaluations SET countryCode = 'ZZ'");

    await renderApp("/work-value/berlin", services);

    expect(screen.getByText("Something went wrong")).toBeOnTheScreen();
    consoleError.mockRestore();
});

test.each(["/no-such-tool", "/work-value/deleted", "/work-value/compare"])(
    "%s shows the not-found screen",
    async (url) => {
        await renderApp(url);

        expect(screen.getByText("There’s nothing here")).toBeOnTheScreen();
    },
);

test("an open sheet hides its screen from screen readers", async () => {
    await renderApp("/salary");

    await pressButton("Save rates as a preset");

    expect(screen.getByRole("heading")).toHaveTextContent("New preset");
});

test("pressing a notification closes an open confirmation", async () => {
    const { notifier } = await renderApp("/settings");
    await pressButton("Erase all data");

    await act(() => notifier.emitEvent("pressed", { target: { kind: "pomodoro" } }));
    await flushUpdates();

    expect(screen.queryByRole("button", { name: "Erase" })).toBeNull();
});

if (Platform.OS === "android") {
    test("the hardware back button closes a sheet and stays on its screen", async () => {
        await renderApp("/salary");
        await pressButton("Save rates as a preset");

        await act(async () => DeviceEventEmitter.emit("hardwareBackPress"));
        await flushUpdates();

        expect(screen.getByRole("heading", { name: "Salary" })).toBeOnTheScreen();
    });
}

if (Platform.OS === "ios") {
    test("the picker wheel holds a selection before it is saved", async () => {
        await renderApp("/settings");
        await pressButton(/^Language, /);

        act(() => screen.UNSAFE_getByType(Picker).props.onValueChange("en", 1));

        expect(screen.UNSAFE_getByType(Picker).props.selectedValue).toBe("en");
        await flushUpdates();
    });
}
