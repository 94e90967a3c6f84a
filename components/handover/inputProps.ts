import type { TextInputProps } from "react-native";

/** One sentence that wraps in its field. The return key closes the keyboard and adds no line break. */
export const WRAPPING_LINE_PROPS: TextInputProps = {
    multiline: true,
    submitBehavior: "blurAndSubmit",
    returnKeyType: "done",
    style: { minHeight: 68 },
};
