import { router } from "expo-router";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { AppText } from "@/components/ui/AppText";
import { Button } from "@/components/ui/Button";
import { DividedGroup } from "@/components/ui/Divider";
import { Section } from "@/components/ui/Section";
import { useMeetingLogs } from "@/hooks/useMeetings";

import { MeetingRow } from "./MeetingRow";
import { MeetingTotals } from "./MeetingTotals";

const RECENT_ENTRY_COUNT = 3;

export function RecentMeetings(): ReactElement {
    const { t } = useTranslation();
    const { data: entries = [] } = useMeetingLogs();
    if (entries.length === 0) {
        return (
            <Section title={t("meetingCost.log.title")}>
                <AppText variant="caption">{t("meetingCost.log.empty.message")}</AppText>
            </Section>
        );
    }
    return (
        <Section
            title={t("meetingCost.log.title")}
            action={
                <Button
                    variant="link"
                    label={t("meetingCost.log.showAll")}
                    onPress={() => router.navigate("/meeting-cost/log")}
                />
            }>
            <MeetingTotals />
            <DividedGroup>
                {entries.slice(0, RECENT_ENTRY_COUNT).map((entry) => (
                    <MeetingRow key={entry.id} entry={entry} />
                ))}
            </DividedGroup>
        </Section>
    );
}
