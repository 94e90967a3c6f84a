import { defineMessages } from "./defineMessages";

export const meetingCost = defineMessages({
    en: {
        title: "Meeting cost",
    },
    zh: {
        title: "会议成本",
    },
});
