import type { Services } from "@/api/services";
import type { NotificationActionId, NotificationTarget } from "@/utils/notifications";

export async function handleMicroBreakAction(
    _services: Services,
    _actionId: NotificationActionId,
    _target: Extract<NotificationTarget, { kind: "microBreak" }>,
): Promise<void> {}
