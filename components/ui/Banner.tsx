import type { Icon } from "phosphor-react-native";
import { WarningCircleIcon } from "phosphor-react-native/src/icons/WarningCircle";
import type { ReactElement } from "react";
import { StyleSheet } from "react-native";

import { ICON_SIZE, RADIUS, SPACING } from "@/constants/layout";
import { useColors } from "@/hooks/useColors";

import { AppText } from "./AppText";
import { Button } from "./Button";
import { Column, Row } from "./Flex";

interface BannerProps {
    message: string;
    tone?: "accent" | "warning" | "error";
    icon?: Icon;
    actions?: { label: string; onPress: () => void }[];
}

export function Banner({
    message,
    tone = "warning",
    icon: BannerIcon = WarningCircleIcon,
    actions,
}: BannerProps): ReactElement {
    const colors = useColors();
    return (
        <Row role="alert" gap="md" align="flex-start" style={[styles.banner, { backgroundColor: colors.banner[tone] }]}>
            <BannerIcon size={ICON_SIZE.md} color={colors[tone]} />
            <Column grows>
                <AppText variant="label">{message}</AppText>
                {actions && (
                    <Row wraps style={styles.actions}>
                        {actions.map((action) => (
                            <Button key={action.label} variant="link" {...action} />
                        ))}
                    </Row>
                )}
            </Column>
        </Row>
    );
}

const styles = StyleSheet.create({
    banner: { padding: SPACING.md, borderRadius: RADIUS.control },
    actions: { columnGap: SPACING.xl, marginTop: -SPACING.xs, marginBottom: -SPACING.md },
});
