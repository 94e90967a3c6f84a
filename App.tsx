import { ExpoRoot } from "expo-router";
import type { ReactElement, ReactNode } from "react";

import { type AppDependencies, AppProviders } from "@/components/shell/AppProviders";

const routeContext = require.context("./app");

/** `children` are rendered above the screens, inside the providers. */
export function App({ children, ...dependencies }: AppDependencies & { children?: ReactNode }): ReactElement {
    return (
        <AppProviders {...dependencies}>
            <ExpoRoot context={routeContext} />
            {children}
        </AppProviders>
    );
}
