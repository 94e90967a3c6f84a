import { ArmchairIcon } from "phosphor-react-native/src/icons/Armchair";
import { CoffeeIcon } from "phosphor-react-native/src/icons/Coffee";
import { TargetIcon } from "phosphor-react-native/src/icons/Target";
import { TimerIcon } from "phosphor-react-native/src/icons/Timer";
import type { ReactElement } from "react";

import { DividedGroup } from "@/components/ui/Divider";

import { DurationSettingRow } from "./DurationSettingRow";

export function PomodoroSettings(): ReactElement {
    return (
        <DividedGroup>
            <DurationSettingRow name="focusMin" icon={TimerIcon} />
            <DurationSettingRow name="breakMin" icon={CoffeeIcon} />
            <DurationSettingRow name="longBreakMin" icon={ArmchairIcon} />
            <DurationSettingRow name="focusGoalMin" icon={TargetIcon} />
        </DividedGroup>
    );
}
