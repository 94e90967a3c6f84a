import { Picker } from "@react-native-picker/picker";
import { act, fireEvent, screen } from "@testing-library/react-native";
import { Platform } from "react-native";

import type { NotificationEvent } from "@/api/services";

import { flushUpdates } from "./renderApp";
import type { TestServices } from "./services";

export async function pressControl(role: string, name: string | RegExp) {
    fireEvent.press(await screen.findByRole(role, { name }));
    await flushUpdates();
}

export function pressButton(name: string | RegExp) {
    return pressControl("button", name);
}

/** Replaces the text of each labelled field and leaves the field. */
export async function fillFields(textsByLabel: Record<string, string>) {
    for (const [label, text] of Object.entries(textsByLabel)) {
        const input = await screen.findByLabelText(label);
        await act(async () => fireEvent.changeText(input, text));
        await act(async () => fireEvent(input, "blur", { nativeEvent: {} }));
    }
    await flushUpdates();
}

/** Chooses an option of the PickerRow labelled `label`. */
export async function selectPickerOption(label: string, optionLabel: string) {
    if (Platform.OS === "ios") await pressButton(new RegExp(`^${label}, `));
    const picker = screen.UNSAFE_getAllByType(Picker).find(({ props }) => props.accessibilityLabel === label);
    const options = picker.props.children.map(({ props }) => props);
    expect(options.map((option) => option.label)).toContain(optionLabel);
    const index = options.findIndex((option) => option.label === optionLabel);
    await act(async () => picker.props.onValueChange(options[index].value, index));
    await flushUpdates();
    if (Platform.OS === "ios") await pressButton(/^(Done|完成)$/);
}

/** Presses the button that opens a date or time picker, and picks the local ISO time `value`. */
export async function selectDateTime(buttonName: string | RegExp, value: string) {
    await pressButton(buttonName);
    fireEvent(screen.getByTestId("dateTimePicker"), "valueChange", {}, new Date(value));
    await flushUpdates();
    if (Platform.OS === "ios") await pressButton("Done");
}

/** Presses the notification that was delivered last, or its Snooze or Done button. */
export async function pressNotification({ notifier }: TestServices, type: NotificationEvent["type"] = "pressed") {
    await act(() => notifier.emitEvent(type, notifier.deliveredNotifications.at(-1)));
    await flushUpdates();
}
