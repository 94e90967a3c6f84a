import { fireEvent, screen } from "@testing-library/react-native";

import { exportBackup } from "@/api/backup/export";
import { countJobEvaluations } from "@/api/jobEvaluations";
import { BERLIN_OFFER, SHANGHAI_OFFER } from "@/test/builders/jobs";
import { createFilledServices } from "@/test/filledDatabase";
import { createServicesWithJobs } from "@/test/jobServices";
import { flushUpdates, renderApp } from "@/test/renderApp";
import { fillFields, pressButton, pressControl } from "@/test/userActions";

async function renderSettings(...jobs) {
    const services = await renderApp("/", await createServicesWithJobs(...jobs));
    await pressButton("Settings");
    return services;
}

async function renderRestorePreview() {
    const oldPhone = await createServicesWithJobs(BERLIN_OFFER, SHANGHAI_OFFER);
    await exportBackup(oldPhone);
    const services = await renderSettings();
    services.filePicker.setNextFile("backup.json", oldPhone.sharing.sharedFiles[0].content);
    await pressButton("Restore from a backup");
    return services;
}

describe("backup", () => {
    test("exporting shares a dated JSON file", async () => {
        const services = await renderSettings();

        await pressButton("Export a backup");

        expect(services.sharing.sharedFiles).toMatchObject([{ name: "worthwhile-backup-2027-03-12.json" }]);
    });

    test("the date of the last export is shown", async () => {
        await renderSettings();

        await pressButton("Export a backup");

        expect(screen.getByText("Last export: Today")).toBeOnTheScreen();
    });

    test("the preview counts the records without restoring them", async () => {
        const services = await renderRestorePreview();

        expect(screen.getByLabelText("Jobs, 2")).toBeOnTheScreen();
        expect(await countJobEvaluations(services)).toBe(0);
    });

    test("Home shows the restored records", async () => {
        await renderRestorePreview();

        await pressButton("Replace my data");
        await pressButton("Back");

        expect(screen.getByText("2 jobs")).toBeOnTheScreen();
    });

    test.each([
        ["BEGIN:VCALENDAR", undefined, /not a Worthwhile backup/],
        ['{"app":"worthwhile","version":1,"tab', undefined, /damaged or incomplete/],
        ['{"app":"worthwhile","version":9}', undefined, /newer version/],
        ["{}", 200_000_000, /limit of 100 MB/],
    ])("the file %s of size %s is refused with %s", async (text, sizeBytes, expectedMessage) => {
        const services = await renderSettings();
        services.filePicker.setNextFile("backup.json", text, sizeBytes);

        await pressButton("Restore from a backup");

        expect(screen.getByRole("alert")).toHaveTextContent(expectedMessage);
    });
});

describe("erase", () => {
    test("cancelling keeps the data", async () => {
        const services = await renderSettings(BERLIN_OFFER);

        await pressButton("Erase all data");
        await pressButton("Cancel");

        expect(await countJobEvaluations(services)).toBe(1);
    });

    test("confirming empties Home", async () => {
        await renderSettings(BERLIN_OFFER);

        await pressButton("Erase all data");
        await pressButton("Erase");
        await pressButton("Back");

        expect(screen.getByText("Rate a job")).toBeOnTheScreen();
    });
});

describe("search", () => {
    test.each([
        ["Jobs", "How it adds up"],
        ["Achievements", "Edit achievement"],
        ["Bookmarks", "Edit bookmark"],
        ["Events", "Edit event"],
    ])("the first result under %s opens %s", async (kindLabel, expectedHeading) => {
        await renderApp("/search", await createFilledServices());
        await fillFields({ Search: "e" });
        await pressControl("radio", kindLabel);

        fireEvent.press(screen.getAllByHintText(kindLabel)[0]);
        await flushUpdates();

        expect(await screen.findByRole("heading", { name: expectedHeading })).toBeOnTheScreen();
    });

    test("text that matches nothing says so", async () => {
        await renderApp("/search");

        await fillFields({ Search: "zzzz" });

        expect(await screen.findByText("No results")).toBeOnTheScreen();
    });

    test("text over the limit is refused", async () => {
        await renderApp("/search");

        await fillFields({ Search: "a".repeat(201) });

        expect(screen.getByRole("alert")).toHaveTextContent("Use at most 200 characters");
    });
});
