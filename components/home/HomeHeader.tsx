import { router } from "expo-router";
import { GearSixIcon } from "phosphor-react-native/src/icons/GearSix";
import { MagnifyingGlassIcon } from "phosphor-react-native/src/icons/MagnifyingGlass";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { AppText } from "@/components/ui/AppText";
import { Column, Row } from "@/components/ui/Flex";
import { IconButton } from "@/components/ui/IconButton";
import { SPACING } from "@/constants/layout";
import { useClockValue, useToday } from "@/hooks/useClock";
import { useFormatter } from "@/hooks/useFormatter";

function getGreetingName(now: Date): "morning" | "afternoon" | "evening" {
    const hour = now.getHours();
    if (hour < 4 || hour >= 18) return "evening";
    return hour < 12 ? "morning" : "afternoon";
}

export function HomeHeader(): ReactElement {
    const { t } = useTranslation();
    const { formatDate } = useFormatter();
    const today = useToday();
    const greetingName = useClockValue(getGreetingName);
    return (
        <Column>
            <Row style={styles.topRow}>
                <Column grows>
                    <AppText variant="caption">{formatDate(today, "longWeekdayDayMonth")}</AppText>
                </Column>
                <IconButton
                    icon={MagnifyingGlassIcon}
                    label={t("search.title")}
                    onPress={() => router.navigate("/search")}
                />
                <IconButton
                    icon={GearSixIcon}
                    label={t("settings.title")}
                    onPress={() => router.navigate("/settings")}
                />
            </Row>
            <AppText variant="display" role="heading">
                {t(`home.greetings.${greetingName}`)}
            </AppText>
        </Column>
    );
}

const styles = StyleSheet.create({
    topRow: { marginRight: -SPACING.xs },
});
