import { act, screen } from "@testing-library/react-native";
import { router } from "expo-router";

import { listTimelineEntries } from "@/api/achievements";
import { createServicesWithRecords } from "@/test/records";
import { flushUpdates, renderApp } from "@/test/renderApp";
import { fillFields, pressButton, pressControl, selectDateTime } from "@/test/userActions";

async function renderWithAchievements(url = "/achievements") {
    const services = await createServicesWithRecords({
        achievements: [
            { id: "audit", title: "Closed the audit", date: "2026-12-18", tags: ["projectCompletion"] },
            { title: "Ran the workshop", date: "2027-03-08", tags: ["teamwork"] },
            { title: "Fixed the import", date: "2027-03-10" },
        ],
    });
    return renderApp(url, services);
}

describe("timeline", () => {
    test("an empty timeline offers to add an achievement", async () => {
        await renderApp("/achievements");

        expect(screen.getByText("No achievements yet")).toBeOnTheScreen();
        expect(screen.getByRole("button", { name: "Add an achievement" })).toBeOnTheScreen();
    });

    test("each month has one heading, newest first", async () => {
        await renderWithAchievements();

        const headings = screen.getAllByRole("heading", { name: /\d{4}$/ });

        expect(headings).toHaveLength(2);
        expect(headings[0]).toHaveTextContent("March 2027");
        expect(headings[1]).toHaveTextContent("December 2026");
    });

    test("the header counts down to the next milestone", async () => {
        await renderWithAchievements();

        expect(screen.getByText("achievements · 2 more to reach 5")).toBeOnTheScreen();
    });

    test("a tag hides the achievements without it", async () => {
        await renderWithAchievements();

        await pressControl("radio", "Teamwork");

        expect(screen.getByText(/ the (audit|workshop|import)$/)).toHaveTextContent("Ran the workshop");
    });

    test("a filter never hides the achievement that was just saved", async () => {
        await renderWithAchievements();
        await pressControl("radio", "Teamwork");
        await pressButton(/Ran the workshop/);

        await pressControl("checkbox", "Teamwork");
        await pressButton("Save");

        expect(screen.getByText("Ran the workshop")).toBeOnTheScreen();
    });
});

describe("form", () => {
    test("saving stores the title, date, tags and detail", async () => {
        const services = await renderApp("/achievements");
        await pressButton("Add an achievement");
        await fillFields({ Title: "Gave a talk", "Details (optional)": "80 listeners" });
        await selectDateTime(/^Date, /, "2027-02-24T00:00");
        await pressControl("checkbox", "Innovation");

        await pressButton("Save");

        expect(await listTimelineEntries(services, null, { offset: 0, limit: 10 })).toMatchObject([
            { achievement: { title: "Gave a talk", date: "2027-02-24", tags: ["innovation"], detail: "80 listeners" } },
        ]);
    });

    test("an empty title shows an error", async () => {
        await renderApp("/achievements");
        await pressButton("Add an achievement");

        await pressButton("Save");

        expect(screen.getByRole("alert", { name: "Fill this in" })).toBeOnTheScreen();
    });

    test("undo restores a deleted achievement", async () => {
        await renderWithAchievements("/achievements?achievementId=audit");
        await pressButton("Delete");

        await pressButton("Undo");

        expect(screen.getByText("Closed the audit")).toBeOnTheScreen();
    });
});

describe("links", () => {
    test("the same link opens the achievement again, with its latest values", async () => {
        await renderWithAchievements("/achievements?achievementId=audit");
        await fillFields({ Title: "Passed the audit" });
        await pressButton("Save");

        act(() => router.navigate("/achievements?achievementId=audit"));
        await flushUpdates();

        expect(screen.getByLabelText("Title")).toHaveDisplayValue("Passed the audit");
    });

    test("a link to a deleted achievement says so", async () => {
        await renderApp("/achievements?achievementId=missing");

        expect(screen.getByText("The link is out of date, or the item was deleted.")).toBeOnTheScreen();
    });
});

describe("review export", () => {
    async function openReview() {
        const services = await renderWithAchievements();
        await pressButton("Export for my review");
        return services;
    }

    test("Share sends this year's review", async () => {
        const { sharing } = await openReview();

        await pressButton("Share");

        expect(sharing.sharedTexts).toEqual([expect.stringContaining("Jan 1, 2027 – Mar 12, 2027\nAchievements: 2")]);
    });

    test("Copy uses the chosen range", async () => {
        const { sharing } = await openReview();
        await pressControl("radio", "Last year");

        await pressButton("Copy");

        expect(sharing.clipboardText).toMatch(/\n\nProject completion\n- Closed the audit \(Dec 18, 2026\)$/);
    });

    test("a last day before the first shows an error", async () => {
        await openReview();

        await selectDateTime(/^To, /, "2026-06-01T00:00");

        expect(screen.getByRole("alert", { name: "The last day can’t be before the first" })).toBeOnTheScreen();
    });

    test("a range without records cannot be shared", async () => {
        await openReview();

        await selectDateTime(/^From, /, "2027-03-11T00:00");

        expect(screen.getByRole("button", { name: "Share" })).toBeDisabled();
    });
});
