import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { CardGap, List } from "@/components/ui/List";
import { QueryView } from "@/components/ui/QueryView";
import { Sheet } from "@/components/ui/Sheet";
import { useJobEvaluations } from "@/hooks/useJobEvaluations";

import { JobCard } from "./JobCard";

interface JobPickerSheetProps {
    /** The job that the selected one is compared with. */
    excludedId: string;
    onSelect: (id: string) => void;
    onClose: () => void;
}

export function JobPickerSheet({ excludedId, onSelect, onClose }: JobPickerSheetProps): ReactElement {
    const { t } = useTranslation();
    const evaluationsQuery = useJobEvaluations();

    function selectJob(id: string): void {
        onClose();
        onSelect(id);
    }

    return (
        <Sheet title={t("workValue.compare.pickJob")} scrolls={false} onClose={onClose}>
            <QueryView query={evaluationsQuery}>
                {(evaluations) => (
                    <List
                        data={evaluations.filter(({ id }) => id !== excludedId)}
                        keyExtractor={({ id }) => id}
                        renderItem={({ item }) => (
                            <JobCard
                                evaluation={item}
                                highestScore={evaluations[0]?.score ?? null}
                                onSelect={selectJob}
                            />
                        )}
                        ItemSeparatorComponent={CardGap}
                        onEndReached={evaluationsQuery.loadNextPage}
                    />
                )}
            </QueryView>
        </Sheet>
    );
}
