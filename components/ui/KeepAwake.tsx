import { useKeepAwake } from "expo-keep-awake";
import { useIsFocused } from "expo-router";
import type { ReactElement } from "react";

function WakeLock(): null {
    // Android rejects the release if the activity has already been destroyed.
    useKeepAwake(undefined, { suppressDeactivateWarnings: true });
    return null;
}

/** Keeps the display on while it is mounted and its screen is in front. */
export function KeepAwake(): ReactElement | null {
    return useIsFocused() ? <WakeLock /> : null;
}
