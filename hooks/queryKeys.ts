import type { QueryClient, QueryKey } from "@tanstack/react-query";

export type Resource =
    | "achievements"
    | "bookmarks"
    | "breakLogs"
    | "breakSettings"
    | "breathingLogs"
    | "delayedMessages"
    | "events"
    | "frogs"
    | "handoverChecklists"
    | "handoverTemplates"
    | "jobEvaluations"
    | "meetingLogs"
    | "meetingTimer"
    | "messageDraft"
    | "notificationStatus"
    | "phraseTemplates"
    | "pomodoroSessions"
    | "rates"
    | "salaryPresets"
    | "settings";

/** A key starts with every resource that the query reads, so that a write to any of them invalidates it. */
export function createQueryKey(resources: Resource[], name: string, ...parameters: unknown[]): QueryKey {
    return [resources, name, ...parameters];
}

/** Marks the queries that read any of `changedResources` as stale, and refetches those on screen. */
export function invalidateResources(queryClient: QueryClient, changedResources: Resource[]): Promise<void> {
    return queryClient.invalidateQueries({
        predicate: ({ queryKey: [resources] }) =>
            Array.isArray(resources) && changedResources.some((resource) => resources.includes(resource)),
    });
}
