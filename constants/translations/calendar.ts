import { defineMessages } from "./defineMessages";

export const calendar = defineMessages({
    en: {
        title: "Calendar",
    },
    zh: {
        title: "日历",
    },
});
