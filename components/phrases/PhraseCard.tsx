import { memo, type ReactElement } from "react";

import { AppText } from "@/components/ui/AppText";
import { Card } from "@/components/ui/Card";
import { Column } from "@/components/ui/Flex";
import { Touchable } from "@/components/ui/Touchable";
import { createExcerpt } from "@/utils/excerpt";
import type { Phrase } from "@/utils/phrases";

import { PhraseText } from "./PhraseText";

interface PhraseCardProps {
    phrase: Phrase;
    onOpen: (phrase: Phrase) => void;
}

export const PhraseCard = memo(function PhraseCard({ phrase, onOpen }: PhraseCardProps): ReactElement {
    const { title, text } = phrase;
    return (
        <Touchable onPress={() => onOpen(phrase)}>
            <Card>
                <Column gap="xs">
                    {title ? (
                        <AppText variant="title" numberOfLines={2}>
                            {title}
                        </AppText>
                    ) : null}
                    <PhraseText template={createExcerpt(text)} variant={title ? "caption" : "body"} numberOfLines={3} />
                </Column>
            </Card>
        </Touchable>
    );
});
