import { ClockIcon } from "phosphor-react-native/src/icons/Clock";
import { FlagCheckeredIcon } from "phosphor-react-native/src/icons/FlagCheckered";
import { LightningIcon } from "phosphor-react-native/src/icons/Lightning";
import { TimerIcon } from "phosphor-react-native/src/icons/Timer";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { AppText } from "@/components/ui/AppText";
import { DeleteButton } from "@/components/ui/DeleteButton";
import { DividedGroup } from "@/components/ui/Divider";
import { ListRow } from "@/components/ui/ListRow";
import { Sheet } from "@/components/ui/Sheet";
import { useToday } from "@/hooks/useClock";
import { useFormatter } from "@/hooks/useFormatter";
import { useDeleteSession } from "@/hooks/usePomodoro";
import type { PomodoroSession } from "@/utils/pomodoro";

interface SessionSheetProps {
    session: PomodoroSession;
    onClose: () => void;
}

export function SessionSheet({ session, onClose }: SessionSheetProps): ReactElement {
    const { t } = useTranslation();
    const { formatDay, formatTime, formatDuration, formatNumber } = useFormatter();
    const today = useToday();
    const deleteSession = useDeleteSession();
    const start = new Date(session.start);
    return (
        <Sheet
            title={t("pomodoro.session.title")}
            actions={<DeleteButton onPress={() => deleteSession.mutate(session.id, { onSuccess: onClose })} />}
            onClose={onClose}>
            {session.title ? <AppText variant="lead">{session.title}</AppText> : null}
            <DividedGroup>
                <ListRow
                    icon={ClockIcon}
                    label={t("pomodoro.session.started")}
                    value={`${formatDay(start, today)} · ${formatTime(start)}`}
                />
                <ListRow
                    icon={TimerIcon}
                    label={t("pomodoro.session.focused")}
                    value={formatDuration(session.actualMin)}
                />
                <ListRow
                    icon={LightningIcon}
                    label={t("pomodoro.session.distractions")}
                    value={formatNumber(session.distractions)}
                />
                <ListRow
                    icon={FlagCheckeredIcon}
                    label={t("pomodoro.session.result")}
                    value={t(`pomodoro.states.${session.state}`)}
                />
            </DividedGroup>
        </Sheet>
    );
}
