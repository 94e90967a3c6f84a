import type { ReactElement } from "react";

import type { TextColor } from "@/constants/colors";

import { AppText } from "./AppText";
import { Column } from "./Flex";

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
