import {
    keepPreviousData,
    type QueryKey,
    useInfiniteQuery,
    useQuery,
    type UseQueryResult,
} from "@tanstack/react-query";
import { useIsFocused } from "expo-router";
import { useMemo } from "react";

import type { Page } from "@/api/database/queries";
import type { Services } from "@/api/services";
import { useServices } from "@/contexts/services";

const PAGE_SIZE = 40;

interface ReadOptions {
    enabled?: boolean;
    /** Shows the result of the previous key while a new one loads, so that a filter or period change does not flash. */
    keepsPreviousData?: boolean;
}

/**
 * A covered screen neither refetches nor re-renders until it is shown again. It stays subscribed, because react-query
 * removes a query without observers after five minutes, and reloading it would unmount a form with unsaved input.
 */
function useFocusOptions(enabled = true): { enabled: boolean; notifyOnChangeProps: [] | undefined } {
    const isFocused = useIsFocused();
    return { enabled: enabled && isFocused, notifyOnChangeProps: isFocused ? undefined : [] };
}

/** Runs an `api/` query while the calling screen is in front. */
export function useRead<Data>(
    queryKey: QueryKey,
    readData: (services: Services) => Promise<Data>,
    { enabled, keepsPreviousData }: ReadOptions = {},
): UseQueryResult<Data> {
    const services = useServices();
    return useQuery({
        queryKey,
        queryFn: () => readData(services),
        placeholderData: keepsPreviousData ? keepPreviousData : undefined,
        ...useFocusOptions(enabled),
    });
}

export interface PagedQuery<Row> {
    data: Row[] | undefined;
    isError: boolean;
    refetch: () => unknown;
    hasNextPage: boolean;
    loadNextPage: () => void;
}

/** Runs an `api/` query one page at a time, and returns the rows loaded so far. */
export function usePagedRead<Row>(
    queryKey: QueryKey,
    readPage: (services: Services, page: Page) => Promise<Row[]>,
): PagedQuery<Row> {
    const services = useServices();
    const { data, isError, refetch, hasNextPage, fetchNextPage } = useInfiniteQuery({
        queryKey,
        queryFn: ({ pageParam }) => readPage(services, { offset: pageParam, limit: PAGE_SIZE }),
        initialPageParam: 0,
        getNextPageParam: (lastPage, pages) => (lastPage.length === PAGE_SIZE ? pages.length * PAGE_SIZE : undefined),
        placeholderData: keepPreviousData,
        ...useFocusOptions(),
    });
    const rows = useMemo(() => data?.pages.flat(), [data]);

    function loadNextPage(): void {
        if (hasNextPage) void fetchNextPage({ cancelRefetch: false });
    }

    return { data: rows, isError, refetch, hasNextPage, loadNextPage };
}
