// Hermes lacks these, so code that needs them must fail here too.
for (const name of ["PluralRules", "DisplayNames", "RelativeTimeFormat", "ListFormat", "Segmenter"]) {
    Reflect.deleteProperty(Intl, name);
}
Reflect.deleteProperty(Intl.NumberFormat.prototype, "formatToParts");
Reflect.deleteProperty(Intl.DateTimeFormat.prototype, "formatRange");
Reflect.deleteProperty(Array.prototype, "toSorted");

// On iOS, Hermes formats numbers with NSNumberFormatter's default rounding mode.
Intl.NumberFormat = new Proxy(Intl.NumberFormat, {
    construct: (NumberFormat, [locales, options]) =>
        new NumberFormat(locales, { ...options, roundingMode: "halfEven" }),
});

// iOS does not list the first two of these zones, and older Android versions do not list the third.
const UNLISTED_ZONES = ["Asia/Kolkata", "US/Pacific", "Europe/Kyiv"];
Intl.DateTimeFormat = new Proxy(Intl.DateTimeFormat, {
    construct(DateTimeFormat, [locales, options]) {
        if (UNLISTED_ZONES.includes(options?.timeZone)) throw new RangeError(`Unlisted timeZone ${options.timeZone}`);
        return new DateTimeFormat(locales, options);
    },
});
