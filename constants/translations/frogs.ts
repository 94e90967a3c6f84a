import { defineMessages } from "./defineMessages";

export const frogs = defineMessages({
    en: {
        title: "Frogs",
    },
    zh: {
        title: "三只青蛙",
    },
});
