import { defineMessages } from "./defineMessages";

export const about = defineMessages({
    en: {
        title: "About",
    },
    zh: {
        title: "关于",
    },
});
