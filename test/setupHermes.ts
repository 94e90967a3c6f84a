// Hermes lacks these, so code that needs them must fail here too.
for (const name of ["PluralRules", "DisplayNames", "RelativeTimeFormat", "ListFormat", "Segmenter"]) {
    Reflect.deleteProperty(Intl, name);
}
Reflect.deleteProperty(Intl.NumberFormat.prototype, "formatToParts");
Reflect.deleteProperty(Intl.DateTimeFormat.prototype, "formatRange");
Reflect.deleteProperty(Array.prototype, "toSorted");
