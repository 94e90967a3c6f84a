import type { ReactElement } from "react";

import { ActiveSessionBar } from "@/components/pomodoro/ActiveSessionBar";
import { Screen } from "@/components/ui/Screen";

import { DayRings } from "./DayRings";
import { HomeHeader } from "./HomeHeader";
import { TodayFrogs } from "./TodayFrogs";
import { ToolGrid } from "./ToolGrid";
import { TOOL_GROUPS } from "./tools";
import { UpNext } from "./UpNext";

export function HomeScreen(): ReactElement {
    return (
        <Screen hasGlow>
            <HomeHeader />
            <DayRings />
            <ActiveSessionBar />
            <TodayFrogs />
            <UpNext />
            {TOOL_GROUPS.map((group) => (
                <ToolGrid key={group.name} group={group} />
            ))}
        </Screen>
    );
}
