import { type ReactElement, useState } from "react";

import { EventEditor } from "@/components/eventEditor/EventEditor";
import { getTargetId, useEditorStack } from "@/components/eventEditor/useEditorStack";
import { NotificationBanner } from "@/components/ui/NotificationBanner";
import { Screen } from "@/components/ui/Screen";
import { usePreferences } from "@/contexts/preferences";
import { useServices } from "@/contexts/services";
import { EMPTY_FILTER, isFilterActive, matchesFilter } from "@/utils/calendarViews";
import { createEventDraft, createTimedTimes, getDefaultStart } from "@/utils/eventDrafts";
import { type CalendarEvent, getOccurrenceRange, overlapsRange } from "@/utils/events";
import { createId } from "@/utils/ids";
import { getPeriodRange, type Period, shiftPeriod } from "@/utils/periods";
import { setMinuteOfDay } from "@/utils/timeOfDay";

import { CalendarActions } from "./CalendarActions";
import { FilterSheet, FilterSummary } from "./CalendarFilters";
import { MonthView } from "./MonthView";
import { QuickAddDock } from "./QuickAddDock";
import { TimelineView } from "./TimelineView";
import { useSelectedDay } from "./useSelectedDay";
import { ViewSwitcher } from "./ViewSwitcher";

export function CalendarScreen(): ReactElement {
    const { clock } = useServices();
    const { formatter, timeZone } = usePreferences();
    const [view, setView] = useState<Period>("month");
    const [selectedDay, selectDay] = useSelectedDay();
    const [filter, setFilter] = useState(EMPTY_FILTER);
    const [isFilterOpen, setIsFilterOpen] = useState(false);
    const [quickAddId, setQuickAddId] = useState(() => createId());
    const { targets, openOccurrence, openDraft, closeEditor } = useEditorStack(revealEvent);

    /** Changes the day and the filter as far as they hide `event`. */
    function revealEvent(event: CalendarEvent): void {
        const listedRange = getPeriodRange(view === "week" ? "week" : "day", selectedDay);
        if (!overlapsRange(event, listedRange)) selectDay(getOccurrenceRange(event).start);
        if (!matchesFilter(event, filter)) setFilter(EMPTY_FILTER);
    }

    function handleSaved(event: CalendarEvent): void {
        // A new id remounts the dock, which clears its text.
        if (event.id === quickAddId) setQuickAddId(createId());
        revealEvent(event);
    }

    function createEvent(day: Date, minuteOfDay?: number): void {
        const start =
            minuteOfDay === undefined ? getDefaultStart(day, clock.getCurrentTime()) : setMinuteOfDay(day, minuteOfDay);
        openDraft(createEventDraft(createTimedTimes(start), timeZone));
    }

    function showDayView(day: Date): void {
        selectDay(day);
        setView("day");
    }

    const stepPeriod = (direction: number): void => selectDay(shiftPeriod(view, selectedDay, direction));
    const openFilter = (): void => setIsFilterOpen(true);
    const viewProps = { selectedDay, filter, onStep: stepPeriod, onOpen: openOccurrence, onCreate: createEvent };

    return (
        <Screen
            title={formatter.formatDate(selectedDay, "monthYear")}
            scrolls={false}
            actions={<CalendarActions selectedDay={selectedDay} onSelectDay={selectDay} onEditFilter={openFilter} />}
            footer={
                <QuickAddDock
                    key={quickAddId}
                    draftId={quickAddId}
                    selectedDay={selectedDay}
                    onCreate={createEvent}
                    onEdit={openDraft}
                    onSaved={handleSaved}
                />
            }>
            <NotificationBanner />
            <ViewSwitcher view={view} onChange={setView} onStep={stepPeriod} />
            {isFilterActive(filter) && <FilterSummary filter={filter} onChange={setFilter} onEdit={openFilter} />}
            {view === "month" ? (
                <MonthView {...viewProps} onSelectDay={selectDay} />
            ) : (
                <TimelineView {...viewProps} period={view} onSelectDay={showDayView} />
            )}
            {isFilterOpen && (
                <FilterSheet filter={filter} onChange={setFilter} onClose={() => setIsFilterOpen(false)} />
            )}
            {targets.map((target) => (
                <EventEditor
                    key={getTargetId(target)}
                    target={target}
                    onSaved={handleSaved}
                    onDuplicate={openDraft}
                    onClose={() => closeEditor(target)}
                />
            ))}
        </Screen>
    );
}
