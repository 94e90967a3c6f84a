import { useLocalSearchParams } from "expo-router";
import { ScalesIcon } from "phosphor-react-native/src/icons/Scales";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { RecordGate } from "@/components/shell/RecordGate";
import { EmptyState } from "@/components/ui/EmptyState";
import { Screen } from "@/components/ui/Screen";
import { useJobEvaluation } from "@/hooks/useJobEvaluations";
import { useRate } from "@/hooks/useRates";
import { useSettings } from "@/hooks/useSettings";
import { getRequiredPair } from "@/utils/jobComparison";
import { isScored, type JobEvaluation } from "@/utils/jobEvaluations";

import { ComparisonResult } from "./ComparisonResult";
import { RateNotice } from "./RateNotice";

/** Blocks the comparison until it has every rate that it needs. */
function RateGate({ first, second }: { first: JobEvaluation; second: JobEvaluation }): ReactElement {
    const { t } = useTranslation();
    const pair = getRequiredPair(first, second, useSettings().currency);
    const { status, cachedRate } = useRate(pair);
    if (status === "ready" && isScored(first) && isScored(second)) {
        return <ComparisonResult jobs={[first, second]} cachedRate={cachedRate} />;
    }
    return (
        <Screen title={t("workValue.compare.title")}>
            <RateNotice pair={pair} />
            {status !== "loading" && (
                <EmptyState
                    icon={ScalesIcon}
                    title={t("workValue.compare.blocked.title")}
                    message={t("workValue.compare.blocked.message", pair)}
                />
            )}
        </Screen>
    );
}

export function CompareScreen(): ReactElement {
    const { t } = useTranslation();
    const { firstId, secondId } = useLocalSearchParams();
    const firstQuery = useJobEvaluation(String(firstId));
    const secondQuery = useJobEvaluation(String(secondId));
    const title = t("workValue.compare.title");
    return (
        <RecordGate title={title} query={firstQuery}>
            {(first) => (
                <RecordGate title={title} query={secondQuery}>
                    {(second) => <RateGate first={first} second={second} />}
                </RecordGate>
            )}
        </RecordGate>
    );
}
