import { isSameDay } from "date-fns/isSameDay";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/ui/AppText";
import { Divider } from "@/components/ui/Divider";
import { List } from "@/components/ui/List";
import { QueryView } from "@/components/ui/QueryView";
import { Section } from "@/components/ui/Section";
import { SPACING } from "@/constants/layout";
import { useToday } from "@/hooks/useClock";
import { useFormatter } from "@/hooks/useFormatter";
import { useDayFocusTotals, useFinishedSessions } from "@/hooks/usePomodoro";
import type { PomodoroSession } from "@/utils/pomodoro";

import { SessionRow } from "./SessionRow";
import { SessionSheet } from "./SessionSheet";

/** Queries its own totals, because a page of the history can end in the middle of a day. */
function DayHeading({ day }: { day: Date }): ReactElement {
    const { t } = useTranslation();
    const { formatDay, formatDuration } = useFormatter();
    const today = useToday();
    const { data: totals } = useDayFocusTotals(day);
    const caption = totals?.sessionCount
        ? t("pomodoro.history.dayTotal", { duration: formatDuration(totals.focusMin), count: totals.sessionCount })
        : undefined;
    return (
        <View style={styles.heading}>
            <Section title={formatDay(day, today)} caption={caption} />
        </View>
    );
}

function EmptyHistory(): ReactElement {
    const { t } = useTranslation();
    return (
        <View style={styles.heading}>
            <Section title={t("pomodoro.history.title")}>
                <AppText variant="caption">{t("pomodoro.history.empty")}</AppText>
            </Section>
        </View>
    );
}

/** The finished sessions by day, beneath `header`, which scrolls with them. */
export function SessionHistory({ header }: { header: ReactElement }): ReactElement {
    const sessionsQuery = useFinishedSessions();
    const [openSession, setOpenSession] = useState<PomodoroSession>();
    const sessions = sessionsQuery.isError ? [] : (sessionsQuery.data ?? []);

    function renderSession({ item, index }: { item: PomodoroSession; index: number }): ReactElement {
        const laterSession = sessions[index - 1];
        const continuesDay = laterSession && isSameDay(laterSession.start, item.start);
        return (
            <>
                {continuesDay ? <Divider /> : <DayHeading day={new Date(item.start)} />}
                <SessionRow session={item} onOpen={setOpenSession} />
            </>
        );
    }

    return (
        <>
            <List
                data={sessions}
                keyExtractor={({ id }) => id}
                renderItem={renderSession}
                ListHeaderComponent={header}
                ListEmptyComponent={<QueryView query={sessionsQuery}>{() => <EmptyHistory />}</QueryView>}
                onEndReached={sessionsQuery.loadNextPage}
            />
            {openSession && <SessionSheet session={openSession} onClose={() => setOpenSession(undefined)} />}
        </>
    );
}

const styles = StyleSheet.create({
    heading: { paddingTop: SPACING.xxl },
});
