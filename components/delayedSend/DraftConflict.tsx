import { PencilSimpleIcon } from "phosphor-react-native/src/icons/PencilSimple";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { AppText } from "@/components/ui/AppText";
import { Banner } from "@/components/ui/Banner";
import { Button } from "@/components/ui/Button";
import { Card } from "@/components/ui/Card";
import { Row } from "@/components/ui/Flex";
import { Screen } from "@/components/ui/Screen";
import { Section } from "@/components/ui/Section";
import type { MessageDraft } from "@/utils/delayedMessages";

interface DraftConflictProps {
    draft: MessageDraft;
    incomingBody: string;
    onResolve: (draft: MessageDraft) => void;
}

/** Asks what to do with the stored draft when another screen brings new text. Going back changes nothing. */
export function DraftConflict({ draft, incomingBody, onResolve }: DraftConflictProps): ReactElement {
    const { t } = useTranslation();
    const footer = (
        <Row gap="sm" align="stretch">
            <Button
                grows
                variant="secondary"
                label={t("delayedSend.conflict.append")}
                onPress={() => onResolve({ ...draft, body: `${draft.body}\n\n${incomingBody}` })}
            />
            <Button
                grows
                label={t("delayedSend.conflict.replace")}
                onPress={() => onResolve({ recipientLabel: "", body: incomingBody, coolMin: null })}
            />
        </Row>
    );
    return (
        <Screen title={t("delayedSend.composer.title")} footer={footer}>
            <Banner tone="accent" icon={PencilSimpleIcon} message={t("delayedSend.conflict.message")} />
            <Section title={t("delayedSend.conflict.draft")} caption={draft.recipientLabel || undefined}>
                <Card>
                    <AppText>{draft.body}</AppText>
                </Card>
            </Section>
            <Section title={t("delayedSend.conflict.incoming")}>
                <Card>
                    <AppText>{incomingBody}</AppText>
                </Card>
            </Section>
        </Screen>
    );
}
