import { router } from "expo-router";
import { MagnifyingGlassIcon } from "phosphor-react-native/src/icons/MagnifyingGlass";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { Button } from "@/components/ui/Button";
import { EmptyState } from "@/components/ui/EmptyState";
import { Screen } from "@/components/ui/Screen";

/** Shown for an unknown route, and for a route whose record does not exist. */
export function NotFoundScreen(): ReactElement {
    const { t } = useTranslation();
    return (
        <Screen title={t("errors.notFound.title")}>
            <EmptyState
                icon={MagnifyingGlassIcon}
                title={t("errors.notFound.heading")}
                message={t("errors.notFound.message")}>
                <Button label={t("errors.notFound.action")} onPress={() => router.dismissTo("/")} />
            </EmptyState>
        </Screen>
    );
}
