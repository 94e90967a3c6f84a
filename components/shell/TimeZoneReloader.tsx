import { useIsMutating } from "@tanstack/react-query";
import { useEffect } from "react";

import { usePreferences } from "@/contexts/preferences";
import { useIsReloadBlocked } from "@/contexts/reloadBlocks";
import { useServices } from "@/contexts/services";

interface TimeZoneReloaderProps {
    /** The device's zone when the JavaScript runtime started. */
    launchTimeZone: string;
    reloadApp: () => unknown;
}

/**
 * On Hermes, Date keeps the zone in which the runtime started, and React Native offers no way to reset it. After the
 * device's zone changes, this component reloads the app as soon as no input or write would be lost.
 */
export function TimeZoneReloader({ launchTimeZone, reloadApp }: TimeZoneReloaderProps): null {
    const { device } = useServices();
    const { timeZone } = usePreferences();
    const isBlocked = useIsReloadBlocked();
    const pendingWriteCount = useIsMutating();
    const isReloadDue = timeZone !== launchTimeZone && !isBlocked && pendingWriteCount === 0;

    useEffect(() => {
        if (!isReloadDue) return;
        // In the background, a reload could interrupt the handler of a notification's button.
        if (device.isInForeground()) reloadApp();
        return device.subscribeToForeground(reloadApp);
    }, [isReloadDue, device, reloadApp]);

    return null;
}
