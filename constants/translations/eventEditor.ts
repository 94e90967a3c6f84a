import { defineMessages } from "./defineMessages";

export const eventEditor = defineMessages({
    en: {
        title: "Edit event",
    },
    zh: {
        title: "编辑日程",
    },
});
