import type { NotificationEvent, Services } from "@/api/services";

import { handleEventAction } from "./eventActions";
import { handleMicroBreakAction } from "./microBreakActions";
import { reconcileNotifications } from "./reconcile";

/** Applies a Snooze or Done action and reconciles. It also runs in the background, without any screen. */
export async function handleNotificationEvent(services: Services, { type, target }: NotificationEvent): Promise<void> {
    if (type === "snooze" || type === "done") {
        if (target.kind === "event") await handleEventAction(services, type, target);
        if (target.kind === "microBreak") await handleMicroBreakAction(services, type, target);
    }
    await reconcileNotifications(services);
}
