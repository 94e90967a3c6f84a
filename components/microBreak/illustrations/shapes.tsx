import type { ReactElement } from "react";
import { Circle, Ellipse, G, Path } from "react-native-svg";

import { ILLUSTRATION_COLORS } from "@/constants/illustrationColors";

const { skin, skinShade, blush, ink, shirt, shirtShade, shirtTrim, arrow } = ILLUSTRATION_COLORS;

export function Neck(): ReactElement {
    return (
        <G>
            <Path d="M89 106H111V130Q112 138 124 141V170H76V141Q88 138 89 130Z" fill={skin} />
            <Path d="M89 106H111V124Q100 133 89 126Z" fill={skinShade} />
        </G>
    );
}

/** The shoulders and chest, with a neckline that shows the Neck beneath it. */
export function Shirt(): ReactElement {
    return (
        <G>
            <Path d="M38 200C40 160 50 144 82 138Q100 162 118 138C150 144 160 160 162 200Z" fill={shirt} />
            <Path d="M64 200Q63 184 67 172M136 200Q137 184 133 172" stroke={shirtShade} strokeWidth={3} />
            <Path d="M82 139Q100 162 118 139" stroke={shirtTrim} strokeWidth={5} />
        </G>
    );
}

export function Head(): ReactElement {
    return (
        <G>
            <Circle cx={100} cy={45} r={12} fill={ink} />
            <Ellipse cx={100} cy={80} rx={32} ry={31} fill={ink} />
            <Path d="M91 50Q100 47 109 50" stroke={blush} strokeWidth={3} />
            <Circle cx={72} cy={92} r={6} fill={skinShade} />
            <Circle cx={128} cy={92} r={6} fill={skinShade} />
            <Path
                d="M73 86C86 84 101 77 109 66C113 76 120 82 127 86V92C127 109 114 121 100 121S73 109 73 92Z"
                fill={skin}
            />
        </G>
    );
}

export function Face(): ReactElement {
    return (
        <G>
            <Ellipse cx={84} cy={102} rx={5} ry={3.5} fill={blush} opacity={0.45} />
            <Ellipse cx={116} cy={102} rx={5} ry={3.5} fill={blush} opacity={0.45} />
            <Path d="M84 92Q89 97 94 92M106 92Q111 97 116 92M94 108Q100 113 106 108" stroke={ink} strokeWidth={2.2} />
            <Path d="M98 101Q100 103 102 101" stroke={skinShade} strokeWidth={2.2} />
        </G>
    );
}

/** `path` contains the shaft and the heads. */
export function Arrow({ path }: { path: string }): ReactElement {
    return <Path d={path} stroke={arrow} strokeWidth={3.5} />;
}
