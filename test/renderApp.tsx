import { act, renderRouter, screen } from "expo-router/testing-library";
import type { ReactNode } from "react";
import { View } from "react-native";

import { createTestServices, type TestServices } from "./services";

// expo-router/testing-library replaces Reanimated with a mock that breaks the bottom sheet. The modules below must
// load after that mock is removed, so they cannot be imports.
jest.dontMock("react-native-reanimated");
const { BottomSheetTextInput } = jest.requireActual("@gorhom/bottom-sheet");
const { AppProviders } = jest.requireActual("@/components/shell/AppProviders");

/** Enough render passes for a write, the refetch after it, and a query that depends on that one. */
const FLUSH_PASS_COUNT = 4;
const CLOCK_POLL_DURATION_MS = 1000;

const nativeInputs = {
    SheetTextInput: BottomSheetTextInput,
    DateTimePicker: (pickerProps: object) => <View testID="dateTimePicker" {...pickerProps} />,
};

/** Lets pending queries, writes and renders finish, and runs the timers that are due within `durationMs`. */
export async function flushUpdates(durationMs = 0) {
    await act(() => jest.advanceTimersByTimeAsync(durationMs));
    for (let pass = 0; pass < FLUSH_PASS_COUNT; pass++) await act(() => jest.advanceTimersByTimeAsync(1));
}

/** Renders the real routes at `initialUrl`, with `overlay` beside them, and returns the services. */
export async function renderApp(initialUrl = "/", existingServices?: TestServices, overlay?: ReactNode) {
    const services = existingServices ?? (await createTestServices());
    const wrapper = ({ children }: { children: ReactNode }) => (
        <AppProviders services={services} nativeInputs={nativeInputs}>
            {children}
            {overlay}
        </AppProviders>
    );
    renderRouter("./app", { initialUrl, wrapper });
    await flushUpdates();
    return services;
}

/** Discards everything that the app holds in memory. Call `renderApp` with the same services to start it again. */
export function closeApp() {
    screen.unmount();
}

/** Advances the app's clock, delivers due notifications and lets the screens notice. */
export async function advanceTime(services: TestServices, durationMs: number) {
    await act(() => services.clock.advanceTime(durationMs));
    await flushUpdates(CLOCK_POLL_DURATION_MS);
}

export async function returnToForeground(services: TestServices) {
    await act(async () => services.device.enterForeground());
    await flushUpdates(CLOCK_POLL_DURATION_MS);
}
