import { defineMessages } from "./defineMessages";

export const handover = defineMessages({
    en: {
        title: "Handover",
    },
    zh: {
        title: "交接",
    },
});
