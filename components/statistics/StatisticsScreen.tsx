import { type ReactElement, useDeferredValue, useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { PeriodStepper } from "@/components/ui/PeriodStepper";
import { QueryView } from "@/components/ui/QueryView";
import { Screen } from "@/components/ui/Screen";
import { SegmentedControl } from "@/components/ui/SegmentedControl";
import { useStatistics } from "@/hooks/useStatistics";
import { type Period, PERIODS } from "@/utils/periods";

import { MetricList } from "./MetricList";

export function StatisticsScreen(): ReactElement {
    const { t } = useTranslation();
    const [period, setPeriod] = useState<Period>("week");
    const [offset, setOffset] = useState(0);
    const statisticsQuery = useStatistics(period, offset);
    // The controls respond before the charts render, also when the period is cached.
    const statistics = useDeferredValue(statisticsQuery.data);

    function selectPeriod(selectedPeriod: Period): void {
        setPeriod(selectedPeriod);
        setOffset(0);
    }

    return (
        <Screen title={t("statistics.title")} scrolls={false}>
            <View>
                <SegmentedControl
                    values={PERIODS}
                    selectedValue={period}
                    getLabel={(value) => t(`common.period.${value}`)}
                    onChange={selectPeriod}
                />
                <PeriodStepper period={period} offset={offset} onChange={setOffset} />
            </View>
            <QueryView query={statisticsQuery}>{() => statistics && <MetricList statistics={statistics} />}</QueryView>
        </Screen>
    );
}
