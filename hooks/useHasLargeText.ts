import { useWindowDimensions } from "react-native";

const MIN_TWO_COLUMN_WIDTH = 260;

/** Returns true at a text size where two texts side by side would break inside a word. */
export function useHasLargeText(): boolean {
    const { width, fontScale } = useWindowDimensions();
    return width / fontScale < MIN_TWO_COLUMN_WIDTH;
}
