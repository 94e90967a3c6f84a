import { QueryClient, QueryClientProvider } from "@tanstack/react-query";
import { type ReactElement, type ReactNode, useState } from "react";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { KeyboardProvider } from "react-native-keyboard-controller";

import type { Services } from "@/api/services";
import { type NativeInputs, NativeInputsContext } from "@/contexts/nativeInputs";
import { ReloadBlocksProvider } from "@/contexts/reloadBlocks";
import { ServicesContext } from "@/contexts/services";

import { PreferencesProvider } from "./PreferencesProvider";

export interface AppDependencies {
    services: Services;
    nativeInputs: NativeInputs;
}

/** The data is local: it is stale only after a write invalidates it, and it never waits for a connection. */
function createQueryClient(): QueryClient {
    return new QueryClient({
        defaultOptions: {
            queries: { networkMode: "always", staleTime: Infinity, retry: false },
            mutations: { networkMode: "always" },
        },
    });
}

export function AppProviders({
    services,
    nativeInputs,
    children,
}: AppDependencies & { children: ReactNode }): ReactElement {
    const [queryClient] = useState(createQueryClient);
    return (
        <GestureHandlerRootView>
            <KeyboardProvider>
                <ServicesContext value={services}>
                    <NativeInputsContext value={nativeInputs}>
                        <QueryClientProvider client={queryClient}>
                            <PreferencesProvider>
                                <ReloadBlocksProvider>{children}</ReloadBlocksProvider>
                            </PreferencesProvider>
                        </QueryClientProvider>
                    </NativeInputsContext>
                </ServicesContext>
            </KeyboardProvider>
        </GestureHandlerRootView>
    );
}
