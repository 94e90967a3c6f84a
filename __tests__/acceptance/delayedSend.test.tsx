import { screen } from "@testing-library/react-native";
import { Platform } from "react-native";

import { getMessage, saveMessage } from "@/api/delayedMessages";
import { MINUTE_MS, SECOND_MS } from "@/constants/time";
import { buildMessage } from "@/test/builders/delayedMessages";
import { advanceTime, renderApp, returnToForeground } from "@/test/renderApp";
import { createTestServices } from "@/test/services";
import { fillFields, pressButton, pressNotification } from "@/test/userActions";

const IS_ANDROID = Platform.OS === "android";
const COOL_DOWN_MS = 10 * MINUTE_MS;
const BODY = "Can we talk?";

async function createServicesWithMessage(iosShareResult = "shared") {
    const services = await createTestServices();
    services.sharing.shareResult = IS_ANDROID ? "unknown" : iosShareResult;
    await saveMessage(services, buildMessage({ id: "message", body: BODY }));
    return services;
}

async function createServicesWithReadyMessage(iosShareResult?) {
    const services = await createServicesWithMessage(iosShareResult);
    await services.clock.advanceTime(COOL_DOWN_MS);
    return services;
}

test("check 10: a message is edited while cooling, and after one minute its reminder opens the share sheet", async () => {
    const services = await renderApp("/delayed-send");
    services.sharing.shareResult = IS_ANDROID ? "unknown" : "shared";
    await pressButton("Write a message");
    await fillFields({ "To (optional)": "Team lead", Message: "This is absurd.", "Cool-down": "1" });
    await pressButton("Start cool-down");
    await advanceTime(services, 30 * SECOND_MS);
    await pressButton(/^To Team lead/);
    await pressButton("Edit");
    await fillFields({ Message: "Could we talk this through?" });
    await pressButton("Save");
    services.device.enterBackground();

    await advanceTime(services, 30 * SECOND_MS);
    await returnToForeground(services);
    expect(services.notifier.deliveredNotifications).toMatchObject([
        { title: "Your message to Team lead has cooled down" },
    ]);
    expect(services.sharing.sharedTexts).toEqual([]);

    await pressNotification(services);
    expect(services.sharing.sharedTexts).toEqual(["Could we talk this through?"]);
});

test("pressing the reminder during an edit keeps the unsaved text and shares nothing", async () => {
    const services = await renderApp("/delayed-send/message/edit", await createServicesWithMessage());
    await fillFields({ Message: "A calmer version" });
    await advanceTime(services, COOL_DOWN_MS);

    await pressNotification(services);

    expect(screen.getByLabelText("Message")).toHaveDisplayValue("A calmer version");
    expect(services.sharing.sharedTexts).toEqual([]);
});

describe("at the due time", () => {
    test.each(["/delayed-send", "/delayed-send/message"])("%s opens the share sheet once", async (url) => {
        const services = await renderApp(url, await createServicesWithMessage("dismissed"));

        await advanceTime(services, COOL_DOWN_MS);
        await advanceTime(services, MINUTE_MS);

        expect(services.sharing.sharedTexts).toEqual([BODY]);
    });

    test("nothing is shared while the message is being edited", async () => {
        const services = await renderApp("/delayed-send/message", await createServicesWithMessage());
        await pressButton("Edit");

        await advanceTime(services, COOL_DOWN_MS);
        await pressButton("Save");

        expect(services.sharing.sharedTexts).toEqual([]);
    });

    test("pressing the reminder of a message that was just sent does not share it again", async () => {
        const services = await renderApp("/delayed-send", await createServicesWithMessage());
        await advanceTime(services, COOL_DOWN_MS);
        if (IS_ANDROID) await pressButton("Yes, I sent it");

        await pressNotification(services);

        expect(services.sharing.sharedTexts).toEqual([BODY]);
    });
});

describe("a message that became due while the app was closed", () => {
    test("waits in the queue as ready", async () => {
        const services = await renderApp("/delayed-send", await createServicesWithReadyMessage());

        expect(screen.getByRole("heading", { name: "Ready" })).toBeOnTheScreen();
        expect(services.sharing.sharedTexts).toEqual([]);
    });

    test("is shared once the app that its reminder launched is active", async () => {
        const services = await createServicesWithReadyMessage();
        services.notifier.launchEvent = { type: "pressed", target: { kind: "delayedMessage", messageId: "message" } };
        services.device.enterBackground();
        await renderApp("/", services);
        expect(services.sharing.sharedTexts).toEqual([]);

        await returnToForeground(services);

        expect(services.sharing.sharedTexts).toEqual([BODY]);
    });
});

describe("the result of the share sheet", () => {
    test("a completed share marks the message as sent", async () => {
        await renderApp("/delayed-send", await createServicesWithReadyMessage("shared"));

        await pressButton("Share: To Team lead");
        if (IS_ANDROID) await pressButton("Yes, I sent it");

        expect(screen.getByText("Sent · Today, 09:10")).toBeOnTheScreen();
    });

    test("a dismissed share leaves the message ready", async () => {
        await renderApp("/delayed-send", await createServicesWithReadyMessage("dismissed"));

        await pressButton("Share: To Team lead");
        if (IS_ANDROID) await pressButton("Not yet");

        expect(screen.getByRole("heading", { name: "Ready" })).toBeOnTheScreen();
    });

    test("an unknown result, as on Android, asks before anything is marked as sent", async () => {
        const services = await renderApp("/delayed-send/message", await createServicesWithReadyMessage("unknown"));

        await pressButton("Share");

        expect(screen.getByRole("heading", { name: "Did you send it?" })).toBeOnTheScreen();
        expect(await getMessage(services, "message")).toMatchObject({ state: "queued" });
    });

    test("a result that never arrives does not block the screen", async () => {
        const services = await renderApp("/delayed-send/message", await createServicesWithReadyMessage());
        services.sharing.shareText = () => new Promise(() => {});
        await pressButton("Share");

        await pressButton("Mark as sent");

        expect(await getMessage(services, "message")).toMatchObject({ state: "sent" });
    });
});
