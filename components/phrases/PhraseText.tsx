import type { ReactElement } from "react";

import { AppText } from "@/components/ui/AppText";
import { splitTemplate } from "@/utils/blanks";

interface PhraseTextProps {
    template: string;
    valuesByName?: ReadonlyMap<string, string>;
    variant?: "body" | "caption";
    numberOfLines?: number;
}

/** A phrase with its blanks, filled or not, in the accent colour. */
export function PhraseText({ template, valuesByName, variant, numberOfLines }: PhraseTextProps): ReactElement {
    return (
        <AppText variant={variant} numberOfLines={numberOfLines}>
            {splitTemplate(template, valuesByName).map(({ text, blankName }, index) =>
                blankName === null ? (
                    text
                ) : (
                    <AppText key={index} variant={variant} color="accentText">
                        {text}
                    </AppText>
                ),
            )}
        </AppText>
    );
}
