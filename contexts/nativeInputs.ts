import type { IOSNativeProps } from "@react-native-community/datetimepicker";
import type { ComponentType } from "react";
import type { TextInputProps } from "react-native";

import { createRequiredContext } from "./createRequiredContext";

export type DateTimePickerProps = IOSNativeProps & { is24Hour?: boolean };

/** The inputs that only work on a phone. The entry point passes them in beside the services. */
export interface NativeInputs {
    DateTimePicker: ComponentType<DateTimePickerProps>;
    SheetTextInput: ComponentType<TextInputProps>;
}

export const [NativeInputsContext, useNativeInputs] = createRequiredContext<NativeInputs>("NativeInputsContext");
