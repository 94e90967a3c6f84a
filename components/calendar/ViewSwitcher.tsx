import { CaretLeftIcon } from "phosphor-react-native/src/icons/CaretLeft";
import { CaretRightIcon } from "phosphor-react-native/src/icons/CaretRight";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { Column, Row } from "@/components/ui/Flex";
import { IconButton } from "@/components/ui/IconButton";
import { SegmentedControl } from "@/components/ui/SegmentedControl";
import { SPACING } from "@/constants/layout";
import { CALENDAR_VIEWS } from "@/utils/calendarViews";
import type { Period } from "@/utils/periods";

import type { CalendarViewProps } from "./viewProps";

interface ViewSwitcherProps extends Pick<CalendarViewProps, "onStep"> {
    view: Period;
    onChange: (view: Period) => void;
}

export function ViewSwitcher({ view, onChange, onStep }: ViewSwitcherProps): ReactElement {
    const { t } = useTranslation();
    return (
        <Row style={styles.row}>
            <Column grows style={styles.views}>
                <SegmentedControl
                    values={CALENDAR_VIEWS}
                    selectedValue={view}
                    getLabel={(value) => t(`common.period.${value}`)}
                    onChange={onChange}
                />
            </Column>
            <IconButton
                variant="plain"
                icon={CaretLeftIcon}
                label={t(`common.previousPeriod.${view}`)}
                onPress={() => onStep(-1)}
            />
            <IconButton
                variant="plain"
                icon={CaretRightIcon}
                label={t(`common.nextPeriod.${view}`)}
                onPress={() => onStep(1)}
            />
        </Row>
    );
}

const styles = StyleSheet.create({
    row: { marginRight: -SPACING.xs },
    views: { marginRight: SPACING.xs },
});
