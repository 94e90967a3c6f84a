import { defineMessages } from "./defineMessages";

export const search = defineMessages({
    en: {
        title: "Search",
    },
    zh: {
        title: "搜索",
    },
});
