import { defineMessages } from "./defineMessages";

export const achievements = defineMessages({
    en: {
        title: "Achievements",
    },
    zh: {
        title: "成就",
    },
});
