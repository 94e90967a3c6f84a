import type { ReactNode } from "react";

import { QueryView } from "@/components/ui/QueryView";
import { Screen } from "@/components/ui/Screen";

import { NotFoundScreen } from "./NotFoundScreen";

interface RecordGateProps<Row> {
    /** The header shown until the record has loaded. */
    title: string;
    query: { data: Row | null | undefined; isError: boolean; refetch: () => unknown };
    children: (record: Row) => ReactNode;
}

/** Renders the loading, error and not-found screens of a route that shows one record. */
export function RecordGate<Row>({ title, query, children }: RecordGateProps<Row>): ReactNode {
    if (query.data === null) return <NotFoundScreen />;
    if (query.data !== undefined) return children(query.data);
    return (
        <Screen title={title}>
            <QueryView query={query}>{() => null}</QueryView>
        </Screen>
    );
}
