import { PaperPlaneTiltIcon } from "phosphor-react-native/src/icons/PaperPlaneTilt";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { AppText } from "@/components/ui/AppText";
import { Card } from "@/components/ui/Card";
import { Column, Row } from "@/components/ui/Flex";
import { IconButton } from "@/components/ui/IconButton";
import { Touchable } from "@/components/ui/Touchable";
import { useMessageStatus } from "@/hooks/useMessageStatus";
import type { DelayedMessage } from "@/utils/delayedMessages";
import { createExcerpt } from "@/utils/excerpt";

import { CoolDownBar } from "./CoolDownProgress";
import { openMessage } from "./navigation";

interface MessageCardProps {
    message: DelayedMessage;
    onShare: (message: DelayedMessage) => void;
}

export function MessageCard({ message, onShare }: MessageCardProps): ReactElement {
    const { t } = useTranslation();
    const { state, title, timeText } = useMessageStatus(message);
    return (
        <Card>
            <Row gap="sm">
                <Column grows>
                    <Touchable onPress={() => openMessage(message.id)}>
                        <Column gap="xs">
                            <AppText variant="title" numberOfLines={1}>
                                {title}
                            </AppText>
                            <AppText variant="caption" color="text" numberOfLines={2}>
                                {createExcerpt(message.body)}
                            </AppText>
                            {state === "cooling" ? (
                                <CoolDownBar message={message} />
                            ) : (
                                <AppText variant="caption">{`${t(`delayedSend.states.${state}`)} · ${timeText}`}</AppText>
                            )}
                        </Column>
                    </Touchable>
                </Column>
                {state === "ready" && (
                    <IconButton
                        variant="accent"
                        icon={PaperPlaneTiltIcon}
                        label={t("delayedSend.detail.shareLabel", { title })}
                        onPress={() => onShare(message)}
                    />
                )}
            </Row>
        </Card>
    );
}
