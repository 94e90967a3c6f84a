import { defineMessages } from "./defineMessages";

export const pomodoro = defineMessages({
    en: {
        title: "Pomodoro",
    },
    zh: {
        title: "番茄钟",
    },
});
