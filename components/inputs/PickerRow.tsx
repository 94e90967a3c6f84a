import { Picker, type PickerProps } from "@react-native-picker/picker";
import { type ReactElement, useRef, useState } from "react";
import { useTranslation } from "react-i18next";
import { Platform, StyleSheet, View } from "react-native";

import { Button } from "@/components/ui/Button";
import { ListRow, type ListRowProps } from "@/components/ui/ListRow";
import { Sheet } from "@/components/ui/Sheet";
import { useColors } from "@/hooks/useColors";

interface PickerRowProps<Value> extends Pick<ListRowProps, "label" | "caption" | "icon" | "accessory"> {
    values: readonly Value[];
    selectedValue: Value;
    getLabel: (value: Value) => string;
    onChange: (value: Value) => void;
}

/**
 * Holds the selection inside the sheet. `selectedValue` reaches the sheet one render late, and Picker would turn the
 * wheel back to the stale value in between.
 */
function Wheel({ selectedValue, onValueChange, ...pickerProps }: PickerProps<string>): ReactElement {
    const colors = useColors();
    const [wheelValue, setWheelValue] = useState(selectedValue);
    return (
        <Picker
            {...pickerProps}
            selectedValue={wheelValue}
            onValueChange={(value, index) => {
                setWheelValue(value);
                onValueChange?.(value, index);
            }}
            itemStyle={{ color: colors.text }}
        />
    );
}

/** A row that opens the system picker: a wheel in a sheet on iOS, a dialog on Android. */
export function PickerRow<Value extends string | number | null>({
    values,
    selectedValue,
    getLabel,
    onChange,
    ...rowProps
}: PickerRowProps<Value>): ReactElement {
    const { t } = useTranslation();
    const pickerRef = useRef<Picker<string>>(null);
    const [isWheelOpen, setIsWheelOpen] = useState(false);
    const usesWheel = Platform.OS === "ios";

    function selectIndex(index: number): void {
        const value = values[index];
        if (value !== undefined) onChange(value);
    }

    function openPicker(): void {
        if (usesWheel) setIsWheelOpen(true);
        else pickerRef.current?.focus();
    }

    const closeWheel = (): void => setIsWheelOpen(false);
    const pickerProps: PickerProps<string> = {
        accessibilityLabel: rowProps.label,
        selectedValue: String(selectedValue),
        onValueChange: (_value, index) => selectIndex(index),
        children: values.map((value) => (
            <Picker.Item key={String(value)} value={String(value)} label={getLabel(value)} />
        )),
    };

    return (
        <View>
            <ListRow {...rowProps} value={getLabel(selectedValue)} onPress={openPicker} />
            {!usesWheel && (
                <View style={styles.transparentOverlay}>
                    <Picker {...pickerProps} ref={pickerRef} prompt={rowProps.label} style={styles.dialogPicker} />
                </View>
            )}
            {isWheelOpen && (
                <Sheet
                    title={rowProps.label}
                    onClose={closeWheel}
                    footer={<Button label={t("common.done")} onPress={closeWheel} />}>
                    <Wheel {...pickerProps} />
                </Sheet>
            )}
        </View>
    );
}

const styles = StyleSheet.create({
    // Android's closed picker cannot be styled, so it lies invisibly over the row. TalkBack activates the row itself.
    transparentOverlay: { ...StyleSheet.absoluteFill, opacity: 0 },
    dialogPicker: { flex: 1 },
});
