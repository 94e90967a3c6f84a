import { defineMessages } from "./defineMessages";

export const home = defineMessages({
    en: {
        title: "Home",
    },
    zh: {
        title: "首页",
    },
});
