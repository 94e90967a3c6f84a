import type { UseQueryResult } from "@tanstack/react-query";

import { getNotificationStatus, type NotificationStatus } from "@/api/notifications/reconcile";
import { repairNotifications } from "@/api/notifications/repair";

import { createQueryKey } from "./queryKeys";
import { useRead } from "./useRead";
import { useWrite, type Write } from "./useWrite";

export function useNotificationStatus(): UseQueryResult<NotificationStatus> {
    return useRead(createQueryKey(["notificationStatus"], "current"), getNotificationStatus);
}

export function useRepairNotifications(): Write {
    return useWrite(repairNotifications, []);
}
