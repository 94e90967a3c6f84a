import { PlusIcon } from "phosphor-react-native/src/icons/Plus";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { DividedGroup } from "@/components/ui/Divider";
import { IconButton } from "@/components/ui/IconButton";
import { ListRow } from "@/components/ui/ListRow";
import { Section } from "@/components/ui/Section";
import { useCarryOverFrog, useFrogs } from "@/hooks/useFrogs";
import { type Frog, type FrogPeriod, listCarryOverCandidates } from "@/utils/frogs";
import { getPeriodKey, shiftPeriod } from "@/utils/periods";

interface CarryOverSectionProps {
    period: FrogPeriod;
    /** A day in the period of `currentFrogs`. */
    date: Date;
    currentFrogs: Frog[];
}

/** Offers the unfinished frogs of the previous period while there is a free slot. */
export function CarryOverSection({ period, date, currentFrogs }: CarryOverSectionProps): ReactElement | null {
    const { t } = useTranslation();
    const { data: previousFrogs = [] } = useFrogs(period, getPeriodKey(period, shiftPeriod(period, date, -1)));
    const carryOverFrog = useCarryOverFrog();
    const candidates = listCarryOverCandidates(previousFrogs, currentFrogs);
    if (candidates.length === 0) return null;
    return (
        <Section title={t(`frogs.carryOver.title.${period}`)}>
            <DividedGroup>
                {candidates.map((frog) => (
                    <ListRow
                        key={frog.id}
                        label={frog.text}
                        accessory={
                            <IconButton
                                icon={PlusIcon}
                                label={t("frogs.carryOver.add", { text: frog.text })}
                                onPress={() => carryOverFrog.mutate({ frog, periodKey: getPeriodKey(period, date) })}
                            />
                        }
                    />
                ))}
            </DividedGroup>
        </Section>
    );
}
