import { BottomSheetTextInput } from "@gorhom/bottom-sheet";
import DateTimePicker from "@react-native-community/datetimepicker";
import { registerRootComponent, reloadAppAsync } from "expo";
import { preventAutoHideAsync } from "expo-splash-screen";
import type { ReactElement } from "react";

import { openExpoSqliteConnection } from "@/api/adapters/expoSqliteConnection";
import { createFrankfurterRateSource } from "@/api/adapters/frankfurterRateSource";
import { createNotifeeNotifier } from "@/api/adapters/notifeeNotifier";
import { systemClock } from "@/api/adapters/systemClock";
import { systemDevice } from "@/api/adapters/systemDevice";
import { systemFilePicker } from "@/api/adapters/systemFilePicker";
import { systemSharing } from "@/api/adapters/systemSharing";
import { createDatabase } from "@/api/database/database";
import { MIGRATIONS } from "@/api/database/migrationList";
import { handleNotificationEvent } from "@/api/notifications/handleEvent";
import type { Services } from "@/api/services";
import { TimeZoneReloader } from "@/components/shell/TimeZoneReloader";

import { App } from "./App";

const services: Services = {
    database: createDatabase(openExpoSqliteConnection, MIGRATIONS),
    clock: systemClock,
    device: systemDevice,
    rateSource: createFrankfurterRateSource(systemClock),
    notifier: createNotifeeNotifier(systemClock, (event) => handleNotificationEvent(services, event)),
    sharing: systemSharing,
    filePicker: systemFilePicker,
};
const nativeInputs = { DateTimePicker, SheetTextInput: BottomSheetTextInput };
const launchTimeZone = systemClock.getTimeZone();

function PhoneApp(): ReactElement {
    return (
        <App services={services} nativeInputs={nativeInputs}>
            <TimeZoneReloader launchTimeZone={launchTimeZone} reloadApp={reloadAppAsync} />
        </App>
    );
}

void preventAutoHideAsync();
registerRootComponent(PhoneApp);
