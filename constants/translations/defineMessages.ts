/** The keys of the English messages without the singular forms, which Chinese does not have. */
type ChineseMessages<English> = {
    [Key in keyof English as Key extends `${string}_one` ? never : Key]: English[Key] extends string
        ? string
        : ChineseMessages<English[Key]>;
};

interface LocalizedMessages<English> {
    en: English;
    zh: NoInfer<ChineseMessages<English>>;
}

/** Makes a missing or surplus Chinese message a type error. */
export function defineMessages<English>(messages: LocalizedMessages<English>): LocalizedMessages<English> {
    return messages;
}
