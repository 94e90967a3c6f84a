import { router } from "expo-router";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { Button } from "@/components/ui/Button";
import { Screen } from "@/components/ui/Screen";
import { Section } from "@/components/ui/Section";

export function HomeScreen(): ReactElement {
    const { t } = useTranslation();
    return (
        <Screen hasGlow>
            <Section title={t("home.title")}>
                <Button variant="secondary" label={t("salary.title")} onPress={() => router.navigate("/salary")} />
                <Button variant="secondary" label={t("settings.title")} onPress={() => router.navigate("/settings")} />
            </Section>
        </Screen>
    );
}
