import { MagnifyingGlassIcon } from "phosphor-react-native/src/icons/MagnifyingGlass";
import { XIcon } from "phosphor-react-native/src/icons/X";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { IconButton } from "@/components/ui/IconButton";
import { ICON_SIZE, SPACING } from "@/constants/layout";
import { useColors } from "@/hooks/useColors";

import { TextBox } from "./TextBox";

interface SearchFieldProps {
    value: string;
    onChangeText: (text: string) => void;
    placeholder?: string;
    error?: string;
    autoFocus?: boolean;
}

export function SearchField({ placeholder, ...boxProps }: SearchFieldProps): ReactElement {
    const { t } = useTranslation();
    const colors = useColors();
    return (
        <TextBox
            label={t("common.search")}
            hidesLabel
            role="searchbox"
            placeholder={placeholder ?? t("common.search")}
            autoCapitalize="none"
            autoCorrect={false}
            returnKeyType="search"
            leading={
                <View style={styles.icon}>
                    <MagnifyingGlassIcon size={ICON_SIZE.md} color={colors.secondaryText} />
                </View>
            }
            trailing={
                boxProps.value !== "" && (
                    <IconButton
                        variant="plain"
                        icon={XIcon}
                        label={t("common.clear")}
                        onPress={() => boxProps.onChangeText("")}
                    />
                )
            }
            style={styles.input}
            {...boxProps}
        />
    );
}

const styles = StyleSheet.create({
    icon: { paddingLeft: SPACING.lg },
    input: { paddingLeft: SPACING.sm },
});
