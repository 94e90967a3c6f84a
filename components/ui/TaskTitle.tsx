import type { ReactElement } from "react";
import { StyleSheet } from "react-native";

import { AppText } from "./AppText";

interface TaskTitleProps {
    children: string;
    isDone: boolean;
    variant?: "title" | "body";
    numberOfLines?: number;
}

/** The text beside a Checkbox, struck through once it is done. */
export function TaskTitle({ children, isDone, variant = "title", numberOfLines }: TaskTitleProps): ReactElement {
    return (
        <AppText
            variant={variant}
            color={isDone ? "secondaryText" : "text"}
            numberOfLines={numberOfLines}
            style={isDone && styles.done}>
            {children}
        </AppText>
    );
}

const styles = StyleSheet.create({
    done: { textDecorationLine: "line-through" },
});
