import { useQuery, type UseQueryResult } from "@tanstack/react-query";

import { getSettings } from "@/api/settings";
import { updateSettings } from "@/api/updateSettings";
import { useServices } from "@/contexts/services";
import type { Settings } from "@/utils/settings";

import { createQueryKey } from "./queryKeys";
import { useWrite, type Write } from "./useWrite";

/** The app's first query: it opens the database, and it runs above the navigator, so it cannot use `useRead`. */
export function useSettingsQuery(): UseQueryResult<Settings> {
    const services = useServices();
    return useQuery({
        queryKey: createQueryKey(["settings"], "current"),
        queryFn: () => getSettings(services),
        retryOnMount: false,
    });
}

export function useSettings(): Settings {
    const { data } = useSettingsQuery();
    if (!data) throw new Error("useSettings was called outside StartupGate, before the settings query resolved");
    return data;
}

export function useUpdateSettings(): Write<Partial<Settings>> {
    return useWrite(updateSettings, ["settings"]);
}
