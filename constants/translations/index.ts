import { about } from "./about";
import { achievements } from "./achievements";
import { backup } from "./backup";
import { breathing } from "./breathing";
import { calendar } from "./calendar";
import { calendarFile } from "./calendarFile";
import { common } from "./common";
import { delayedSend } from "./delayedSend";
import { errors } from "./errors";
import { eventEditor } from "./eventEditor";
import { events } from "./events";
import { frogs } from "./frogs";
import { handover } from "./handover";
import { home } from "./home";
import { learning } from "./learning";
import { meetingCost } from "./meetingCost";
import { microBreak } from "./microBreak";
import { notifications } from "./notifications";
import { phrases } from "./phrases";
import { pomodoro } from "./pomodoro";
import { quickAdd } from "./quickAdd";
import { salary } from "./salary";
import { search } from "./search";
import { settings } from "./settings";
import { statistics } from "./statistics";
import { workValue } from "./workValue";

export const MESSAGE_GROUPS = {
    about,
    achievements,
    backup,
    breathing,
    calendar,
    calendarFile,
    common,
    delayedSend,
    errors,
    eventEditor,
    events,
    frogs,
    handover,
    home,
    learning,
    meetingCost,
    microBreak,
    notifications,
    phrases,
    pomodoro,
    quickAdd,
    salary,
    search,
    settings,
    statistics,
    workValue,
};

export const LANGUAGES = ["en", "zh"] as const;

export type Language = (typeof LANGUAGES)[number];
export type Messages = { [Group in keyof typeof MESSAGE_GROUPS]: (typeof MESSAGE_GROUPS)[Group]["en"] };
