import { updateOccurrenceCompletion } from "@/api/events/completion";
import { selectOccurrences } from "@/api/events/occurrences";
import { upsertEvents } from "@/api/events/rows";
import { writeAndReconcile } from "@/api/notifications/reconcile";
import type { Services } from "@/api/services";
import { MINUTE_MS } from "@/constants/time";
import { type CalendarEvent, EVENT_DEFAULTS, eventSchema, getOccurrenceRange, isSeries } from "@/utils/events";
import { getDayKey, shiftPeriod } from "@/utils/periods";
import { alignSeries } from "@/utils/seriesEdits";

const HISTORY_DAYS = 42;
/** One in this many past occurrences stays open. */
const OPEN_INTERVAL = 7;

type Sample = Partial<CalendarEvent> & { id: string; dayOffset: number } & (
        { time: string; durationMin: number } | { dayCount: number }
    );

// prettier-ignore
const SAMPLES: Sample[] = [
    { id: "stand-up", title: "Stand-up", dayOffset: -42, time: "09:00", durationMin: 15,
      recurrenceRule: "FREQ=WEEKLY;BYDAY=MO,TU,WE,TH,FR" },
    { id: "roadmap-review", title: "Roadmap review", dayOffset: -42, time: "10:30", durationMin: 60, priority: "high",
      recurrenceRule: "FREQ=WEEKLY", reminderMin: 5 },
    { id: "budget-model", title: "Budget model", dayOffset: 0, time: "14:00", durationMin: 120, category: "project",
      priority: "veryHigh", reminderMin: 15, notes: "Update the hiring plan and check the totals with Finance." },
    { id: "climbing", title: "Climbing", dayOffset: -42, time: "18:30", durationMin: 120, category: "personal",
      priority: "low", recurrenceRule: "FREQ=WEEKLY" },
    { id: "deep-work", title: "Deep work", dayOffset: -38, time: "13:00", durationMin: 210, category: "project",
      priority: "high", recurrenceRule: "FREQ=WEEKLY" },
    { id: "sql-course", title: "SQL course", dayOffset: -38, time: "19:00", durationMin: 90, category: "learning",
      priority: "low", recurrenceRule: "FREQ=WEEKLY;COUNT=10" },
    { id: "one-to-one", title: "One-to-one with team lead", dayOffset: -37, time: "11:00", durationMin: 30,
      recurrenceRule: "FREQ=WEEKLY;INTERVAL=2" },
    { id: "lunch-walk", title: "Lunch walk", dayOffset: -36, time: "12:30", durationMin: 45, category: "break",
      priority: "veryLow", recurrenceRule: "FREQ=WEEKLY" },
    { id: "family-lunch", title: "Family lunch", dayOffset: -33, time: "12:00", durationMin: 180, category: "personal",
      recurrenceRule: "FREQ=WEEKLY;INTERVAL=2" },
    { id: "planning", title: "Quarterly planning", dayOffset: -4, time: "10:00", durationMin: 150, priority: "high" },
    { id: "pricing", title: "Pricing analysis", dayOffset: -2, time: "13:00", durationMin: 180, category: "project" },
    { id: "supplier-call", title: "Supplier call", dayOffset: -2, time: "14:30", durationMin: 60 },
    { id: "dentist", title: "Dentist", dayOffset: -1, time: "16:30", durationMin: 60, category: "personal" },
    { id: "market", title: "Farmers’ market", dayOffset: 1, time: "10:00", durationMin: 90, category: "personal",
      priority: "veryLow" },
    { id: "conference", title: "Product conference", dayOffset: 5, dayCount: 2, category: "learning",
      reminderMin: 1440 },
    { id: "launch", title: "Launch checklist", dayOffset: 13, time: "10:00", durationMin: 120, category: "project",
      priority: "high" },
    { id: "report", title: "Quarterly report due", dayOffset: 19, dayCount: 1, category: "project",
      priority: "veryHigh" },
];

function buildSampleEvent(sample: Sample, now: Date, timeZone: string): CalendarEvent {
    const getDay = (dayIndex: number): string => getDayKey(shiftPeriod("day", now, sample.dayOffset + dayIndex));
    const fields = { ...EVENT_DEFAULTS, ...sample, id: `sample-${sample.id}`, timeZone };
    if ("dayCount" in sample) {
        return eventSchema.parse({ ...fields, allDay: true, start: getDay(0), end: getDay(sample.dayCount - 1) });
    }

    const start = new Date(`${getDay(0)}T${sample.time}`);
    const end = new Date(start.getTime() + sample.durationMin * MINUTE_MS);
    const event = eventSchema.parse({ ...fields, start: start.toISOString(), end: end.toISOString() });
    return isSeries(event) ? alignSeries(event) : event;
}

export function insertSampleData(services: Services): Promise<void> {
    const now = services.clock.getCurrentTime();
    const sampleEvents = SAMPLES.map((sample) => buildSampleEvent(sample, now, services.clock.getTimeZone()));
    return writeAndReconcile(services, async (db) => {
        await upsertEvents(db, sampleEvents);
        const occurrences = await selectOccurrences(db, { start: shiftPeriod("day", now, -HISTORY_DAYS), end: now });
        const finished = occurrences.filter(
            (occurrence) => occurrence.eventId.startsWith("sample-") && getOccurrenceRange(occurrence).end <= now,
        );
        for (const [index, occurrence] of finished.entries()) {
            await updateOccurrenceCompletion(db, occurrence, (finished.length - index) % OPEN_INTERVAL !== 0);
        }
    });
}
