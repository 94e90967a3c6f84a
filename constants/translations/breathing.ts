import { defineMessages } from "./defineMessages";

export const breathing = defineMessages({
    en: {
        title: "Breathing",
    },
    zh: {
        title: "呼吸",
    },
});
