import type { ReactElement } from "react";
import type { StyleProp, ViewStyle } from "react-native";

import { AppText } from "./AppText";
import { Column, Row } from "./Flex";

interface NumberedStepProps {
    stepNumber: number;
    style?: StyleProp<ViewStyle>;
    children: string;
}

export function NumberedStep({ stepNumber, style, children }: NumberedStepProps): ReactElement {
    return (
        <Row accessible gap="md" align="flex-start" style={style}>
            <AppText variant="figure" color="accentText">
                {stepNumber}
            </AppText>
            <Column grows>
                <AppText>{children}</AppText>
            </Column>
        </Row>
    );
}
