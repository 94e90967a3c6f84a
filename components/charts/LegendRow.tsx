import type { ReactElement } from "react";

import { AppText } from "@/components/ui/AppText";
import { Dot } from "@/components/ui/Dot";
import { Column, Row } from "@/components/ui/Flex";

interface LegendRowProps {
    /** Without a colour there is no dot. */
    color?: string;
    label: string;
    value: string;
}

export function LegendRow({ color, label, value }: LegendRowProps): ReactElement {
    return (
        <Row accessible role="group" aria-label={`${label}, ${value}`} gap="md">
            {color ? <Dot color={color} /> : null}
            <Column grows>
                <AppText>{label}</AppText>
            </Column>
            <AppText variant="figure">{value}</AppText>
        </Row>
    );
}
