import { ArrowCounterClockwiseIcon } from "phosphor-react-native/src/icons/ArrowCounterClockwise";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";

import { FieldRow } from "@/components/inputs/FieldRow";
import { NumberField } from "@/components/inputs/NumberField";
import { TextField } from "@/components/inputs/TextField";
import { Column } from "@/components/ui/Flex";
import { IconButton } from "@/components/ui/IconButton";
import { Screen } from "@/components/ui/Screen";
import { SegmentedControl } from "@/components/ui/SegmentedControl";
import { useDiscardMeetingTimer } from "@/hooks/useMeetings";
import { useSchemaForm } from "@/hooks/useSchemaForm";
import { useSettings } from "@/hooks/useSettings";
import { type MeetingInput, meetingInputSchema, type MeetingTimer } from "@/utils/meetingCost";

import { CostSummary } from "./CostSummary";
import { FrequencyRow } from "./FrequencyRow";
import { LogButton } from "./LogButton";
import { RecentMeetings } from "./RecentMeetings";
import { TimerButtons } from "./TimerButtons";

const MODES = ["duration", "timer"] as const;

type Mode = (typeof MODES)[number];

interface MeetingCalculatorProps {
    initialValues: Partial<MeetingInput>;
    initialMode: Mode;
    timer: MeetingTimer | null;
}

export function MeetingCalculator({ initialValues, initialMode, timer }: MeetingCalculatorProps): ReactElement {
    const { t } = useTranslation();
    const settings = useSettings();
    const form = useSchemaForm(meetingInputSchema, initialValues);
    const discardTimer = useDiscardMeetingTimer();
    const [mode, setMode] = useState(initialMode);
    const { control } = form;
    const usesTimer = mode === "timer";
    const { currency } = usesTimer && timer ? timer : settings;

    function selectMode(selectedMode: Mode): void {
        if (selectedMode === "timer" && timer) form.reset({ ...form.getValues(), ...timer });
        setMode(selectedMode);
    }

    return (
        <Screen
            title={t("meetingCost.title")}
            actions={
                usesTimer &&
                timer && (
                    <IconButton
                        icon={ArrowCounterClockwiseIcon}
                        label={t("meetingCost.timer.discard")}
                        onPress={discardTimer.mutate}
                    />
                )
            }
            footer={usesTimer ? <TimerButtons form={form} timer={timer} /> : <LogButton form={form} />}>
            <SegmentedControl
                values={MODES}
                selectedValue={mode}
                getLabel={(value) => t(`meetingCost.modes.${value}`)}
                onChange={selectMode}
            />
            <CostSummary control={control} currency={currency} usesTimer={usesTimer} timer={timer} />
            <Column gap="lg">
                <FieldRow>
                    <NumberField
                        control={control}
                        name="attendees"
                        label={t("meetingCost.fields.attendees")}
                        inputMode="numeric"
                    />
                    <NumberField
                        control={control}
                        name="hourlyRate"
                        label={t("meetingCost.fields.hourlyRate")}
                        unit={currency}
                    />
                </FieldRow>
                <FieldRow>
                    {!usesTimer && (
                        <NumberField
                            control={control}
                            name="minutes"
                            label={t("meetingCost.fields.minutes")}
                            unit={t("common.unit.minutes")}
                        />
                    )}
                    <TextField control={control} name="title" label={t("meetingCost.fields.title")} />
                </FieldRow>
                <FrequencyRow control={control} />
            </Column>
            <RecentMeetings />
        </Screen>
    );
}
