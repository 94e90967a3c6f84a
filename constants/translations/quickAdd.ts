import { defineMessages } from "./defineMessages";

export const quickAdd = defineMessages({
    en: {
        title: "Quick add",
    },
    zh: {
        title: "快速添加",
    },
});
