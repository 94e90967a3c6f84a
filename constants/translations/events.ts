import { defineMessages } from "./defineMessages";

export const events = defineMessages({
    en: {
        title: "Events",
    },
    zh: {
        title: "日程",
    },
});
