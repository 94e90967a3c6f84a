import type { Icon } from "phosphor-react-native";
import { AirplaneTiltIcon } from "phosphor-react-native/src/icons/AirplaneTilt";
import { DoorOpenIcon } from "phosphor-react-native/src/icons/DoorOpen";
import { FolderSimpleIcon } from "phosphor-react-native/src/icons/FolderSimple";

import type { HandoverType } from "@/utils/handover";

export const TYPE_ICONS: Record<HandoverType, Icon> = {
    vacation: AirplaneTiltIcon,
    resignation: DoorOpenIcon,
    project: FolderSimpleIcon,
};
