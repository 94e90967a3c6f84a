import { defineMessages } from "./defineMessages";

export const calendarFile = defineMessages({
    en: {
        title: "Import calendar",
    },
    zh: {
        title: "导入日历",
    },
});
