import { defineMessages } from "./defineMessages";

export const statistics = defineMessages({
    en: {
        title: "Statistics",
    },
    zh: {
        title: "统计",
    },
});
