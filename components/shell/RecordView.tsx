import type { UseQueryResult } from "@tanstack/react-query";
import type { ReactElement } from "react";

import { QueryView } from "@/components/ui/QueryView";
import { Screen } from "@/components/ui/Screen";

import { NotFoundScreen } from "./NotFoundScreen";

interface RecordViewProps<Row> {
    /** Shown while the record is loading or has failed to load. */
    title: string;
    query: UseQueryResult<Row | null>;
    /** Renders the whole screen. */
    children: (record: Row) => ReactElement;
}

/** The loading, error and not-found states of a screen that shows one record. */
export function RecordView<Row>({ title, query, children }: RecordViewProps<Row>): ReactElement {
    if (query.data === null) return <NotFoundScreen />;
    if (query.data !== undefined) return children(query.data);
    return (
        <Screen title={title}>
            <QueryView query={query}>{() => null}</QueryView>
        </Screen>
    );
}
