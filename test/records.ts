import { saveAchievement } from "@/api/achievements";
import { saveBookmark } from "@/api/bookmarks";
import { insertRows } from "@/api/database/queries";
import { pomodoroSessions } from "@/api/database/schema/pomodoroSessions";
import { saveEvent } from "@/api/events/save";
import type { Achievement } from "@/utils/achievements";
import type { Bookmark } from "@/utils/bookmarks";
import type { CalendarEvent } from "@/utils/events";
import type { PomodoroSession } from "@/utils/pomodoro";

import { buildAchievement } from "./builders/achievements";
import { buildBookmark } from "./builders/bookmarks";
import { buildEvent } from "./builders/events";
import { buildPomodoroSession } from "./builders/pomodoroSessions";
import { createTestServices } from "./services";

/** The builders supply the fields that are left out. */
export interface TestRecords {
    achievements?: Partial<Achievement>[];
    bookmarks?: Partial<Bookmark>[];
    events?: Partial<CalendarEvent>[];
    sessions?: Partial<PomodoroSession>[];
}

/** Returns services whose database holds the records. A time without an offset is local time in `options.timeZone`. */
export async function createServicesWithRecords(
    { achievements = [], bookmarks = [], events = [], sessions = [] }: TestRecords,
    options?: Parameters<typeof createTestServices>[0],
) {
    const services = await createTestServices(options);
    for (const fields of achievements) await saveAchievement(services, buildAchievement(fields));
    for (const fields of bookmarks) await saveBookmark(services, buildBookmark(fields));
    for (const fields of events) await saveEvent(services, buildEvent(fields));
    await services.database.write((db) => insertRows(db, pomodoroSessions, sessions.map(buildPomodoroSession)));
    return services;
}
