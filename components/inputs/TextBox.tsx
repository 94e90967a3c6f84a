import { type ComponentType, type ReactElement, type ReactNode, type Ref, useContext, useState } from "react";
import { StyleSheet, TextInput, type TextInputProps } from "react-native";

import { AppText } from "@/components/ui/AppText";
import { Row } from "@/components/ui/Flex";
import { SheetFrameContext } from "@/components/ui/SheetFrame";
import { CONTROL_HEIGHT, RADIUS, SPACING } from "@/constants/layout";
import { TEXT_VARIANTS, TYPEFACES } from "@/constants/typography";
import { useNativeInputs } from "@/contexts/nativeInputs";
import { usePreferences } from "@/contexts/preferences";
import { useReloadBlock } from "@/contexts/reloadBlocks";
import { useColors } from "@/hooks/useColors";

import { Field } from "./Field";

type BareInputProps = TextInputProps & { ref?: Ref<TextInput> };

/** A themed text input without an outline. Inside a sheet it uses the input that the sheet needs to track the keyboard. */
export function BareInput({ style, ...inputProps }: BareInputProps): ReactElement {
    const colors = useColors();
    const { language, colorScheme } = usePreferences();
    const { SheetTextInput } = useNativeInputs();
    const Input: ComponentType<BareInputProps> = useContext(SheetFrameContext) ? SheetTextInput : TextInput;
    useReloadBlock(Boolean(inputProps.value));
    return (
        <Input
            placeholderTextColor={colors.secondaryText}
            cursorColor={colors.accent}
            keyboardAppearance={colorScheme}
            maxFontSizeMultiplier={TEXT_VARIANTS.body.maxScale}
            style={[styles.input, TYPEFACES[language].light, { color: colors.text }, style]}
            {...inputProps}
        />
    );
}

export interface TextBoxProps extends BareInputProps {
    label: string;
    /** Keeps the label for screen readers only; the placeholder must then name the field. */
    hidesLabel?: boolean;
    hint?: string;
    error?: string;
    unit?: string;
    leading?: ReactNode;
    trailing?: ReactNode;
}

/** An outlined text input with its label, unit and error. Forms use it through TextField and NumberField. */
export function TextBox({
    label,
    hidesLabel,
    hint,
    error,
    unit,
    leading,
    trailing,
    onFocus,
    onBlur,
    style,
    ...inputProps
}: TextBoxProps): ReactElement {
    const colors = useColors();
    const [isFocused, setIsFocused] = useState(false);
    const outlineColor = isFocused ? colors.accent : colors.outline;
    return (
        <Field label={hidesLabel ? undefined : label} hint={hint} error={error}>
            <Row style={[styles.box, { borderColor: error ? colors.error : outlineColor }]}>
                {leading}
                <BareInput
                    aria-label={label}
                    accessibilityHint={error ?? unit}
                    returnKeyType={inputProps.multiline ? "default" : "done"}
                    onFocus={(event) => {
                        setIsFocused(true);
                        onFocus?.(event);
                    }}
                    onBlur={(event) => {
                        setIsFocused(false);
                        onBlur?.(event);
                    }}
                    style={[styles.boxedInput, inputProps.multiline && styles.multilineInput, style]}
                    {...inputProps}
                />
                {unit ? (
                    <AppText aria-hidden variant="caption" style={styles.unit}>
                        {unit}
                    </AppText>
                ) : null}
                {trailing}
            </Row>
        </Field>
    );
}

const styles = StyleSheet.create({
    input: { flex: 1, minWidth: 0, minHeight: CONTROL_HEIGHT - 2, fontSize: TEXT_VARIANTS.body.fontSize },
    box: { borderWidth: 1, borderRadius: RADIUS.control },
    boxedInput: { paddingLeft: SPACING.lg, paddingRight: SPACING.sm },
    multilineInput: { minHeight: 96, maxHeight: 240, paddingVertical: SPACING.md, textAlignVertical: "top" },
    unit: { paddingRight: SPACING.lg },
});
