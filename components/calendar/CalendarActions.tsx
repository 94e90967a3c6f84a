import { isSameDay } from "date-fns/isSameDay";
import { router } from "expo-router";
import { CalendarDotIcon } from "phosphor-react-native/src/icons/CalendarDot";
import { CalendarDotsIcon } from "phosphor-react-native/src/icons/CalendarDots";
import { DownloadSimpleIcon } from "phosphor-react-native/src/icons/DownloadSimple";
import { ExportIcon } from "phosphor-react-native/src/icons/Export";
import { FunnelSimpleIcon } from "phosphor-react-native/src/icons/FunnelSimple";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";

import { DateTimeDialog } from "@/components/inputs/DateTimeDialog";
import { Chip } from "@/components/ui/Chip";
import { IconButton } from "@/components/ui/IconButton";
import { MenuButton } from "@/components/ui/MenuButton";
import { useExportCalendar } from "@/hooks/useCalendarFile";
import { useToday } from "@/hooks/useClock";
import { useIsCompact } from "@/hooks/useIsCompact";

import type { CalendarViewProps } from "./viewProps";

interface CalendarActionsProps extends Pick<CalendarViewProps, "selectedDay" | "onSelectDay"> {
    onEditFilter: () => void;
}

function TodayButton({ onPress }: { onPress: () => void }): ReactElement {
    const { t } = useTranslation();
    const label = t("common.today");
    return useIsCompact() ? (
        <IconButton icon={CalendarDotIcon} label={label} onPress={onPress} />
    ) : (
        <Chip isSelected label={label} onPress={onPress} />
    );
}

/** The buttons of the calendar's header. */
export function CalendarActions({ selectedDay, onSelectDay, onEditFilter }: CalendarActionsProps): ReactElement {
    const { t } = useTranslation();
    const today = useToday();
    const exportCalendar = useExportCalendar();
    const [isPickerOpen, setIsPickerOpen] = useState(false);
    return (
        <>
            {!isSameDay(selectedDay, today) && <TodayButton onPress={() => onSelectDay(today)} />}
            <MenuButton
                title={t("calendar.title")}
                items={[
                    { icon: FunnelSimpleIcon, label: t("calendar.filter.title"), onPress: onEditFilter },
                    { icon: CalendarDotsIcon, label: t("calendar.goToDate"), onPress: () => setIsPickerOpen(true) },
                    {
                        icon: DownloadSimpleIcon,
                        label: t("calendar.import"),
                        onPress: () => router.navigate("/calendar-import"),
                    },
                    { icon: ExportIcon, label: t("calendar.export"), onPress: () => exportCalendar.mutate() },
                ]}
            />
            {isPickerOpen && (
                <DateTimeDialog
                    title={t("calendar.goToDate")}
                    mode="date"
                    initialValue={selectedDay}
                    onSelect={onSelectDay}
                    onClose={() => setIsPickerOpen(false)}
                />
            )}
        </>
    );
}
