import { defineMessages } from "./defineMessages";

export const learning = defineMessages({
    en: {
        title: "Learning",
    },
    zh: {
        title: "学习",
    },
});
