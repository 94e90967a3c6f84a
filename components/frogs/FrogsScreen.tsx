import { ListChecksIcon } from "phosphor-react-native/src/icons/ListChecks";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";

import { Button } from "@/components/ui/Button";
import { EmptyState } from "@/components/ui/EmptyState";
import { Column } from "@/components/ui/Flex";
import { PeriodStepper } from "@/components/ui/PeriodStepper";
import { QueryView } from "@/components/ui/QueryView";
import { Screen } from "@/components/ui/Screen";
import { SegmentedControl } from "@/components/ui/SegmentedControl";
import { useToday } from "@/hooks/useClock";
import { useFrogs } from "@/hooks/useFrogs";
import { createEmptyFrog, type Frog, FROG_PERIODS, type FrogPeriod } from "@/utils/frogs";
import { getPeriodKey, getPeriodRange, shiftPeriod } from "@/utils/periods";

import { CarryOverSection } from "./CarryOverSection";
import { FrogSheet } from "./FrogSheet";
import { FrogSlots } from "./FrogSlots";
import { FrogSummary } from "./FrogSummary";
import { RecentPeriods } from "./RecentPeriods";

export function FrogsScreen(): ReactElement {
    const { t } = useTranslation();
    const [period, setPeriod] = useState<FrogPeriod>("day");
    const [offset, setOffset] = useState(0);
    const [editedFrog, setEditedFrog] = useState<Frog>();
    const date = shiftPeriod(period, useToday(), offset);
    const periodKey = getPeriodKey(period, date);
    const frogsQuery = useFrogs(period, periodKey);
    const isCurrent = offset === 0;

    function selectPeriod(selectedPeriod: FrogPeriod): void {
        setPeriod(selectedPeriod);
        setOffset(0);
    }

    function renderFrogs(frogs: Frog[]): ReactElement {
        if (!isCurrent && frogs.length === 0) {
            return (
                <EmptyState
                    icon={ListChecksIcon}
                    title={t(`frogs.past.title.${period}`)}
                    message={t("frogs.past.message")}>
                    <Button label={t(`frogs.past.action.${period}`)} onPress={() => setOffset(0)} />
                </EmptyState>
            );
        }
        return (
            <>
                <FrogSummary period={period} frogs={frogs} isCurrent={isCurrent} />
                <FrogSlots
                    frogs={frogs}
                    date={date}
                    isCurrent={isCurrent}
                    onAdd={(slot) => setEditedFrog(createEmptyFrog(period, periodKey, slot))}
                    onEdit={setEditedFrog}
                />
                {isCurrent && <CarryOverSection period={period} date={date} currentFrogs={frogs} />}
            </>
        );
    }

    return (
        <Screen title={t("frogs.title")}>
            <Column>
                <SegmentedControl
                    values={FROG_PERIODS}
                    selectedValue={period}
                    getLabel={(value) => t(`common.period.${value}`)}
                    onChange={selectPeriod}
                />
                <PeriodStepper period={period} offset={offset} onChange={setOffset} />
            </Column>
            <QueryView query={frogsQuery}>{renderFrogs}</QueryView>
            <RecentPeriods period={period} selectedOffset={offset} onSelect={setOffset} />
            {editedFrog && (
                <FrogSheet
                    frog={editedFrog}
                    range={getPeriodRange(period, date)}
                    onClose={() => setEditedFrog(undefined)}
                />
            )}
        </Screen>
    );
}
