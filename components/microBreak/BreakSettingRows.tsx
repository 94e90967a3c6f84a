import { BellIcon } from "phosphor-react-native/src/icons/Bell";
import { CalendarBlankIcon } from "phosphor-react-native/src/icons/CalendarBlank";
import { ClockIcon } from "phosphor-react-native/src/icons/Clock";
import { MoonIcon } from "phosphor-react-native/src/icons/Moon";
import { RepeatIcon } from "phosphor-react-native/src/icons/Repeat";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";

import { SwitchRow } from "@/components/inputs/SwitchRow";
import { DividedGroup } from "@/components/ui/Divider";
import { ListRow } from "@/components/ui/ListRow";
import { useClockValue } from "@/hooks/useClock";
import { useFormatter } from "@/hooks/useFormatter";
import { useSetBreaksEnabled, useSetBreaksPaused } from "@/hooks/useMicroBreaks";
import type { BreakSettings } from "@/utils/microBreaks";
import { parseTimeOfDay } from "@/utils/timeOfDay";
import { describeWeekdays } from "@/utils/weekdays";

import { ScheduleSheet } from "./ScheduleSheet";

export function BreakSettingRows({ settings }: { settings: BreakSettings }): ReactElement {
    const { t } = useTranslation();
    const formatter = useFormatter();
    const setEnabled = useSetBreaksEnabled();
    const setPaused = useSetBreaksPaused();
    const [isSheetOpen, setIsSheetOpen] = useState(false);
    const { enabled, intervalMin, fromTime, toTime, weekdays, pausedUntil } = settings;
    const isPaused = useClockValue((now) => pausedUntil !== null && pausedUntil > now.toISOString());
    const activeHours = [fromTime, toTime].map((time) => formatter.formatTime(parseTimeOfDay(time))).join(" – ");
    const openSheet = (): void => setIsSheetOpen(true);

    return (
        <>
            <DividedGroup>
                <SwitchRow
                    icon={BellIcon}
                    label={t("microBreak.enabled")}
                    isOn={enabled}
                    onChange={setEnabled.mutate}
                />
                <ListRow
                    icon={RepeatIcon}
                    label={t("microBreak.schedule.interval")}
                    value={formatter.formatDuration(intervalMin)}
                    onPress={openSheet}
                />
                <ListRow
                    icon={ClockIcon}
                    label={t("microBreak.schedule.window")}
                    value={activeHours}
                    onPress={openSheet}
                />
                <ListRow
                    icon={CalendarBlankIcon}
                    label={t("microBreak.schedule.weekdays")}
                    value={describeWeekdays(weekdays, formatter, t)}
                    onPress={openSheet}
                />
                {enabled && (
                    <SwitchRow
                        icon={MoonIcon}
                        label={t("microBreak.pause")}
                        isOn={isPaused}
                        onChange={setPaused.mutate}
                    />
                )}
            </DividedGroup>
            {isSheetOpen && <ScheduleSheet settings={settings} onClose={() => setIsSheetOpen(false)} />}
        </>
    );
}
