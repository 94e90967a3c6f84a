import { addMinutes } from "date-fns/addMinutes";

import { SINGLETON_ID } from "@/api/database/queries";
import { breakSettings } from "@/api/database/schema/breakSettings";
import { writeAndReconcile } from "@/api/notifications/reconcile";
import type { Services } from "@/api/services";
import { isInActiveWindow } from "@/utils/breakSchedule";
import { BREAK_SNOOZE_MIN, type BreakSettings, breakSettingsSchema, type Exercise } from "@/utils/microBreaks";
import { getPeriodRange } from "@/utils/periods";

import { selectBreakSettings, selectRotatedSettings } from "./schedule";

export function getBreakSettings({ database, clock }: Services): Promise<BreakSettings> {
    return database.read((db) => selectBreakSettings(db, clock.getCurrentTime()));
}

/** The rotation advances under the previous schedule before `changes` apply. */
export function updateBreakSettings(services: Services, changes: Partial<BreakSettings>): Promise<void> {
    return writeAndReconcile(services, async (db) => {
        const settings = await selectRotatedSettings(db, services.clock.getCurrentTime());
        const row = { ...breakSettingsSchema.parse({ ...settings, ...changes }), id: SINGLETON_ID };
        await db.insert(breakSettings).values(row).onConflictDoUpdate({ target: breakSettings.id, set: row });
    });
}

/** Also ends a pause and cancels a snoozed break. */
export function setBreaksEnabled(services: Services, enabled: boolean): Promise<void> {
    return updateBreakSettings(services, { enabled, pausedUntil: null, snooze: null });
}

/** Pauses until tomorrow, or resumes at once. Also cancels a snoozed break. */
export function setBreaksPaused(services: Services, isPaused: boolean): Promise<void> {
    const tomorrow = getPeriodRange("day", services.clock.getCurrentTime()).end;
    return updateBreakSettings(services, { pausedUntil: isPaused ? tomorrow.toISOString() : null, snooze: null });
}

/** Resolves to false if the snoozed break falls outside the active window, where it does not fire. */
export async function snoozeBreak(services: Services, exercise: Exercise): Promise<boolean> {
    const snoozeTime = addMinutes(services.clock.getCurrentTime(), BREAK_SNOOZE_MIN);
    await updateBreakSettings(services, { snooze: { exercise, at: snoozeTime.toISOString() } });
    return isInActiveWindow(await getBreakSettings(services), snoozeTime);
}
