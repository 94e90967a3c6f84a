import type { ReactElement, ReactNode } from "react";
import { StyleSheet } from "react-native";

import type { TextColor } from "@/constants/colors";
import { SPACING } from "@/constants/layout";

import { AppText } from "./AppText";
import { Column, Row } from "./Flex";

interface FigureProps {
    value: string;
    label: string;
    color?: TextColor;
}

/** A supporting result, with its label beneath. */
export function Figure({ value, label, color }: FigureProps): ReactElement {
    return (
        <Column accessible role="group" aria-label={`${label}, ${value}`}>
            <AppText variant="largeFigure" color={color}>
                {value}
            </AppText>
            <AppText variant="caption">{label}</AppText>
        </Column>
    );
}

export function FigureRow({ children }: { children: ReactNode }): ReactElement {
    return (
        <Row wraps style={styles.row}>
            {children}
        </Row>
    );
}

const styles = StyleSheet.create({
    row: { columnGap: SPACING.xl, rowGap: SPACING.md },
});
