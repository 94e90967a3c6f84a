import type { ReactElement } from "react";

import type { TextColor } from "@/constants/colors";

import { AppText } from "./AppText";
import { Column } from "./Flex";

interface HeroFigureProps {
    value: string;
    caption: string;
    color?: TextColor;
}

/** The one large result at the top of a screen. */
export function HeroFigure({ value, caption, color }: HeroFigureProps): ReactElement {
    return (
        <Column accessible>
            <AppText variant="heroFigure" color={color} numberOfLines={1} adjustsFontSizeToFit>
                {value}
            </AppText>
            <AppText variant="caption">{caption}</AppText>
        </Column>
    );
}
