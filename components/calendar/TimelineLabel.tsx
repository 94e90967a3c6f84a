import type { ReactElement } from "react";
import { StyleSheet } from "react-native";

import { AppText } from "@/components/ui/AppText";
import { TEXT_VARIANTS } from "@/constants/typography";

import { LABEL_COLUMN_WIDTH } from "./gridMetrics";

interface TimelineLabelProps {
    /** The distance from the top of the parent to the centre of the text. */
    centerOffset: number;
    children: string;
}

export function TimelineLabel({ centerOffset, children }: TimelineLabelProps): ReactElement {
    return (
        <AppText
            aria-hidden
            variant="footnote"
            align="right"
            numberOfLines={1}
            adjustsFontSizeToFit
            allowFontScaling={false}
            style={[styles.label, { top: centerOffset - TEXT_VARIANTS.footnote.lineHeight / 2 }]}>
            {children}
        </AppText>
    );
}

const styles = StyleSheet.create({
    label: { width: LABEL_COLUMN_WIDTH, paddingRight: 6 },
});
