import { Stack } from "expo-router";
import { StatusBar } from "expo-status-bar";
import type { ReactElement } from "react";

import { usePreferences } from "@/contexts/preferences";
import { useAppLifecycle } from "@/hooks/useAppLifecycle";
import { useColors } from "@/hooks/useColors";
import { usePomodoroResolution } from "@/hooks/usePomodoro";
import { useRefetchOnNavigation } from "@/hooks/useRead";

import { ConfirmHost } from "./ConfirmHost";
import { StartupGate } from "./StartupGate";
import { ToastHost } from "./ToastHost";

/** A component of its own, so that its state changes do not re-render the navigator. */
function BackgroundEffects(): null {
    useAppLifecycle();
    useRefetchOnNavigation();
    usePomodoroResolution();
    return null;
}

function RootNavigator(): ReactElement {
    const colors = useColors();
    return (
        <Stack
            screenOptions={({ route }) => ({
                headerShown: false,
                contentStyle: { backgroundColor: colors.page },
                // From iOS 26 a swipe anywhere navigates back, which would replace the swipe to the previous period.
                ...(route.name === "calendar" && { fullScreenGestureEnabled: false }),
            })}
        />
    );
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
                <BackgroundEffects />
            </StartupGate>
        </>
    );
}
