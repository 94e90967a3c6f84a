import { useQuery, useQueryClient } from "@tanstack/react-query";

import { getCachedRate } from "@/api/rateCache";
import { UnsupportedCurrencyError } from "@/api/rateErrors";
import { fetchRate, saveManualRate } from "@/api/rates";
import { useServices } from "@/contexts/services";
import { type CachedRate, type CurrencyPair, isRateStale, type RateInput } from "@/utils/rates";

import { createQueryKey, invalidateResources, type Resource } from "./queryKeys";
import { useRead } from "./useRead";
import { useWrite, type Write } from "./useWrite";

const CHANGED_RESOURCES: Resource[] = ["rates", "jobEvaluations"];

interface RateState {
    /** "ready" also for a pair of equal currencies, which needs no rate. */
    status: "ready" | "loading" | "offline" | "unsupported";
    cachedRate: CachedRate | undefined;
    retryFetch: () => void;
}

/** Returns the cached rate at once, and fetches in the background if it is missing or stale. */
export function useRate(pair: CurrencyPair): RateState {
    const services = useServices();
    const queryClient = useQueryClient();
    const needsRate = pair.base !== pair.quote;
    const { data: cachedRate, isPending } = useRead(
        createQueryKey(["rates"], "cached", pair),
        () => getCachedRate(services, pair),
        { enabled: needsRate },
    );
    const { error, isFetching, refetch } = useQuery({
        queryKey: createQueryKey([], "rateFetch", pair),
        async queryFn() {
            const fetchedRate = await fetchRate(services, pair);
            await invalidateResources(queryClient, CHANGED_RESOURCES);
            return fetchedRate;
        },
        enabled: needsRate && !isPending && (!cachedRate || isRateStale(cachedRate, services.clock.getCurrentTime())),
        staleTime: 0,
    });

    function getStatus(): RateState["status"] {
        if (!needsRate || cachedRate) return "ready";
        if (!error || isFetching) return "loading";
        return error instanceof UnsupportedCurrencyError ? "unsupported" : "offline";
    }

    return { status: getStatus(), cachedRate: cachedRate ?? undefined, retryFetch: () => void refetch() };
}

export function useSaveManualRate(): Write<RateInput, CachedRate> {
    return useWrite(saveManualRate, CHANGED_RESOURCES);
}
