import type { TFunction } from "i18next";
import type * as z from "zod";

import type { MessageKey } from "./i18n";
import { formatDecimal, type NumberSeparators } from "./numberInput";

const EXAMPLE_NUMBER = 1234.5;

/** Returns the message that a form shows under the field that caused `issue`. */
export function describeIssue(issue: z.core.$ZodRawIssue, t: TFunction, separators: NumberSeparators): string {
    switch (issue.code) {
        case "invalid_type":
            if (Number.isNaN(issue.input)) {
                return t("errors.notNumber", { example: formatDecimal(EXAMPLE_NUMBER, separators) });
            }
            if (issue.expected === "int") return t("errors.notInteger");
            return t(issue.expected === "number" ? "errors.numberRequired" : "errors.required");
        case "too_small": {
            if (issue.origin === "string" || issue.origin === "array") return t("errors.required");
            const limit = formatDecimal(Number(issue.minimum), separators);
            return t(issue.inclusive ? "errors.atLeast" : "errors.above", { limit });
        }
        case "too_big": {
            const limit = formatDecimal(Number(issue.maximum), separators);
            return t(issue.origin === "string" ? "errors.tooLong" : "errors.atMost", { limit });
        }
        case "custom": {
            const messageKey: MessageKey = issue.params?.messageKey ?? "errors.invalid";
            return t(messageKey);
        }
        default:
            return t("errors.invalid");
    }
}
