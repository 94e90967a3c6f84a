import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Image, StyleSheet } from "react-native";

import appConfig from "@/app.json";
import { AppText } from "@/components/ui/AppText";
import { Column, Row } from "@/components/ui/Flex";
import { Screen } from "@/components/ui/Screen";
import { Section } from "@/components/ui/Section";
import { RADIUS } from "@/constants/layout";

const TOPICS = ["privacy", "network", "sources"] as const;

export function AboutScreen(): ReactElement {
    const { t } = useTranslation();
    const { name, version } = appConfig.expo;
    return (
        <Screen hasGlow title={t("about.title")}>
            <Row gap="lg">
                <Image aria-hidden source={require("@/assets/images/icon.png")} style={styles.icon} />
                <Column grows>
                    <AppText variant="lead">{name}</AppText>
                    <AppText variant="caption">{t("about.version", { version })}</AppText>
                </Column>
            </Row>
            {TOPICS.map((topic) => (
                <Section key={topic} title={t(`about.${topic}.title`)}>
                    <AppText>{t(`about.${topic}.text`)}</AppText>
                </Section>
            ))}
        </Screen>
    );
}

const styles = StyleSheet.create({
    icon: { width: 64, height: 64, borderRadius: RADIUS.card },
});
