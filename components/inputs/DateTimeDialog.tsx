import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { Platform } from "react-native";

import { Button } from "@/components/ui/Button";
import { Column } from "@/components/ui/Flex";
import { Sheet } from "@/components/ui/Sheet";
import { useNativeInputs } from "@/contexts/nativeInputs";
import { usePreferences } from "@/contexts/preferences";
import { useColors } from "@/hooks/useColors";

export type DateTimeMode = "date" | "time";

interface DateTimeDialogProps {
    title: string;
    mode: DateTimeMode;
    /** The part of it that `mode` does not edit is kept in the selected value. */
    initialValue: Date;
    onSelect: (value: Date) => void;
    onClose: () => void;
}

function AndroidDialog({ mode, initialValue, onSelect, onClose }: DateTimeDialogProps): ReactElement {
    const { DateTimePicker } = useNativeInputs();
    const { locale } = usePreferences();
    // The element is created once, because the Android picker reopens and resets its dialog whenever a prop changes.
    const [dialog] = useState(() => (
        <DateTimePicker
            mode={mode}
            value={initialValue}
            is24Hour={locale.uses24HourClock ?? undefined}
            onValueChange={(_event, value) => {
                onClose();
                onSelect(value);
            }}
            onDismiss={onClose}
        />
    ));
    return dialog;
}

function PickerSheet({ title, mode, initialValue, onSelect, onClose }: DateTimeDialogProps): ReactElement {
    const { t } = useTranslation();
    const colors = useColors();
    const { colorScheme } = usePreferences();
    const { DateTimePicker } = useNativeInputs();
    const [value, setValue] = useState(initialValue);

    function confirmValue(): void {
        onClose();
        onSelect(value);
    }

    return (
        <Sheet title={title} onClose={onClose} footer={<Button label={t("common.done")} onPress={confirmValue} />}>
            <Column align="center">
                <DateTimePicker
                    accessibilityLabel={title}
                    mode={mode}
                    display={mode === "date" ? "inline" : "spinner"}
                    value={value}
                    accentColor={colors.accent}
                    themeVariant={colorScheme}
                    onValueChange={(_event, changedValue) => setValue(changedValue)}
                />
            </Column>
        </Sheet>
    );
}

/** The phone's own date or time picker, open while it is mounted. */
export function DateTimeDialog(dialogProps: DateTimeDialogProps): ReactElement {
    return Platform.OS === "android" ? <AndroidDialog {...dialogProps} /> : <PickerSheet {...dialogProps} />;
}
