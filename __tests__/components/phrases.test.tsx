import { screen } from "@testing-library/react-native";

import { listOwnPhrases, savePhrase } from "@/api/phraseTemplates";
import { buildPhrase } from "@/test/builders/phraseTemplates";
import { renderApp } from "@/test/renderApp";
import { createTestServices } from "@/test/services";
import { fillFields, pressButton, pressControl, selectPickerOption } from "@/test/userActions";

function listStoredPhrases(services) {
    return listOwnPhrases(services, { category: null, searchText: "" }, { offset: 0, limit: 10 });
}

async function renderOpenPhrase() {
    const services = await createTestServices();
    await savePhrase(services, buildPhrase({ title: "Chase an invoice", text: "Hi [name], by [date]?" }));
    await renderApp("/phrases", services);
    await pressButton(/^Chase an invoice/);
    return services;
}

describe("finding a phrase", () => {
    test("the user's own phrases start empty, with an add button", async () => {
        await renderApp("/phrases");

        expect(screen.getByText(/None of your own yet/)).toBeOnTheScreen();
        expect(screen.getByRole("button", { name: "Add a phrase" })).toBeOnTheScreen();
    });

    test("a category lists only its phrases", async () => {
        await renderApp("/phrases");

        await pressControl("radio", "Apologies");

        expect(screen.getByText("Own a mistake")).toBeOnTheScreen();
        expect(screen.queryByText("Ask for help")).toBeNull();
    });

    test("a search covers every category, whichever was selected", async () => {
        await renderApp("/phrases");
        await pressControl("radio", "Apologies");

        await fillFields({ Search: "salary" });

        expect(screen.getByText("Make a counter-offer")).toBeOnTheScreen();
    });

    test("a search without matches says so", async () => {
        await renderApp("/phrases");

        await fillFields({ Search: "xylophone" });

        expect(screen.getByText("No matching phrases")).toBeOnTheScreen();
    });

    test("a link opens a built-in phrase in the app's language", async () => {
        await renderApp("/phrases?phraseId=request-counter-offer", await createTestServices({ locale: "zh-CN" }));

        expect(await screen.findByLabelText("期望月薪")).toBeOnTheScreen();
    });
});

describe("using a phrase", () => {
    test("copying puts the filled text on the clipboard", async () => {
        const services = await renderOpenPhrase();
        await fillFields({ Name: "team", Date: "Friday" });

        await pressButton("Copy");

        expect(services.sharing.clipboardText).toBe("Hi team, by Friday?");
    });

    test("the composer opens with the filled text", async () => {
        await renderOpenPhrase();
        await fillFields({ Name: "team" });

        await pressButton("Open in composer");

        expect(screen.getByLabelText("Message")).toHaveDisplayValue("Hi team, by [date]?");
    });
});

describe("the user's own phrases", () => {
    test("a new phrase is saved in the chosen category", async () => {
        const services = await renderApp("/phrases");
        await pressButton("Add a phrase");
        await fillFields({ Phrase: "Thanks, [name]." });
        await selectPickerOption("Category", "Gratitude");

        await pressButton("Save");

        expect(await listStoredPhrases(services)).toMatchObject([{ category: "gratitude", text: "Thanks, [name]." }]);
    });

    test("a new phrase is shown even if the search would hide it", async () => {
        await renderApp("/phrases");
        await fillFields({ Search: "xylophone" });
        await pressButton("Add a phrase");
        await fillFields({ Phrase: "On my way." });

        await pressButton("Save");

        expect(screen.getByText("On my way.")).toBeOnTheScreen();
    });

    test("editing replaces the phrase", async () => {
        const services = await renderOpenPhrase();
        await pressButton("Edit");
        await fillFields({ Phrase: "Any news?" });

        await pressButton("Save");

        expect(await listStoredPhrases(services)).toMatchObject([{ title: "Chase an invoice", text: "Any news?" }]);
    });

    test("undo restores a deleted phrase", async () => {
        await renderOpenPhrase();
        await pressButton("Edit");
        await pressButton("Delete");
        expect(screen.queryByText("Chase an invoice")).toBeNull();

        await pressButton("Undo");

        expect(screen.getByText("Chase an invoice")).toBeOnTheScreen();
    });
});

describe("a built-in phrase", () => {
    test("cannot be deleted", async () => {
        await renderApp("/phrases?phraseId=request-help");

        await pressButton("Edit a copy");

        expect(screen.queryByRole("button", { name: "Delete" })).toBeNull();
    });

    test("stays beside its edited copy", async () => {
        await renderApp("/phrases?phraseId=request-help");
        await pressButton("Edit a copy");
        await fillFields({ "Title (optional)": "My version" });

        await pressButton("Save");

        expect(screen.getByText("My version")).toBeOnTheScreen();
        expect(screen.getByText("Ask for help")).toBeOnTheScreen();
    });
});
