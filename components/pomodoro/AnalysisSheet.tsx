import { ChartBarIcon } from "phosphor-react-native/src/icons/ChartBar";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";

import { EmptyState } from "@/components/ui/EmptyState";
import { QueryView } from "@/components/ui/QueryView";
import { SegmentedControl } from "@/components/ui/SegmentedControl";
import { Sheet } from "@/components/ui/Sheet";
import { useToday } from "@/hooks/useClock";
import { useSessionAnalysis } from "@/hooks/usePomodoro";
import { shiftPeriod } from "@/utils/periods";

import { AnalysisFigures } from "./AnalysisFigures";

const DAY_COUNTS = ["7", "30", "90"];

export function AnalysisSheet({ onClose }: { onClose: () => void }): ReactElement {
    const { t } = useTranslation();
    const [dayCount, setDayCount] = useState("30");
    const end = shiftPeriod("day", useToday(), 1);
    const analysisQuery = useSessionAnalysis({ start: shiftPeriod("day", end, -Number(dayCount)), end });
    return (
        <Sheet title={t("pomodoro.analysis.title")} onClose={onClose}>
            <SegmentedControl
                values={DAY_COUNTS}
                selectedValue={dayCount}
                getLabel={(value) => t("pomodoro.analysis.dayCount", { count: Number(value) })}
                onChange={setDayCount}
            />
            <QueryView query={analysisQuery}>
                {(analysis) =>
                    analysis.sessionCount > 0 ? (
                        <AnalysisFigures analysis={analysis} />
                    ) : (
                        <EmptyState
                            icon={ChartBarIcon}
                            title={t("pomodoro.analysis.emptyTitle")}
                            message={t("pomodoro.analysis.emptyMessage")}
                        />
                    )
                }
            </QueryView>
        </Sheet>
    );
}
