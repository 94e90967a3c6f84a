import { useFonts } from "expo-font";
import { hide as hideSplashScreen } from "expo-splash-screen";
import { type ReactNode, useEffect } from "react";
import { useTranslation } from "react-i18next";

import { NewerDatabaseError } from "@/api/database/migrate";
import { FONT_ASSETS } from "@/constants/typography";
import { useSettingsQuery } from "@/hooks/useSettings";

import { FailureScreen } from "./FailureScreen";

/** Keeps the splash screen up until the fonts have loaded and the database has opened or failed to. */
export function StartupGate({ children }: { children: ReactNode }): ReactNode {
    const { t } = useTranslation();
    const [areFontsLoaded, fontError] = useFonts(FONT_ASSETS);
    const { data: settings, error, isPending, refetch } = useSettingsQuery();
    // If a font fails to load, text falls back to the system font.
    const isLoading = isPending || (!areFontsLoaded && !fontError);

    useEffect(() => {
        if (!isLoading) hideSplashScreen();
    }, [isLoading]);

    if (isLoading) return null;
    if (settings) return children;
    const message = t(error instanceof NewerDatabaseError ? "errors.database.newerVersion" : "errors.database.message");
    return <FailureScreen title={t("errors.database.title")} message={message} onRetry={refetch} />;
}
