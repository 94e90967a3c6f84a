import { defineMessages } from "./defineMessages";

export const backup = defineMessages({
    en: {
        title: "Backup",
    },
    zh: {
        title: "备份",
    },
});
