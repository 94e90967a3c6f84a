import {
    keepPreviousData,
    type QueryKey,
    useInfiniteQuery,
    useQuery,
    useQueryClient,
    type UseQueryResult,
} from "@tanstack/react-query";
import { useNavigation, useNavigationContainerRef } from "expo-router";
import { useEffect, useMemo } from "react";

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
 * Returns the `enabled` option of a query. It is a function, so that covering a screen does not re-render every
 * component that reads. The query stays subscribed, because react-query removes one without observers after five
 * minutes, and reloading it would unmount a form with unsaved input.
 */
function useEnabledInFront(enabled = true): () => boolean {
    const navigation = useNavigation();
    return () => enabled && navigation.isFocused();
}

/** After each navigation, runs the queries that went stale while their screen was covered. Call it once. */
export function useRefetchOnNavigation(): void {
    const queryClient = useQueryClient();
    const navigationRef = useNavigationContainerRef();
    useEffect(
        () =>
            navigationRef.addListener("state", () =>
                queryClient.refetchQueries(
                    { type: "active", predicate: (query) => query.isStaleByTime(Infinity) },
                    { cancelRefetch: false },
                ),
            ),
        [navigationRef, queryClient],
    );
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
        enabled: useEnabledInFront(enabled),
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
    const isEnabled = useEnabledInFront();
    const { data, isError, refetch, hasNextPage, fetchNextPage } = useInfiniteQuery({
        queryKey,
        queryFn: ({ pageParam }) => readPage(services, { offset: pageParam, limit: PAGE_SIZE }),
        initialPageParam: 0,
        getNextPageParam: (lastPage, pages) => (lastPage.length === PAGE_SIZE ? pages.length * PAGE_SIZE : undefined),
        placeholderData: keepPreviousData,
        enabled: isEnabled,
    });
    const rows = useMemo(() => data?.pages.flat(), [data]);

    function loadNextPage(): void {
        if (hasNextPage && isEnabled()) void fetchNextPage({ cancelRefetch: false });
    }

    return { data: rows, isError, refetch, hasNextPage, loadNextPage };
}
