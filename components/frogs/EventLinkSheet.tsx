import { router } from "expo-router";
import { CalendarBlankIcon } from "phosphor-react-native/src/icons/CalendarBlank";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { CategoryBar } from "@/components/calendar/CategoryBar";
import { Button } from "@/components/ui/Button";
import { Divider } from "@/components/ui/Divider";
import { EmptyState } from "@/components/ui/EmptyState";
import { List } from "@/components/ui/List";
import { ListRow } from "@/components/ui/ListRow";
import { QueryView } from "@/components/ui/QueryView";
import { Sheet } from "@/components/ui/Sheet";
import { useToday } from "@/hooks/useClock";
import { useOccurrences } from "@/hooks/useEvents";
import { useFormatter } from "@/hooks/useFormatter";
import { getOccurrenceId, type Occurrence } from "@/utils/events";
import type { FrogPeriod } from "@/utils/frogs";
import type { DateRange } from "@/utils/periods";

import { formatOccurrenceStart } from "./formatOccurrenceStart";

interface EventLinkSheetProps {
    period: FrogPeriod;
    range: DateRange;
    isLinked: boolean;
    /** Receives null when the user removes the link. */
    onSelect: (occurrence: Occurrence | null) => void;
    onClose: () => void;
}

export function EventLinkSheet({ period, range, isLinked, onSelect, onClose }: EventLinkSheetProps): ReactElement {
    const { t } = useTranslation();
    const formatter = useFormatter();
    const today = useToday();
    const occurrencesQuery = useOccurrences(range);

    function renderOccurrence({ item }: { item: Occurrence }): ReactElement {
        return (
            <ListRow
                label={item.title}
                caption={formatOccurrenceStart(item, today, formatter)}
                accessory={<CategoryBar category={item.category} height={16} />}
                value={t(`events.categories.${item.category}`)}
                onPress={() => onSelect(item)}
            />
        );
    }

    const removeButton = <Button variant="destructive" label={t("frogs.link.remove")} onPress={() => onSelect(null)} />;
    return (
        <Sheet title={t("frogs.link.title")} scrolls={false} footer={isLinked && removeButton} onClose={onClose}>
            <QueryView query={occurrencesQuery}>
                {(occurrences) =>
                    occurrences.length === 0 ? (
                        <EmptyState
                            icon={CalendarBlankIcon}
                            title={t("frogs.link.emptyTitle")}
                            message={t(`frogs.link.emptyMessage.${period}`)}>
                            <Button label={t("frogs.link.openCalendar")} onPress={() => router.navigate("/calendar")} />
                        </EmptyState>
                    ) : (
                        <List
                            data={occurrences}
                            keyExtractor={getOccurrenceId}
                            renderItem={renderOccurrence}
                            ItemSeparatorComponent={Divider}
                        />
                    )
                }
            </QueryView>
        </Sheet>
    );
}
