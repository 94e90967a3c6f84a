import { createDatabase } from "@/api/database/database";
import { MIGRATIONS } from "@/api/database/migrationList";
import { FakeRateSource } from "@/dev/fakeRateSource";

import { FakeClock } from "./fakeClock";
import { FakeDevice, LOCALES } from "./fakeDevice";
import { FakeFilePicker } from "./fakeFilePicker";
import { FakeNotifier } from "./fakeNotifier";
import { FakeSharing } from "./fakeSharing";
import { openSqlJsConnection } from "./sqlJsConnection";
import { setTimeZone } from "./timeZones";

interface TestServiceOptions {
    /** ISO 8601; without an offset it is local time in `timeZone`. The default is a Friday morning. */
    now?: string;
    timeZone?: string;
    locale?: keyof typeof LOCALES;
    databaseBytes?: Uint8Array;
}

export type TestServices = Awaited<ReturnType<typeof createTestServices>>;

export async function createTestServices({
    now = "2027-03-12T09:00",
    timeZone = "UTC",
    locale = "en-US",
    databaseBytes,
}: TestServiceOptions = {}) {
    setTimeZone(timeZone);
    const connection = await openSqlJsConnection(databaseBytes);
    const clock = new FakeClock(now, timeZone);
    const notifier = new FakeNotifier(clock);
    clock.subscribeToChanges(() => notifier.deliverDueNotifications());
    return {
        connection,
        database: createDatabase(async () => connection, MIGRATIONS),
        clock,
        notifier,
        device: new FakeDevice(LOCALES[locale]),
        rateSource: new FakeRateSource(clock),
        sharing: new FakeSharing(),
        filePicker: new FakeFilePicker(),
    };
}

/** Moves the device to another zone; the current instant stays the same. */
export function changeTimeZone(services: TestServices, timeZone: string) {
    setTimeZone(timeZone);
    services.clock.timeZone = timeZone;
}
