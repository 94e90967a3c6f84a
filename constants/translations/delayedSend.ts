import { defineMessages } from "./defineMessages";

export const delayedSend = defineMessages({
    en: {
        title: "Delayed send",
    },
    zh: {
        title: "延迟发送",
    },
});
