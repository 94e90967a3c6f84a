import type { ComponentProps, ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { SPACING } from "@/constants/layout";

import { Section } from "./Section";

interface ListSectionProps extends ComponentProps<typeof Section> {
    isFirst: boolean;
}

/** A section title as a row of a List of cards. */
export function ListSection({ isFirst, ...sectionProps }: ListSectionProps): ReactElement {
    return (
        <View style={[styles.section, !isFirst && styles.followingSection]}>
            <Section {...sectionProps} />
        </View>
    );
}

const styles = StyleSheet.create({
    section: { paddingBottom: SPACING.xs },
    followingSection: { paddingTop: SPACING.lg },
});
