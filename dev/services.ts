import { openExpoSqliteConnection } from "@/api/adapters/expoSqliteConnection";
import { systemClock } from "@/api/adapters/systemClock";
import { systemDevice } from "@/api/adapters/systemDevice";
import { createDatabase } from "@/api/database/database";
import { MIGRATIONS } from "@/api/database/migrationList";
import type { Device, Services } from "@/api/services";
import { FakeNotifier } from "@/test/fakeNotifier";

import { browserFilePicker } from "./browserFilePicker";
import { browserSharing } from "./browserSharing";
import { FakeRateSource } from "./fakeRateSource";

const browserDevice: Device = {
    ...systemDevice,
    setTheme(theme) {
        document.documentElement.style.colorScheme = theme === "system" ? "light dark" : theme;
    },
};

export const devServices = {
    database: createDatabase(openExpoSqliteConnection, MIGRATIONS),
    clock: systemClock,
    device: browserDevice,
    rateSource: new FakeRateSource(systemClock),
    notifier: new FakeNotifier(systemClock),
    sharing: browserSharing,
    filePicker: browserFilePicker,
} satisfies Services;
