import type { ReactElement } from "react";
import { Circle, G, Path, Rect } from "react-native-svg";

import { ILLUSTRATION_BACKGROUNDS, ILLUSTRATION_COLORS } from "@/constants/illustrationColors";

import { Layer } from "./Layer";
import { Arrow, Face, Head, Neck, Shirt } from "./shapes";

const { skin, skinShade, ink, shirt, shirtShade, shirtTrim, highlight } = ILLUSTRATION_COLORS;

const EYE_OUTLINE = "M36 102C62 60 138 60 164 102C138 138 62 138 36 102Z";
/** Fits the Neck, Head and Face to the figure of WaistTwist, which is seen from further away. */
const SMALL_HEAD_TRANSFORM = "translate(40 -6) scale(0.6)";

export function NeckRotation(): ReactElement {
    return (
        <>
            <Layer>
                <Arrow path="M56 48Q36 68 38 98M31 90L38 99L45 90" />
                <Arrow path="M144 48Q164 68 162 98M169 90L162 99L155 90" />
                <Neck />
                <Shirt />
            </Layer>
            <Layer origin={[100, 116]} rotate={[-18, 18]}>
                <Head />
                <Face />
            </Layer>
        </>
    );
}

export function ShoulderShrug(): ReactElement {
    return (
        <>
            <Layer origin={[96, 158]} rotate={[-8, 18]}>
                <Path d="M78 153L55 160" stroke={shirt} strokeWidth={32} />
            </Layer>
            <Layer origin={[104, 158]} rotate={[8, -18]}>
                <Path d="M122 153L145 160" stroke={shirt} strokeWidth={32} />
            </Layer>
            <Layer translateY={[18.5, 0]}>
                <Path d="M56 147.5L50 200M144 147.5L150 200" stroke={shirt} strokeWidth={32} />
                <Arrow path="M48 116V88M40 96L48 87L56 96M152 116V88M144 96L152 87L160 96" />
            </Layer>
            <Layer>
                <Neck />
                <Shirt />
            </Layer>
            <Layer translateY={[0, 5]}>
                <Head />
                <Face />
            </Layer>
        </>
    );
}

export function EyeRelaxation(): ReactElement {
    return (
        <>
            <Layer>
                <Path d={EYE_OUTLINE} fill={highlight} />
            </Layer>
            <Layer translateX={[-20, 20]}>
                <Circle cx={100} cy={98} r={27} fill={shirt} stroke={shirtShade} strokeWidth={3} />
                <Path d="M82 106Q87 117 100 118" stroke={shirtTrim} strokeWidth={3} />
                <Circle cx={100} cy={98} r={13} fill={ink} />
                <Circle cx={109} cy={89} r={6} fill={highlight} />
            </Layer>
            <Layer>
                {/* Masks the part of the iris that lies outside the eye. */}
                <Path d={`M30 60H170V140H30Z${EYE_OUTLINE}`} fillRule="evenodd" fill={ILLUSTRATION_BACKGROUNDS.pink} />
                <Path d="M36 102C62 138 138 138 164 102" stroke={skinShade} strokeWidth={3} />
                <Path d="M36 102C62 60 138 60 164 102" stroke={ink} strokeWidth={6} />
                <Path
                    d="M52 84L44 74M74 73L69 61M100 69V56M126 73L131 61M148 84L156 74"
                    stroke={ink}
                    strokeWidth={4.5}
                />
                <Arrow path="M72 156H128M80 149L71 156L80 163M120 149L129 156L120 163" />
            </Layer>
        </>
    );
}

export function DeepBreathing(): ReactElement {
    return (
        <>
            <Layer scale={[0.68, 1]}>
                <Circle cx={100} cy={100} r={88} fill={highlight} opacity={0.35} />
                <Circle cx={100} cy={100} r={72} fill={highlight} opacity={0.45} />
                <Circle cx={100} cy={100} r={55} fill={highlight} opacity={0.6} />
            </Layer>
            <Layer origin={[100, 200]} scale={[0.94, 1.03]}>
                <Neck />
                <Shirt />
                <Path d="M84 186L98 180" stroke={skin} strokeWidth={19} />
                <Path
                    d="M96 173L114 165M99 178L120 171M101 183L120 178M99 187L115 185M87 178L94 165"
                    stroke={skin}
                    strokeWidth={5.5}
                />
                <Path d="M50 200L74 190" stroke={shirtShade} strokeWidth={24} />
            </Layer>
            <Layer translateY={[4, -2]}>
                <Head />
                <Face />
            </Layer>
        </>
    );
}

export function WaistTwist(): ReactElement {
    return (
        <>
            <Layer>
                <Path d="M80 138H120Q131 160 131 200H106L100 170L94 200H69Q69 160 80 138Z" fill={ink} />
            </Layer>
            <Layer origin={[80, 140]} rotate={[-8, 12]}>
                <Path d="M55 114L79 139" stroke={skin} strokeWidth={11} />
                <Path d="M79 86L55 112" stroke={shirtShade} strokeWidth={15} />
            </Layer>
            <Layer origin={[120, 140]} rotate={[-12, 8]}>
                <Path d="M145 114L121 139" stroke={skin} strokeWidth={11} />
                <Path d="M121 86L145 112" stroke={shirtShade} strokeWidth={15} />
            </Layer>
            <Layer origin={[100, 140]} rotate={[-6, 6]}>
                <G transform={SMALL_HEAD_TRANSFORM}>
                    <Neck />
                </G>
                <Path
                    d="M72 90Q73 78 89 76Q100 90 111 76Q127 78 128 90L119 128L121 141Q100 148 79 141L81 128Z"
                    fill={shirt}
                />
                <Path d="M89 77Q100 90 111 77" stroke={shirtTrim} strokeWidth={3.5} />
                <Path d="M86 131Q102 128 113 115M96 136Q107 134 114 127" stroke={shirtShade} strokeWidth={2.5} />
            </Layer>
            <Layer translateX={[-8, 8]}>
                <G transform={SMALL_HEAD_TRANSFORM}>
                    <Head />
                </G>
            </Layer>
            <Layer translateX={[-11, 11]}>
                <G transform={SMALL_HEAD_TRANSFORM}>
                    <Face />
                </G>
            </Layer>
            <Layer>
                <Arrow path="M44 143C60 166 140 166 156 143M44 154L43 142L55 144M156 154L157 142L145 144" />
            </Layer>
        </>
    );
}

export function WristMovement(): ReactElement {
    return (
        <>
            <Layer>
                <Arrow path="M50 48Q26 72 30 108M22 101L30 109L37 99" />
                <Arrow path="M150 152Q170 134 171 104M178 112L171 103L163 112" />
                <Path d="M100 136V170" stroke={skin} strokeWidth={31} />
                <Path d="M80 166H120L126 200H74Z" fill={shirt} />
                <Rect x={78} y={156} width={44} height={14} rx={5} fill={shirtShade} />
            </Layer>
            <Layer origin={[100, 136]} rotate={[-16, 16]}>
                <Path d="M77 86Q100 76 125 92C127 114 122 126 115 138H85C76 128 75 106 77 86Z" fill={skin} />
                <Path d="M83 90L77 50M97 86V40M109 88L116 47M119 96L133 66" stroke={skin} strokeWidth={12.5} />
                <Path d="M88 127Q70 116 59 96" stroke={skin} strokeWidth={14} />
                <Path d="M84 104Q96 110 96 125M92 97Q105 102 117 100M93 140H107" stroke={skinShade} strokeWidth={2.5} />
            </Layer>
        </>
    );
}
