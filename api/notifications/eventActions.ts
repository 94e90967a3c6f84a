import type { Services } from "@/api/services";
import type { NotificationActionId, NotificationTarget } from "@/utils/notifications";

export async function handleEventAction(
    _services: Services,
    _actionId: NotificationActionId,
    _target: Extract<NotificationTarget, { kind: "event" }>,
): Promise<void> {}
