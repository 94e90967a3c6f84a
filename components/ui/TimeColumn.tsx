import type { ReactElement } from "react";
import { useWindowDimensions } from "react-native";

import { useFormatter } from "@/hooks/useFormatter";

import { AppText } from "./AppText";

const WIDTHS = { twentyFourHour: 46, twelveHour: 66 };
const MAX_SCALE = 1.4;

/** The time on the left of a row. Its width depends on the clock format only, so that the rows align. */
export function TimeColumn({ children }: { children: string }): ReactElement {
    const { formatTime } = useFormatter();
    const { fontScale } = useWindowDimensions();
    const clockFormat = formatTime(new Date(0)).length > "00:00".length ? "twelveHour" : "twentyFourHour";
    const width = WIDTHS[clockFormat] * Math.min(fontScale, MAX_SCALE);
    return (
        <AppText variant="caption" maxFontSizeMultiplier={MAX_SCALE} style={{ width }}>
            {children}
        </AppText>
    );
}
