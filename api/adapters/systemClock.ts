import { getCalendars } from "expo-localization";

import type { Clock } from "@/api/services";
import { memoize } from "@/utils/memoize";
import { resolveDeviceZone } from "@/utils/zoneOffsets";

const getUsableZone = memoize((deviceZone: string | null) => resolveDeviceZone(deviceZone, new Date().getFullYear()));

export const systemClock: Clock = {
    getCurrentTime: () => new Date(),
    getTimeZone: () => getUsableZone(getCalendars()[0].timeZone),
};
