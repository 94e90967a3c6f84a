import { Stack } from "expo-router";
import { StatusBar } from "expo-status-bar";
import type { ReactElement } from "react";

import { usePreferences } from "@/contexts/preferences";
import { useAppLifecycle } from "@/hooks/useAppLifecycle";
import { useColors } from "@/hooks/useColors";

import { ConfirmHost } from "./ConfirmHost";
import { StartupGate } from "./StartupGate";
import { ToastHost } from "./ToastHost";

function RootNavigator(): ReactElement {
    const colors = useColors();
    useAppLifecycle();
    return <Stack screenOptions={{ headerShown: false, contentStyle: { backgroundColor: colors.page } }} />;
}

export function RootLayout(): ReactElement {
    const { colorScheme } = usePreferences();
    return (
        <>
            <StatusBar style={colorScheme === "dark" ? "light" : "dark"} />
            <StartupGate>
                <ConfirmHost>
                    <RootNavigator />
                </ConfirmHost>
                <ToastHost />
            </StartupGate>
        </>
    );
}
