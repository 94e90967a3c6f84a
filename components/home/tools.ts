import type { Href } from "expo-router";
import type { Icon } from "phosphor-react-native";
import { BookmarkSimpleIcon } from "phosphor-react-native/src/icons/BookmarkSimple";
import { CalendarBlankIcon } from "phosphor-react-native/src/icons/CalendarBlank";
import { ChartBarIcon } from "phosphor-react-native/src/icons/ChartBar";
import { ChatTeardropTextIcon } from "phosphor-react-native/src/icons/ChatTeardropText";
import { HandshakeIcon } from "phosphor-react-native/src/icons/Handshake";
import { HourglassMediumIcon } from "phosphor-react-native/src/icons/HourglassMedium";
import { ListChecksIcon } from "phosphor-react-native/src/icons/ListChecks";
import { PersonSimpleTaiChiIcon } from "phosphor-react-native/src/icons/PersonSimpleTaiChi";
import { ScalesIcon } from "phosphor-react-native/src/icons/Scales";
import { TimerIcon } from "phosphor-react-native/src/icons/Timer";
import { TrophyIcon } from "phosphor-react-native/src/icons/Trophy";
import { UsersThreeIcon } from "phosphor-react-native/src/icons/UsersThree";
import { WalletIcon } from "phosphor-react-native/src/icons/Wallet";
import { WindIcon } from "phosphor-react-native/src/icons/Wind";

import type { Palette } from "@/constants/colors";
import type { Messages } from "@/constants/translations";

import {
    useAchievementsCaption,
    useBreathingCaption,
    useCalendarCaption,
    useDelayedSendCaption,
    useFrogsCaption,
    useHandoverCaption,
    useLearningCaption,
    useMeetingCostCaption,
    useMicroBreakCaption,
    usePhrasesCaption,
    usePomodoroCaption,
    useSalaryCaption,
    useStatisticsCaption,
    useWorkValueCaption,
} from "./tileCaptions";

export interface Tool {
    /** The name of the tool's message group. */
    name: keyof Messages["home"]["prompts"];
    href: Href;
    icon: Icon;
    useCaption: () => string | undefined;
}

export interface ToolGroup {
    name: keyof Palette["toolGroup"];
    tools: Tool[];
}

export const TOOL_GROUPS: ToolGroup[] = [
    {
        name: "money",
        tools: [
            { name: "workValue", href: "/work-value", icon: ScalesIcon, useCaption: useWorkValueCaption },
            { name: "salary", href: "/salary", icon: WalletIcon, useCaption: useSalaryCaption },
            { name: "meetingCost", href: "/meeting-cost", icon: UsersThreeIcon, useCaption: useMeetingCostCaption },
        ],
    },
    {
        name: "time",
        tools: [
            { name: "calendar", href: "/calendar", icon: CalendarBlankIcon, useCaption: useCalendarCaption },
            { name: "pomodoro", href: "/pomodoro", icon: TimerIcon, useCaption: usePomodoroCaption },
            { name: "frogs", href: "/frogs", icon: ListChecksIcon, useCaption: useFrogsCaption },
            {
                name: "microBreak",
                href: "/micro-break",
                icon: PersonSimpleTaiChiIcon,
                useCaption: useMicroBreakCaption,
            },
            { name: "breathing", href: "/breathing", icon: WindIcon, useCaption: useBreathingCaption },
            { name: "statistics", href: "/statistics", icon: ChartBarIcon, useCaption: useStatisticsCaption },
        ],
    },
    {
        name: "growth",
        tools: [
            { name: "phrases", href: "/phrases", icon: ChatTeardropTextIcon, useCaption: usePhrasesCaption },
            {
                name: "delayedSend",
                href: "/delayed-send",
                icon: HourglassMediumIcon,
                useCaption: useDelayedSendCaption,
            },
            { name: "handover", href: "/handover", icon: HandshakeIcon, useCaption: useHandoverCaption },
            { name: "achievements", href: "/achievements", icon: TrophyIcon, useCaption: useAchievementsCaption },
            { name: "learning", href: "/learning", icon: BookmarkSimpleIcon, useCaption: useLearningCaption },
        ],
    },
];
