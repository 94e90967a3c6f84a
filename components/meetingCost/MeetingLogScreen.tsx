import { PlusIcon } from "phosphor-react-native/src/icons/Plus";
import { UsersThreeIcon } from "phosphor-react-native/src/icons/UsersThree";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { Button } from "@/components/ui/Button";
import { Divider } from "@/components/ui/Divider";
import { EmptyState } from "@/components/ui/EmptyState";
import { List } from "@/components/ui/List";
import { QueryView } from "@/components/ui/QueryView";
import { Screen } from "@/components/ui/Screen";
import { SPACING } from "@/constants/layout";
import { navigateBack } from "@/hooks/navigation";
import { useMeetingLogs } from "@/hooks/useMeetings";

import { MeetingRow } from "./MeetingRow";
import { MeetingTotals } from "./MeetingTotals";

export function MeetingLogScreen(): ReactElement {
    const { t } = useTranslation();
    const logsQuery = useMeetingLogs();
    const hasEntries = Boolean(logsQuery.data?.length);
    return (
        <Screen title={t("meetingCost.log.screenTitle")} hasGlow={hasEntries} scrolls={!hasEntries}>
            <QueryView query={logsQuery}>
                {(entries) =>
                    entries.length === 0 ? (
                        <EmptyState
                            icon={UsersThreeIcon}
                            title={t("meetingCost.log.empty.title")}
                            message={t("meetingCost.log.empty.message")}>
                            <Button icon={PlusIcon} label={t("meetingCost.log.empty.action")} onPress={navigateBack} />
                        </EmptyState>
                    ) : (
                        <List
                            data={entries}
                            keyExtractor={({ id }) => id}
                            renderItem={({ item }) => <MeetingRow entry={item} />}
                            ListHeaderComponent={<MeetingTotals isProminent />}
                            ListHeaderComponentStyle={{ paddingBottom: SPACING.lg }}
                            ItemSeparatorComponent={Divider}
                            onEndReached={logsQuery.loadNextPage}
                        />
                    )
                }
            </QueryView>
        </Screen>
    );
}
