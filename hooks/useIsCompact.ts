import { useWindowDimensions } from "react-native";

const MIN_REGULAR_WIDTH = 360;

/** Returns true on a narrow phone or at a large text size, where columns must stack or drop. */
export function useIsCompact(): boolean {
    const { width, fontScale } = useWindowDimensions();
    return width / fontScale < MIN_REGULAR_WIDTH;
}
