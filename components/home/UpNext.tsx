import { differenceInMinutes } from "date-fns/differenceInMinutes";
import { isSameDay } from "date-fns/isSameDay";
import { router } from "expo-router";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { EventCard } from "@/components/calendar/EventCard";
import { Column } from "@/components/ui/Flex";
import { QueryView } from "@/components/ui/QueryView";
import { Section } from "@/components/ui/Section";
import { getEventHref } from "@/hooks/navigation";
import { useCurrentMinute } from "@/hooks/useClock";
import { useNextOccurrence } from "@/hooks/useEvents";
import { useFormatter } from "@/hooks/useFormatter";
import { getOccurrenceRange, type OccurrenceReference } from "@/utils/events";

import { AddPrompt } from "./AddPrompt";

function openInCalendar({ eventId, occurrenceKey }: OccurrenceReference): void {
    router.navigate(getEventHref(eventId, occurrenceKey));
}

export function UpNext(): ReactElement {
    const { t } = useTranslation();
    const { formatDay, formatDuration } = useFormatter();
    const now = useCurrentMinute();
    const nextQuery = useNextOccurrence();

    function describeDelay(start: Date): string {
        if (!isSameDay(start, now)) return formatDay(start, now);
        const delayMin = differenceInMinutes(start, now);
        return delayMin > 0
            ? t("home.next.startsIn", { duration: formatDuration(delayMin) })
            : t("home.next.startsNow");
    }

    return (
        <Column gap={nextQuery.data ? "md" : undefined}>
            <Section
                title={t("home.next.title")}
                caption={nextQuery.data ? describeDelay(getOccurrenceRange(nextQuery.data).start) : undefined}
            />
            <QueryView query={nextQuery}>
                {(occurrence) =>
                    occurrence ? (
                        <EventCard occurrence={occurrence} onOpen={openInCalendar} />
                    ) : (
                        <AddPrompt label={t("home.next.prompt")} href="/calendar" />
                    )
                }
            </QueryView>
        </Column>
    );
}
