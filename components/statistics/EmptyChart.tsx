import { type Href, router } from "expo-router";
import type { Icon } from "phosphor-react-native";
import { BookmarkSimpleIcon } from "phosphor-react-native/src/icons/BookmarkSimple";
import { CheckCircleIcon } from "phosphor-react-native/src/icons/CheckCircle";
import { LightningIcon } from "phosphor-react-native/src/icons/Lightning";
import { PersonSimpleTaiChiIcon } from "phosphor-react-native/src/icons/PersonSimpleTaiChi";
import { ScalesIcon } from "phosphor-react-native/src/icons/Scales";
import { TimerIcon } from "phosphor-react-native/src/icons/Timer";
import { TrophyIcon } from "phosphor-react-native/src/icons/Trophy";
import { UsersThreeIcon } from "phosphor-react-native/src/icons/UsersThree";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { AppText } from "@/components/ui/AppText";
import { Card } from "@/components/ui/Card";
import { Column, Row } from "@/components/ui/Flex";
import { Touchable } from "@/components/ui/Touchable";
import { useColors } from "@/hooks/useColors";
import type { Metric } from "@/utils/statistics";

const METRIC_SOURCES: Record<Metric, { icon: Icon; href: Href }> = {
    focus: { icon: TimerIcon, href: "/pomodoro" },
    balance: { icon: ScalesIcon, href: "/calendar" },
    completion: { icon: CheckCircleIcon, href: "/calendar" },
    distractions: { icon: LightningIcon, href: "/pomodoro" },
    achievements: { icon: TrophyIcon, href: "/achievements" },
    learning: { icon: BookmarkSimpleIcon, href: "/learning" },
    breaks: { icon: PersonSimpleTaiChiIcon, href: "/micro-break" },
    meetingCost: { icon: UsersThreeIcon, href: "/meeting-cost" },
};

/** Replaces a chart that has no data, and opens the tool that records it. */
export function EmptyChart({ metric }: { metric: Metric }): ReactElement {
    const { t } = useTranslation();
    const colors = useColors();
    const { icon: MetricIcon, href } = METRIC_SOURCES[metric];
    const message = t(`statistics.${metric}.empty`);
    const action = t(`statistics.${metric}.action`);
    return (
        <Touchable aria-label={action} accessibilityHint={message} onPress={() => router.navigate(href)}>
            <Card>
                <Row gap="lg">
                    <MetricIcon size={32} weight="light" color={colors.accentText} />
                    <Column grows gap="xs">
                        <AppText variant="caption">{message}</AppText>
                        <AppText variant="label" color="accentText">
                            {action}
                        </AppText>
                    </Column>
                </Row>
            </Card>
        </Touchable>
    );
}
