import { router } from "expo-router";
import { CoinsIcon } from "phosphor-react-native/src/icons/Coins";
import { CopyIcon } from "phosphor-react-native/src/icons/Copy";
import { TimerIcon } from "phosphor-react-native/src/icons/Timer";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { MenuButton } from "@/components/ui/MenuButton";
import type { MenuItem } from "@/components/ui/MenuSheet";
import { MINUTE_MS } from "@/constants/time";
import { type CalendarEvent, duplicateEvent, isSeries, type OccurrenceReference } from "@/utils/events";
import { getEndOffset } from "@/utils/eventTimes";
import { createId } from "@/utils/ids";
import { countOccurrencesPerYear } from "@/utils/recurrence";
import { getEffectiveRepeat } from "@/utils/repeatPresets";

import { type EditorPartProps, useRowValues } from "./eventForm";

interface EventMenuProps extends EditorPartProps {
    reference: OccurrenceReference;
    onDuplicate: (copy: CalendarEvent) => void;
}

function openMeetingCost(event: CalendarEvent): void {
    const duration = event.allDay ? {} : { minutes: getEndOffset(event) / MINUTE_MS };
    const repetition = isSeries(event) ? { timesPerYear: countOccurrencesPerYear(event) } : {};
    router.navigate({ pathname: "/meeting-cost", params: { title: event.title, ...duration, ...repetition } });
}

function openPomodoro({ eventId, occurrenceKey }: OccurrenceReference): void {
    router.navigate({ pathname: "/pomodoro", params: { eventId, occurrenceKey: occurrenceKey ?? undefined } });
}

export function EventMenu({ form, target, reference, onDuplicate }: EventMenuProps): ReactElement {
    const { t } = useTranslation();
    const { category } = useRowValues(form);

    function getEditedEvent(): CalendarEvent {
        const values = form.getValues();
        const { recurrenceRule } = getEffectiveRepeat(target.event, values, reference.occurrenceKey);
        return { ...values, recurrenceRule };
    }

    const items: MenuItem[] = [
        {
            icon: CopyIcon,
            label: t("common.duplicate"),
            onPress: () => onDuplicate(duplicateEvent(getEditedEvent(), createId())),
        },
        { icon: TimerIcon, label: t("eventEditor.startFocus"), onPress: () => openPomodoro(reference) },
    ];
    if (category === "meeting") {
        items.push({
            icon: CoinsIcon,
            label: t("eventEditor.meetingCost"),
            onPress: () => openMeetingCost(getEditedEvent()),
        });
    }
    return <MenuButton title={target.event.title} items={items} />;
}
