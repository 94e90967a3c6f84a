import { router } from "expo-router";
import { CalendarBlankIcon } from "phosphor-react-native/src/icons/CalendarBlank";
import { FunnelSimpleIcon } from "phosphor-react-native/src/icons/FunnelSimple";
import { PlusIcon } from "phosphor-react-native/src/icons/Plus";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { Button } from "@/components/ui/Button";
import { EmptyState } from "@/components/ui/EmptyState";
import { Row } from "@/components/ui/Flex";

interface EmptyDayProps {
    isFiltered: boolean;
    isMonthEmpty: boolean;
    onCreate: () => void;
}

export function EmptyDay({ isFiltered, isMonthEmpty, onCreate }: EmptyDayProps): ReactElement {
    const { t } = useTranslation();
    const emptyPeriod = isMonthEmpty ? "month" : "day";
    const reason = isFiltered ? "filtered" : emptyPeriod;
    return (
        <EmptyState
            isCompact
            icon={isFiltered ? FunnelSimpleIcon : CalendarBlankIcon}
            title={t(isFiltered ? "calendar.empty.filteredTitle" : "calendar.empty.title")}
            message={t(`calendar.empty.${reason}`)}>
            <Row gap="sm" wraps justify="center">
                <Button
                    variant={reason === "month" ? "primary" : "secondary"}
                    icon={PlusIcon}
                    label={t("calendar.addEvent")}
                    onPress={onCreate}
                />
                {reason === "month" && (
                    <Button
                        variant="secondary"
                        label={t("calendar.empty.import")}
                        onPress={() => router.navigate("/calendar-import")}
                    />
                )}
            </Row>
        </EmptyState>
    );
}
