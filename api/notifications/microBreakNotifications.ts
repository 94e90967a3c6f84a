import { selectUpcomingBreaks } from "@/api/microBreaks/schedule";
import { memoize } from "@/utils/memoize";
import { type Exercise, EXERCISE_DURATIONS_SECONDS } from "@/utils/microBreaks";
import type { PlannedNotification } from "@/utils/notifications";

import type { NotificationContext } from "./context";

export async function deriveMicroBreakNotifications(
    { db, now, t }: NotificationContext,
    breakCount: number,
): Promise<PlannedNotification[]> {
    const breaks = await selectUpcomingBreaks(db, now, breakCount);
    const title = t("microBreak.notificationTitle");
    const getBody = memoize((exercise: Exercise) => {
        const duration = t("microBreak.seconds", { count: EXERCISE_DURATIONS_SECONDS[exercise] });
        return `${t(`microBreak.exercises.${exercise}.name`)} · ${duration}`;
    });
    return breaks.map(({ exercise, at }) => ({
        id: `microBreak:${at}`,
        fireAt: at,
        title,
        body: getBody(exercise),
        sound: true,
        vibrate: true,
        target: { kind: "microBreak", exercise },
        hasActions: true,
    }));
}
