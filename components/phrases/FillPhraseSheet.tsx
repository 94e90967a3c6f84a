import { PencilSimpleIcon } from "phosphor-react-native/src/icons/PencilSimple";
import type { ReactElement } from "react";
import { useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { openComposer } from "@/components/delayedSend/navigation";
import { FormSheet } from "@/components/inputs/FormSheet";
import { TextField } from "@/components/inputs/TextField";
import { Button } from "@/components/ui/Button";
import { Card } from "@/components/ui/Card";
import { IconButton } from "@/components/ui/IconButton";
import { useDiscardConfirmation } from "@/hooks/useDiscardConfirmation";
import { useSchemaForm } from "@/hooks/useSchemaForm";
import { useSharing } from "@/hooks/useSharing";
import { fillBlanks, listBlankNames } from "@/utils/blanks";
import { blankValuesSchema, isOwnPhrase, type Phrase } from "@/utils/phrases";

import { PhraseText } from "./PhraseText";

/** Other blanks stand in the middle of a sentence, so the keyboard must not capitalize them. */
const PROPER_NOUN_BLANK = /\b(name|colleague|manager|owner|company)$/;

interface FillPhraseSheetProps {
    phrase: Phrase;
    onEdit: () => void;
    onClose: () => void;
}

/** Previews a phrase while its blanks are filled in, then copies it or passes it to the composer. */
export function FillPhraseSheet({ phrase, onEdit, onClose }: FillPhraseSheetProps): ReactElement {
    const { t } = useTranslation();
    const { copyText } = useSharing();
    const confirmDiscard = useDiscardConfirmation();
    const blankNames = listBlankNames(phrase.text);
    const form = useSchemaForm(blankValuesSchema, { values: blankNames.map(() => "") });
    const values = useWatch({ control: form.control, name: "values" });
    const valuesByName = new Map(blankNames.map((name, index) => [name, values[index] ?? ""]));
    const filledText = fillBlanks(phrase.text, valuesByName);

    function composeMessage(): void {
        onClose();
        openComposer(filledText);
    }

    async function requestEdit(): Promise<void> {
        if (filledText === phrase.text || (await confirmDiscard())) onEdit();
    }

    return (
        <FormSheet
            title={phrase.title || t(`phrases.categories.${phrase.category}`)}
            actions={
                <IconButton
                    icon={PencilSimpleIcon}
                    label={t(isOwnPhrase(phrase) ? "common.edit" : "phrases.fill.duplicate")}
                    onPress={requestEdit}
                />
            }
            form={form}
            submitLabel={t("common.copy")}
            secondaryButton={
                <Button grows variant="secondary" label={t("phrases.fill.compose")} onPress={composeMessage} />
            }
            onSubmit={() => copyText(filledText)}
            onClose={onClose}>
            <Card>
                <PhraseText template={phrase.text} valuesByName={valuesByName} />
            </Card>
            {blankNames.map((name, index) => (
                <TextField
                    key={name}
                    control={form.control}
                    name={`values.${index}`}
                    label={name.charAt(0).toUpperCase() + name.slice(1)}
                    autoCapitalize={PROPER_NOUN_BLANK.test(name) ? "words" : "none"}
                />
            ))}
        </FormSheet>
    );
}
