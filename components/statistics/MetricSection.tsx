import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/ui/AppText";
import { Row } from "@/components/ui/Flex";
import { Section } from "@/components/ui/Section";
import { SPACING } from "@/constants/layout";
import { MISSING_VALUE } from "@/utils/formatter";
import type { Statistics } from "@/utils/statistics";
import type { ChangeFormatter } from "@/utils/statisticsChange";

export interface MetricProps {
    statistics: Statistics;
    changeFormatter: ChangeFormatter;
}

interface MetricSectionProps {
    title: string;
    caption?: string;
    /** `note` is the change from the previous period, or the reason why `value` is missing. */
    totals: { value: string; note: string }[];
    children?: ReactNode;
}

export function MetricSection({ title, caption, totals, children }: MetricSectionProps): ReactElement {
    return (
        <Section title={title} caption={caption}>
            <View style={styles.totals}>
                {totals.map(({ value, note }, index) => (
                    <Row
                        key={index}
                        accessible
                        role="group"
                        aria-label={`${title}, ${value}, ${note}`}
                        align="baseline"
                        wraps
                        style={styles.total}>
                        <AppText variant="largeFigure" color={value === MISSING_VALUE ? "secondaryText" : "text"}>
                            {value}
                        </AppText>
                        <AppText variant="caption">{note}</AppText>
                    </Row>
                ))}
            </View>
            {children}
        </Section>
    );
}

const styles = StyleSheet.create({
    // The total belongs to the title, so it cancels the gap that Section leaves.
    totals: { marginTop: -SPACING.md },
    total: { columnGap: SPACING.md },
});
