import { once } from "node:events";
import { createServer } from "node:http";

import { createFrankfurterRateSource } from "@/api/adapters/frankfurterRateSource";
import { UnsupportedCurrencyError } from "@/api/rateErrors";
import { FakeClock } from "@/test/fakeClock";

const VALID_BODY = '{"date":"2026-03-25","base":"EUR","quote":"USD","rate":1.1568}';

let server;
let rateSource;

function respondWith(status, body) {
    server.on("request", (_request, response) => response.writeHead(status).end(body));
}

beforeEach(async () => {
    server = createServer().listen(0, "127.0.0.1");
    await once(server, "listening");
    rateSource = createFrankfurterRateSource(
        new FakeClock("2027-03-12T09:00Z", "UTC"),
        `http://127.0.0.1:${server.address().port}`,
    );
});

afterEach(() => {
    jest.useRealTimers();
    server.closeAllConnections();
    server.close();
});

test("a valid response gives the rate and the time of the fetch", async () => {
    respondWith(200, VALID_BODY);

    expect(await rateSource.getRate("EUR", "USD")).toEqual({ rate: 1.1568, fetchedAt: "2027-03-12T09:00:00.000Z" });
});

test("the request is a GET whose URL has only the currency pair", async () => {
    respondWith(200, VALID_BODY);

    const [[request]] = await Promise.all([once(server, "request"), rateSource.getRate("EUR", "USD")]);

    expect([request.method, request.url]).toEqual(["GET", "/v2/rate/EUR/USD"]);
});

test.each([404, 422])("status %d means that the currency is unsupported", async (status) => {
    respondWith(status, "{}");

    await expect(rateSource.getRate("EUR", "USD")).rejects.toThrow(UnsupportedCurrencyError);
});

test("status 503 is an ordinary failure", async () => {
    respondWith(503, "");

    await expect(rateSource.getRate("EUR", "USD")).rejects.toThrow("status 503");
});

test.each([
    "<html>Sign in to Wi-Fi</html>",
    '{"base":"EUR","quote":"USD","rate":0}',
    '{"base":"EUR","quote":"USD","rate":"1.1"}',
    '{"base":"EUR","quote":"GBP","rate":0.85}',
])("the body %s is refused", async (body) => {
    respondWith(200, body);

    await expect(rateSource.getRate("EUR", "USD")).rejects.toThrow();
});

test("the request is aborted after 8 seconds", async () => {
    jest.useFakeTimers({ doNotFake: ["nextTick", "queueMicrotask", "setImmediate"] });
    const pendingRate = rateSource.getRate("EUR", "USD");
    await once(server, "request");

    jest.advanceTimersByTime(8000);

    await expect(pendingRate).rejects.toMatchObject({ name: "AbortError" });
});
