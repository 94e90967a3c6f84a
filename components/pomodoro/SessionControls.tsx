import { LightningIcon } from "phosphor-react-native/src/icons/Lightning";
import { PauseIcon } from "phosphor-react-native/src/icons/Pause";
import { PlayIcon } from "phosphor-react-native/src/icons/Play";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { Button } from "@/components/ui/Button";
import { Row } from "@/components/ui/Flex";
import { PillButton } from "@/components/ui/PillButton";
import { useConfirm } from "@/contexts/confirm";
import { useSessionAction } from "@/hooks/usePomodoro";
import type { PomodoroSession } from "@/utils/pomodoro";

/** The controls of a running or paused session. */
export function SessionControls({ session }: { session: PomodoroSession }): ReactElement {
    const { t } = useTranslation();
    const requestConfirmation = useConfirm();
    const sessionAction = useSessionAction();
    const mainAction = session.state === "running" ? "pause" : "resume";

    async function confirmAbandon(): Promise<void> {
        const isConfirmed = await requestConfirmation({
            title: t("pomodoro.abandon.title"),
            message: t("pomodoro.abandon.message"),
            confirmLabel: t("pomodoro.abandon.confirm"),
            cancelLabel: t("pomodoro.abandon.cancel"),
            isDestructive: true,
        });
        if (isConfirmed) sessionAction.mutate("abandon");
    }

    return (
        <>
            <PillButton
                icon={LightningIcon}
                label={t("pomodoro.distracted")}
                count={session.distractions}
                accessibilityLabel={`${t("pomodoro.distracted")}, ${session.distractions}`}
                onPress={() => sessionAction.mutate("addDistraction")}
            />
            <Row gap="sm" align="stretch">
                <Button grows variant="secondary" label={t("pomodoro.abandon.action")} onPress={confirmAbandon} />
                <Button
                    grows
                    icon={mainAction === "pause" ? PauseIcon : PlayIcon}
                    label={t(`pomodoro.${mainAction}`)}
                    onPress={() => sessionAction.mutate(mainAction)}
                />
            </Row>
        </>
    );
}
