import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { AppText } from "@/components/ui/AppText";
import { Row } from "@/components/ui/Flex";
import { ListRow, type ListRowProps } from "@/components/ui/ListRow";
import { Touchable } from "@/components/ui/Touchable";
import { SPACING } from "@/constants/layout";
import { useToday } from "@/hooks/useClock";
import { useFormatter } from "@/hooks/useFormatter";

import { DateTimeDialog, type DateTimeMode } from "./DateTimeDialog";
import { Field } from "./Field";

interface DateTimeRowProps extends Pick<ListRowProps, "label" | "icon"> {
    /** The parts of `value` that the row shows, each as its own button. */
    modes: DateTimeMode[];
    value: Date;
    onChange: (value: Date) => void;
    error?: string;
}

export function DateTimeRow({ modes, value, onChange, error, label, icon }: DateTimeRowProps): ReactElement {
    const { t } = useTranslation();
    const { formatDay, formatTime } = useFormatter();
    const today = useToday();
    const [openMode, setOpenMode] = useState<DateTimeMode>();
    const texts = { date: formatDay(value, today), time: formatTime(value) };

    const buttons = modes.map((mode) => (
        <Touchable
            key={mode}
            aria-label={`${t(`common.${mode}Of`, { label })}, ${texts[mode]}`}
            onPress={() => setOpenMode(mode)}>
            <AppText align="right" color={error ? "error" : "text"}>
                {texts[mode]}
            </AppText>
        </Touchable>
    ));

    return (
        <Field error={error}>
            <ListRow
                label={label}
                icon={icon}
                accessory={
                    <Row wraps justify="flex-end" style={styles.buttons}>
                        {buttons}
                    </Row>
                }
            />
            {openMode && (
                <DateTimeDialog
                    title={label}
                    mode={openMode}
                    initialValue={value}
                    onSelect={onChange}
                    onClose={() => setOpenMode(undefined)}
                />
            )}
        </Field>
    );
}

const styles = StyleSheet.create({
    buttons: { maxWidth: "66%", columnGap: SPACING.md },
});
