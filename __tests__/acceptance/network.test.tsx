import { act, screen } from "@testing-library/react-native";
import { router } from "expo-router";
import { readdirSync } from "node:fs";

import { createFrankfurterRateSource } from "@/api/adapters/frankfurterRateSource";
import { saveMessage } from "@/api/delayedMessages";
import { saveChecklist } from "@/api/handover/checklists";
import { saveTemplate } from "@/api/handover/templates";
import { buildMessage } from "@/test/builders/delayedMessages";
import { buildChecklist, buildTemplate } from "@/test/builders/handover";
import { createFilledServices } from "@/test/filledDatabase";
import { flushUpdates, renderApp } from "@/test/renderApp";

/** The id of a sample job. The other routes with an id get a record with the same one. */
const RECORD_ID = "berlin";

function listRouteUrls() {
    return readdirSync("app", { recursive: true })
        .filter((path) => /^[a-z].*\.tsx$/.test(path))
        .map((path) => path.replace(/(\/?index)?\.tsx$/, "").replace("[id]", RECORD_ID))
        .map((path) => `/${path}?firstId=berlin&secondId=shanghai&templateId=${RECORD_ID}`);
}

test("a tour of every screen makes no request other than the exchange rate", async () => {
    const requestedUrls = [];
    const recordRequest = (url) => void requestedUrls.push(url);
    globalThis.fetch = async (url) => {
        recordRequest(url);
        return { ok: true, json: async () => ({ base: "EUR", quote: "CNY", rate: 8 }) };
    };
    globalThis.XMLHttpRequest = jest.fn(() => recordRequest("XMLHttpRequest"));
    globalThis.WebSocket = jest.fn(recordRequest);
    const services = await createFilledServices();
    await saveMessage(services, buildMessage({ id: RECORD_ID }));
    await saveChecklist(services, buildChecklist({ id: RECORD_ID }));
    await saveTemplate(services, buildTemplate({ id: RECORD_ID }));
    await renderApp("/", { ...services, rateSource: createFrankfurterRateSource(services.clock) });

    const failedUrls = [];
    for (const url of listRouteUrls()) {
        await act(async () => router.replace(url));
        await flushUpdates(1000);
        if (screen.queryByText(/There’s nothing here|Something went wrong/)) failedUrls.push(url);
    }

    expect(failedUrls).toEqual([]);
    expect(requestedUrls).toEqual(["https://api.frankfurter.dev/v2/rate/EUR/CNY"]);
});
