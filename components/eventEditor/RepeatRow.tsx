import { RepeatIcon } from "phosphor-react-native/src/icons/Repeat";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";

import { ListRow } from "@/components/ui/ListRow";
import { usePreferences } from "@/contexts/preferences";
import { describeRepeat } from "@/utils/repeatDescriptions";

import { CustomRepeatSheet } from "./CustomRepeatSheet";
import { type RepeatProps, RepeatPresetSheet } from "./RepeatPresetSheet";

/** "America/Los_Angeles" gives "Los Angeles". */
function getZoneCity(timeZone: string): string {
    return timeZone.slice(timeZone.lastIndexOf("/") + 1).replaceAll("_", " ");
}

export function RepeatRow({ event, onChange }: RepeatProps): ReactElement {
    const { t } = useTranslation();
    const { formatter, timeZone } = usePreferences();
    const [openSheet, setOpenSheet] = useState<"presets" | "custom">();
    const closeSheet = (): void => setOpenSheet(undefined);
    const repeatsInOtherZone = event.recurrenceRule !== null && !event.allDay && event.timeZone !== timeZone;
    return (
        <>
            <ListRow
                icon={RepeatIcon}
                label={t("eventEditor.fields.repeat")}
                caption={
                    repeatsInOtherZone
                        ? t("eventEditor.repeat.timeZone", { timeZone: getZoneCity(event.timeZone) })
                        : undefined
                }
                value={describeRepeat(event, t, formatter)}
                onPress={() => setOpenSheet("presets")}
            />
            {openSheet === "presets" && (
                <RepeatPresetSheet
                    event={event}
                    onChange={onChange}
                    onCustomize={() => setOpenSheet("custom")}
                    onClose={closeSheet}
                />
            )}
            {openSheet === "custom" && <CustomRepeatSheet event={event} onChange={onChange} onClose={closeSheet} />}
        </>
    );
}
