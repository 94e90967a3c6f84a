import "./preview.css";

import { App } from "@/App";
import { registerRootComponent } from "expo";
import type { ReactElement } from "react";
import { TextInput } from "react-native";

import { BrowserDateTimePicker } from "./BrowserDateTimePicker";
import { DevPanel } from "./DevPanel";
import { NotificationTray } from "./NotificationTray";
import { devServices } from "./services";

const nativeInputs = { DateTimePicker: BrowserDateTimePicker, SheetTextInput: TextInput };

function DevApp(): ReactElement {
    return (
        <App services={devServices} nativeInputs={nativeInputs}>
            <NotificationTray />
            <DevPanel />
        </App>
    );
}

registerRootComponent(DevApp);
