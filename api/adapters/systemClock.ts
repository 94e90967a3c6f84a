import { getCalendars } from "expo-localization";

import type { Clock } from "@/api/services";

export const systemClock: Clock = {
    getCurrentTime: () => new Date(),
    getTimeZone: () => getCalendars()[0].timeZone ?? "UTC",
};
