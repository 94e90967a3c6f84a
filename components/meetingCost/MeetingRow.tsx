import { TrashIcon } from "phosphor-react-native/src/icons/Trash";
import { memo, type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";

import { ListRow } from "@/components/ui/ListRow";
import { MenuSheet } from "@/components/ui/MenuSheet";
import { useToday } from "@/hooks/useClock";
import { useFormatter } from "@/hooks/useFormatter";
import { useDeleteMeetingLog } from "@/hooks/useMeetings";
import type { MeetingLog } from "@/utils/meetingCost";

export const MeetingRow = memo(function MeetingRow({ entry }: { entry: MeetingLog }): ReactElement {
    const { t } = useTranslation();
    const { formatDay, formatDuration, formatMoney } = useFormatter();
    const today = useToday();
    const deleteEntry = useDeleteMeetingLog();
    const [isMenuOpen, setIsMenuOpen] = useState(false);
    const title = entry.title || t("meetingCost.log.untitled");
    const caption = t("meetingCost.log.entry", {
        day: formatDay(new Date(entry.date), today),
        count: entry.attendees,
        duration: formatDuration(entry.minutes),
    });
    const deleteItem = {
        icon: TrashIcon,
        label: t("common.delete"),
        isDestructive: true,
        onPress: () => deleteEntry.mutate(entry.id),
    };
    return (
        <>
            <ListRow
                label={title}
                caption={caption}
                value={formatMoney(entry.cost, entry.currency)}
                onPress={() => setIsMenuOpen(true)}
            />
            {isMenuOpen && <MenuSheet title={title} items={[deleteItem]} onClose={() => setIsMenuOpen(false)} />}
        </>
    );
});
