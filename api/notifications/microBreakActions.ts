import { logBreak } from "@/api/microBreaks/logs";
import { snoozeBreak } from "@/api/microBreaks/settings";
import type { Services } from "@/api/services";
import { createId } from "@/utils/ids";
import { exerciseSchema } from "@/utils/microBreaks";
import type { NotificationActionId, NotificationTarget } from "@/utils/notifications";

export async function handleMicroBreakAction(
    services: Services,
    actionId: NotificationActionId,
    target: Extract<NotificationTarget, { kind: "microBreak" }>,
): Promise<void> {
    const exercise = exerciseSchema.parse(target.exercise);
    await (actionId === "done" ? logBreak(services, { id: createId(), exercise }) : snoozeBreak(services, exercise));
}
