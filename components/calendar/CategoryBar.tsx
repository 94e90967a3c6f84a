import type { ReactElement } from "react";
import { View } from "react-native";

import { useColors } from "@/hooks/useColors";
import type { EventCategory } from "@/utils/events";

interface CategoryBarProps {
    category: EventCategory;
    width?: number;
    /** Without a height, the bar is as tall as its row. */
    height?: number;
}

export function CategoryBar({ category, width = 4, height }: CategoryBarProps): ReactElement {
    const backgroundColor = useColors().category[category];
    return <View style={{ width, height, backgroundColor, alignSelf: height ? "center" : "stretch" }} />;
}
