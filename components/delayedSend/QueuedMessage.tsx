import { router } from "expo-router";
import { CheckIcon } from "phosphor-react-native/src/icons/Check";
import { CopyIcon } from "phosphor-react-native/src/icons/Copy";
import { HourglassMediumIcon } from "phosphor-react-native/src/icons/HourglassMedium";
import { PaperPlaneTiltIcon } from "phosphor-react-native/src/icons/PaperPlaneTilt";
import { PencilSimpleIcon } from "phosphor-react-native/src/icons/PencilSimple";
import { XIcon } from "phosphor-react-native/src/icons/X";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";

import { AppText } from "@/components/ui/AppText";
import { Button } from "@/components/ui/Button";
import { Card } from "@/components/ui/Card";
import { DividedGroup } from "@/components/ui/Divider";
import { Column } from "@/components/ui/Flex";
import { IconButton } from "@/components/ui/IconButton";
import { ListRow } from "@/components/ui/ListRow";
import { Screen } from "@/components/ui/Screen";
import { navigateBack } from "@/hooks/navigation";
import { useCancelMessage, useMarkMessageSent } from "@/hooks/useDelayedMessages";
import { useMessageStatus } from "@/hooks/useMessageStatus";
import { useShareMessage, useShareWhenDue } from "@/hooks/useShareMessage";
import { useSharing } from "@/hooks/useSharing";
import type { DelayedMessage } from "@/utils/delayedMessages";

import { CoolDownRing } from "./CoolDownProgress";
import { ExtendSheet } from "./ExtendSheet";

/** The screen of a cooling or ready message. */
export function QueuedMessage({ message }: { message: DelayedMessage }): ReactElement {
    const { t } = useTranslation();
    const { state, title, timeText } = useMessageStatus(message);
    const { copyText } = useSharing();
    const shareMessage = useShareMessage();
    const markMessageSent = useMarkMessageSent();
    const cancelMessage = useCancelMessage();
    const [isExtending, setIsExtending] = useState(false);
    useShareWhenDue([message]);

    const { id, body } = message;
    const isReady = state === "ready";
    const editAction = {
        icon: PencilSimpleIcon,
        label: t("common.edit"),
        onPress: () => router.navigate({ pathname: "/delayed-send/[id]/edit", params: { id } }),
    };
    const shareAction = {
        icon: PaperPlaneTiltIcon,
        label: t("delayedSend.detail.share"),
        onPress: () => shareMessage(message),
    };

    return (
        <Screen
            hasGlow
            title={title}
            actions={isReady && <IconButton {...editAction} />}
            footer={<Button {...(isReady ? shareAction : editAction)} />}>
            <Column align="center" gap="md">
                <CoolDownRing message={message} />
                <Column accessible>
                    <AppText variant="section" align="center">
                        {t(isReady ? "delayedSend.detail.readyTitle" : "delayedSend.sections.cooling")}
                    </AppText>
                    <AppText
                        variant="caption"
                        align="center">{`${t(`delayedSend.states.${state}`)} · ${timeText}`}</AppText>
                </Column>
            </Column>
            <Card>
                <AppText>{body}</AppText>
            </Card>
            <DividedGroup>
                <ListRow
                    icon={HourglassMediumIcon}
                    label={t("delayedSend.detail.extend")}
                    onPress={() => setIsExtending(true)}
                />
                {isReady && (
                    <ListRow icon={CopyIcon} label={t("delayedSend.detail.copy")} onPress={() => copyText(body)} />
                )}
                {isReady && (
                    <ListRow
                        icon={CheckIcon}
                        label={t("delayedSend.detail.markSent")}
                        onPress={() => markMessageSent.mutate(id)}
                    />
                )}
                <ListRow
                    isDestructive
                    icon={XIcon}
                    label={t("delayedSend.detail.cancel")}
                    onPress={() => cancelMessage.mutate(id, { onSuccess: navigateBack })}
                />
            </DividedGroup>
            {isExtending && <ExtendSheet message={message} isReady={isReady} onClose={() => setIsExtending(false)} />}
        </Screen>
    );
}
