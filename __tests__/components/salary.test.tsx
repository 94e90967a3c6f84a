import { fireEvent, screen } from "@testing-library/react-native";

import { listSalaryPresets, saveSalaryPreset } from "@/api/salaryPresets";
import { flushUpdates, renderApp } from "@/test/renderApp";
import { createTestServices } from "@/test/services";
import { fillFields, pressButton, pressControl } from "@/test/userActions";

async function renderWithAppliedPreset() {
    const services = await createTestServices();
    await saveSalaryPreset(services, { id: "preset", name: "Current job", taxPct: 10, socialPct: 8, housingPct: 7 });
    await renderApp("/salary", services);
    await pressControl("radio", "Current job");
    return services;
}

async function renderWithNamedDraft() {
    const services = await renderApp("/salary");
    await fillFields({ "Income tax": "12.5" });
    await pressButton("Save rates as a preset");
    await fillFields({ Name: "Berlin" });
    return services;
}

describe("summary", () => {
    test("the amounts are zero before a gross pay is entered", async () => {
        await renderApp("/salary");

        expect(screen.getByLabelText("Income tax, $0")).toBeOnTheScreen();
    });

    test("the amounts are dashes while the gross pay is malformed", async () => {
        await renderApp("/salary");

        await fillFields({ "Gross monthly pay": "12abc" });

        expect(screen.getByLabelText("Income tax, –")).toBeOnTheScreen();
    });
});

describe("number fields", () => {
    test("a field keeps the typed text while it has focus", async () => {
        await renderApp("/salary");

        fireEvent.changeText(screen.getByLabelText("Gross monthly pay"), "10000.");
        await flushUpdates();

        expect(screen.getByLabelText("Gross monthly pay")).toHaveDisplayValue("10000.");
    });

    test("a field shows the value in the device's format after blur", async () => {
        await renderApp("/salary", await createTestServices({ locale: "de-DE" }));

        await fillFields({ "Gross monthly pay": "6500,5" });

        expect(screen.getByLabelText("Gross monthly pay")).toHaveDisplayValue("6.500,5");
    });

    test("malformed text stays in its field", async () => {
        await renderApp("/salary");

        await fillFields({ "Gross monthly pay": "12abc" });

        expect(screen.getByLabelText("Gross monthly pay")).toHaveDisplayValue("12abc");
    });

    test.each([
        ["Gross monthly pay", "12abc", "Enter a number, like 1,234.5"],
        ["Gross monthly pay", "0", "Must be more than 0"],
        ["Income tax", "", "Enter a number"],
        ["Income tax", "-1", "Must be at least 0"],
        ["Income tax", "101", "Must be at most 100"],
    ])("%s shows an error for %j", async (label, text, expectedError) => {
        await renderApp("/salary");

        await fillFields({ [label]: text });

        expect(screen.getByRole("alert", { name: expectedError })).toBeOnTheScreen();
    });
});

describe("presets", () => {
    test("saving stores the rates under the typed name", async () => {
        const services = await renderWithNamedDraft();

        await pressButton("Save");

        expect(await listSalaryPresets(services)).toMatchObject([{ name: "Berlin", taxPct: 12.5 }]);
    });

    test("a failed save shows an error and keeps the typed name", async () => {
        const services = await renderWithNamedDraft();
        services.connection.failingStatements = /^insert/;

        await pressButton("Save");

        expect(screen.getByText(/Couldn’t save that/)).toBeOnTheScreen();
        expect(screen.getByLabelText("Name")).toHaveDisplayValue("Berlin");
    });

    test("closing a changed form asks before discarding it", async () => {
        await renderWithNamedDraft();

        await pressButton("Close");
        await pressButton("Keep editing");

        expect(screen.getByLabelText("Name")).toHaveDisplayValue("Berlin");
    });

    test("applying a preset fills the rates", async () => {
        await renderWithAppliedPreset();

        expect(screen.getByLabelText("Social insurance")).toHaveDisplayValue("8");
    });

    test("renaming a preset changes its chip", async () => {
        await renderWithAppliedPreset();

        await pressButton("Edit Current job");
        await fillFields({ Name: "Old job" });
        await pressButton("Save");

        expect(screen.getByRole("radio")).toHaveTextContent("Old job");
    });

    test("deleting the last preset shows the empty state", async () => {
        await renderWithAppliedPreset();

        await pressButton("Edit Current job");
        await pressButton("Delete");

        expect(screen.getByText(/No presets yet/)).toBeOnTheScreen();
    });

    test("undo restores a deleted preset", async () => {
        await renderWithAppliedPreset();
        await pressButton("Edit Current job");
        await pressButton("Delete");

        await pressButton("Undo");

        expect(screen.getByRole("radio", { name: "Current job" })).toBeOnTheScreen();
    });
});
