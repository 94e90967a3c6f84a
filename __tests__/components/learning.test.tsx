import { screen } from "@testing-library/react-native";

import { getBookmark } from "@/api/bookmarks";
import { createServicesWithRecords } from "@/test/records";
import { renderApp } from "@/test/renderApp";
import { fillFields, pressButton, pressControl } from "@/test/userActions";

async function renderWithBookmarks(url = "/learning") {
    const services = await createServicesWithRecords({
        bookmarks: [
            { id: "git", title: "Pro Git", category: "programming", doneAt: "2027-02-01T09:00" },
            { id: "seo", title: "Search basics", category: "marketing", url: "https://example.com/seo" },
        ],
    });
    return renderApp(url, services);
}

async function addBookmark(url = "") {
    await pressButton("Add a bookmark");
    await fillFields({ Title: "Pivot tables", "Link (optional)": url });
    await pressButton("Save");
}

test.each([
    ["Bookmarks", "No bookmarks yet"],
    ["Stats", "No stats yet"],
])("the empty %s tab offers to add a bookmark", async (tab, expectedTitle) => {
    await renderApp("/learning");

    await pressControl("tab", tab);

    expect(screen.getByText(expectedTitle)).toBeOnTheScreen();
    expect(screen.getByRole("button", { name: "Add a bookmark" })).toBeOnTheScreen();
});

describe("ticking", () => {
    test("the checkbox changes while the database is still busy", async () => {
        const services = await renderWithBookmarks();
        void services.database.read(() => new Promise(() => undefined));

        await pressControl("checkbox", "Search basics");

        expect(screen.getByRole("checkbox", { name: "Search basics" })).toBeChecked();
    });

    test("the checkbox changes back if the write fails", async () => {
        const services = await renderWithBookmarks();
        services.connection.failingStatements = /^update/;

        await pressControl("checkbox", "Search basics");

        expect(screen.getByRole("checkbox", { name: "Search basics" })).not.toBeChecked();
    });
});

describe("links", () => {
    test("a link typed without a scheme opens as https", async () => {
        const services = await renderApp("/learning");
        await addBookmark("example.com/page");

        await pressButton("Open the link of Pivot tables");

        expect(services.device.openedUrls).toEqual(["https://example.com/page"]);
    });

    test("a javascript link shows an error on its field", async () => {
        await renderApp("/learning");

        await addBookmark("javascript:alert(1)");

        expect(screen.getByRole("alert", { name: /^Enter an http or https link/ })).toBeOnTheScreen();
    });

    test("a link that fails to open shows an error", async () => {
        const services = await renderWithBookmarks();
        services.device.openUrl = () => Promise.reject(new Error("No browser is installed"));

        await pressButton("Open the link of Search basics");

        expect(screen.getByText(/^Couldn’t open that link/)).toBeOnTheScreen();
    });
});

describe("filters", () => {
    test.each([
        ["Marketing", "Search basics"],
        ["Open", "Search basics"],
        ["Done", "Pro Git"],
    ])("%s lists only %s", async (chipLabel, expectedTitle) => {
        await renderWithBookmarks();

        await pressControl("radio", chipLabel);

        expect(screen.getByRole("checkbox")).toHaveAccessibleName(expectedTitle);
    });

    test("a new bookmark takes the filtered category", async () => {
        await renderWithBookmarks();
        await pressControl("radio", "Design tools");

        await addBookmark("example.com");

        expect(screen.getByText("Design tools · example.com")).toBeOnTheScreen();
    });

    test("a filter never hides the bookmark that was just saved", async () => {
        await renderWithBookmarks();
        await pressControl("radio", "Done");

        await addBookmark();

        expect(screen.getByRole("checkbox", { name: "Pivot tables" })).toBeOnTheScreen();
    });
});

describe("editing", () => {
    test.each([
        ["on sets doneAt", "seo", 1, "2027-03-12T09:00:00.000Z"],
        ["off clears doneAt", "git", 1, null],
        ["off and on again keeps doneAt", "git", 2, "2027-02-01T09:00:00.000Z"],
    ])("switching Done %s", async (_title, id, pressCount, expectedDoneAt) => {
        const services = await renderWithBookmarks(`/learning?bookmarkId=${id}`);

        for (let index = 0; index < pressCount; index++) await pressControl("switch", "Done");
        await pressButton("Save");

        expect(await getBookmark(services, id)).toMatchObject({ doneAt: expectedDoneAt });
    });

    test("undo restores a deleted bookmark", async () => {
        await renderWithBookmarks();
        await pressButton("Pro Git");
        await pressButton("Delete");

        await pressButton("Undo");

        expect(screen.getByRole("checkbox", { name: "Pro Git" })).toBeChecked();
    });
});

test("a category without bookmarks shows a dash and the reason", async () => {
    await renderWithBookmarks();

    await pressControl("tab", "Stats");

    expect(screen.getByLabelText("Excel tips, no bookmarks, –")).toBeOnTheScreen();
});

test("the Stats tab shows the overall completion rate", async () => {
    await renderWithBookmarks();

    await pressControl("tab", "Stats");

    expect(screen.getByText("50%")).toBeOnTheScreen();
});
