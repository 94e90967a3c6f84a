import { act, screen } from "@testing-library/react-native";
import { router } from "expo-router";

import { saveMessage } from "@/api/delayedMessages";
import { getMessageDraft, saveMessageDraft } from "@/api/messageDraft";
import { updateSettings } from "@/api/updateSettings";
import { SECOND_MS } from "@/constants/time";
import { buildMessage } from "@/test/builders/delayedMessages";
import { advanceTime, closeApp, renderApp } from "@/test/renderApp";
import { createTestServices } from "@/test/services";
import { fillFields, pressButton, pressControl } from "@/test/userActions";

const SENT_FIELDS = { state: "sent", closedAt: "2027-03-11T16:00:00.000Z" } as const;

async function renderTypedComposer() {
    const services = await renderApp("/delayed-send");
    await pressButton("Write a message");
    await fillFields({ Message: "Half a thought" });
    return services;
}

async function renderMessageScreen(fields = {}) {
    const services = await createTestServices();
    await saveMessage(services, buildMessage(fields));
    await renderApp("/delayed-send", services);
    await pressButton(/^To Team lead/);
    return services;
}

describe("the composer", () => {
    test("the cool-down starts at the default from Settings", async () => {
        const services = await createTestServices();
        await updateSettings(services, { defaultCoolMin: 45 });

        await renderApp("/delayed-send/compose", services);

        expect(screen.getByLabelText("Cool-down")).toHaveDisplayValue("45");
    });

    test("a quick choice sets the cool-down", async () => {
        await renderTypedComposer();

        await pressControl("radio", "1 h");
        await pressButton("Start cool-down");

        expect(screen.getByText("1:00:00 left")).toBeOnTheScreen();
    });

    test.each([
        [{ "Cool-down": "1441" }, "Must be at most 1,440"],
        [{ "Cool-down": "0" }, "Must be at least 1"],
        [{ Message: "  " }, "Fill this in"],
    ])("%j is refused", async (textsByLabel, expectedError) => {
        await renderTypedComposer();
        await fillFields(textsByLabel);

        await pressButton("Start cool-down");

        expect(screen.getByRole("alert", { name: expectedError })).toBeOnTheScreen();
    });

    test("an unfilled blank is pointed out", async () => {
        await renderApp("/delayed-send/compose?body=Hi%20%5Bname%5D");

        expect(screen.getByText("Still to fill in: [name]")).toBeOnTheScreen();
    });

    test("a failed save shows an error and keeps the text", async () => {
        const services = await renderTypedComposer();
        services.connection.failingStatements = /^insert/;

        await pressButton("Start cool-down");

        expect(screen.getByText(/Couldn’t save that/)).toBeOnTheScreen();
        expect(screen.getByLabelText("Message")).toHaveDisplayValue("Half a thought");
    });

    test("a message is queued with a banner when notifications are denied", async () => {
        const services = await renderTypedComposer();
        services.notifier.permissionStatus = "denied";

        await pressButton("Start cool-down");

        expect(screen.getByText(/Notifications are off/)).toBeOnTheScreen();
        expect(screen.getByText("10:00 left")).toBeOnTheScreen();
    });
});

describe("the draft", () => {
    test("it survives leaving the screen", async () => {
        await renderTypedComposer();

        await pressButton("Back");
        await pressButton("Continue your draft");

        expect(screen.getByLabelText("Message")).toHaveDisplayValue("Half a thought");
    });

    test("it survives a restart", async () => {
        const services = await renderTypedComposer();

        closeApp();
        await renderApp("/delayed-send/compose", services);

        expect(screen.getByLabelText("Message")).toHaveDisplayValue("Half a thought");
    });

    test("the composer is empty again after its message was queued", async () => {
        await renderTypedComposer();
        await pressButton("Start cool-down");

        await pressButton("Write a message");

        expect(screen.getByLabelText("Message")).toHaveDisplayValue("");
    });

    test("undo restores a discarded draft", async () => {
        await renderTypedComposer();
        await pressButton("Discard draft");
        expect(screen.getByRole("button", { name: "Write a message" })).toBeOnTheScreen();

        await pressButton("Undo");

        expect(screen.getByRole("button", { name: "Continue your draft" })).toBeOnTheScreen();
    });

    test.each([
        ["Keep both", "Old\n\nNew"],
        ["Replace draft", "New"],
        ["Back", "Old"],
    ])("when new text arrives, %s leaves %j", async (buttonName, expectedBody) => {
        const services = await createTestServices();
        await saveMessageDraft(services, { recipientLabel: "", body: "Old", coolMin: null });
        await renderApp("/delayed-send/compose?body=New", services);

        await pressButton(buttonName);

        expect((await getMessageDraft(services)).body).toBe(expectedBody);
    });

    test("a covered composer does not bring back text that another composer has queued", async () => {
        await renderTypedComposer();
        act(() => router.navigate("/delayed-send"));
        await pressButton("Continue your draft");
        await pressButton("Start cool-down");

        await pressButton("Back");

        expect(screen.getByLabelText("Message")).toHaveDisplayValue("");
    });
});

describe("a queued message", () => {
    test("its countdown follows the clock", async () => {
        const services = await renderMessageScreen();

        await advanceTime(services, 75 * SECOND_MS);

        expect(screen.getByRole("timer")).toHaveTextContent("08:45");
    });

    test("waiting longer adds to its countdown", async () => {
        await renderMessageScreen();

        await pressButton("Wait longer");
        await pressButton("30 min more");

        expect(screen.getByRole("timer")).toHaveTextContent("40:00");
    });

    test("a 24-hour cool-down cannot be extended", async () => {
        await renderMessageScreen({ coolMin: 1440 });

        await pressButton("Wait longer");

        expect(screen.getByText(/at most 24 hours/)).toBeOnTheScreen();
    });

    test("cancelling moves it to the history", async () => {
        await renderMessageScreen();

        await pressButton("Cancel message");

        expect(screen.getByText("Cancelled · Today, 09:00")).toBeOnTheScreen();
    });
});

describe("the history", () => {
    test("a reused message reaches the composer unchanged", async () => {
        const body = "A+B & (C)?\nhttps://example.com/Q1%20plan#top";
        await renderMessageScreen({ ...SENT_FIELDS, body });

        await pressButton("Use as a new message");

        expect(screen.getByLabelText("Message")).toHaveProp("value", body);
    });

    test("deleting the last message shows the empty state", async () => {
        await renderMessageScreen(SENT_FIELDS);

        await pressButton("Delete");

        expect(screen.getByText("No messages cooling down")).toBeOnTheScreen();
    });

    test("a link to a deleted message shows the not-found screen", async () => {
        await renderApp("/delayed-send/missing");

        expect(screen.getByText("There’s nothing here")).toBeOnTheScreen();
    });
});
