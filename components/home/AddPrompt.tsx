import { type Href, router } from "expo-router";
import { PlusCircleIcon } from "phosphor-react-native/src/icons/PlusCircle";
import type { ReactElement } from "react";

import { AppText } from "@/components/ui/AppText";
import { Column, Row } from "@/components/ui/Flex";
import { Touchable } from "@/components/ui/Touchable";
import { ICON_SIZE, SPACING } from "@/constants/layout";
import { useColors } from "@/hooks/useColors";

export function AddPrompt({ label, href }: { label: string; href: Href }): ReactElement {
    const colors = useColors();
    return (
        <Touchable onPress={() => router.navigate(href)} style={{ paddingVertical: SPACING.sm }}>
            <Row gap="md">
                <PlusCircleIcon size={ICON_SIZE.lg} color={colors.accentText} />
                <Column grows>
                    <AppText color="accentText">{label}</AppText>
                </Column>
            </Row>
        </Touchable>
    );
}
