import { CaretLeftIcon } from "phosphor-react-native/src/icons/CaretLeft";
import { CaretRightIcon } from "phosphor-react-native/src/icons/CaretRight";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { SPACING } from "@/constants/layout";
import { useToday } from "@/hooks/useClock";
import { useFormatter } from "@/hooks/useFormatter";
import { type Period, shiftPeriod } from "@/utils/periods";

import { AppText } from "./AppText";
import { Row } from "./Flex";
import { IconButton } from "./IconButton";

interface PeriodStepperProps {
    period: Period;
    /** Periods from the current one: 0 is the current period, -1 the one before. It follows midnight by itself. */
    offset: number;
    onChange: (offset: number) => void;
}

export function PeriodStepper({ period, offset, onChange }: PeriodStepperProps): ReactElement {
    const { t } = useTranslation();
    const { formatPeriod } = useFormatter();
    const today = useToday();
    return (
        <Row style={styles.stepper}>
            <IconButton
                variant="plain"
                icon={CaretLeftIcon}
                label={t(`common.previousPeriod.${period}`)}
                onPress={() => onChange(offset - 1)}
            />
            <AppText aria-live="polite" align="center" style={styles.label}>
                {formatPeriod(period, shiftPeriod(period, today, offset), today)}
            </AppText>
            <IconButton
                variant="plain"
                icon={CaretRightIcon}
                label={t(`common.nextPeriod.${period}`)}
                disabled={offset >= 0}
                onPress={() => onChange(offset + 1)}
            />
        </Row>
    );
}

const styles = StyleSheet.create({
    stepper: { marginHorizontal: -SPACING.md },
    label: { flex: 1 },
});
