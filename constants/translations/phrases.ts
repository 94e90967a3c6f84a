import { defineMessages } from "./defineMessages";

export const phrases = defineMessages({
    en: {
        title: "Phrases",
    },
    zh: {
        title: "话术",
    },
});
