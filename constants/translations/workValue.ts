import { defineMessages } from "./defineMessages";

export const workValue = defineMessages({
    en: {
        title: "Work value",
    },
    zh: {
        title: "工作价值",
    },
});
