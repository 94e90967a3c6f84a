import { reconcileNotifications } from "@/api/notifications/reconcile";
import { Field } from "@/components/inputs/Field";
import { Button } from "@/components/ui/Button";
import { Card } from "@/components/ui/Card";
import { Chip } from "@/components/ui/Chip";
import { ChipGroup } from "@/components/ui/ChipGroup";
import { GUTTER, SPACING } from "@/constants/layout";
import { useColors } from "@/hooks/useColors";
import { useMutation, useQueryClient } from "@tanstack/react-query";
import { type ReactElement, useState } from "react";
import { Pressable, StyleSheet, View } from "react-native";

import { RATE_SOURCE_MODES } from "./fakeRateSource";
import { loadSampleData } from "./loadSampleData";
import { devServices } from "./services";

interface FakeSettingProps<Fake, Key extends keyof Fake> {
    label: string;
    fake: Fake;
    property: Key;
    values: readonly Fake[Key][];
}

function FakeSetting<Fake extends object, Key extends keyof Fake>({
    label,
    fake,
    property,
    values,
}: FakeSettingProps<Fake, Key>): ReactElement {
    const queryClient = useQueryClient();
    const [selectedValue, setSelectedValue] = useState(fake[property]);

    async function selectValue(value: Fake[Key]): Promise<void> {
        Object.assign(fake, { [property]: value });
        setSelectedValue(value);
        await reconcileNotifications(devServices);
        await queryClient.invalidateQueries();
    }

    return (
        <Field label={label}>
            <ChipGroup>
                {values.map((value) => (
                    <Chip
                        key={String(value)}
                        role="radio"
                        label={String(value)}
                        isSelected={value === selectedValue}
                        onPress={() => selectValue(value)}
                    />
                ))}
            </ChipGroup>
        </Field>
    );
}

/** Opens from the tab on the right edge of the preview. */
export function DevPanel(): ReactElement {
    const colors = useColors();
    const queryClient = useQueryClient();
    const [isOpen, setIsOpen] = useState(false);
    const sampleDataLoad = useMutation({
        mutationFn: () => loadSampleData(devServices),
        onSuccess: () => queryClient.invalidateQueries().then(() => setIsOpen(false)),
    });

    return (
        <View testID="dev-panel" style={styles.overlay}>
            {isOpen ? (
                <Card style={styles.panel}>
                    <FakeSetting
                        label="Rate source"
                        fake={devServices.rateSource}
                        property="mode"
                        values={RATE_SOURCE_MODES}
                    />
                    <FakeSetting
                        label="Notification permission"
                        fake={devServices.notifier}
                        property="permissionStatus"
                        values={["granted", "denied"]}
                    />
                    <Field error={sampleDataLoad.error?.message}>
                        <Button
                            label="Load sample data"
                            disabled={sampleDataLoad.isPending}
                            onPress={sampleDataLoad.mutate}
                        />
                    </Field>
                    <Button variant="link" label="Hide dev panel" onPress={() => setIsOpen(false)} />
                </Card>
            ) : (
                <Pressable
                    role="button"
                    aria-label="Dev panel"
                    onPress={() => setIsOpen(true)}
                    style={[styles.tab, { backgroundColor: colors.divider }]}
                />
            )}
        </View>
    );
}

const styles = StyleSheet.create({
    overlay: { ...StyleSheet.absoluteFill, justifyContent: "center", pointerEvents: "box-none" },
    panel: { margin: GUTTER, gap: SPACING.md },
    tab: { alignSelf: "flex-end", width: 10, height: 56, borderTopLeftRadius: 8, borderBottomLeftRadius: 8 },
});
