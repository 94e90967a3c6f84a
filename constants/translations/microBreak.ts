import { defineMessages } from "./defineMessages";

export const microBreak = defineMessages({
    en: {
        title: "Micro break",
    },
    zh: {
        title: "微休息",
    },
});
