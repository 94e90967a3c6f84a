import { zodResolver } from "@hookform/resolvers/zod";
import { type DefaultValues, type FieldValues, useForm, type UseFormReturn } from "react-hook-form";
import { useTranslation } from "react-i18next";
import type * as z from "zod";

import { usePreferences } from "@/contexts/preferences";
import { describeIssue } from "@/utils/validationMessages";

/** Returns a form that `schema` validates, with error messages in the user's language. */
export function useSchemaForm<Values extends FieldValues>(
    schema: z.ZodType<Values, Values>,
    defaultValues: NoInfer<DefaultValues<Values>>,
): UseFormReturn<Values> {
    const { t } = useTranslation();
    const { locale } = usePreferences();
    return useForm<Values>({
        resolver: zodResolver(schema, { error: (issue) => describeIssue(issue, t, locale) }),
        mode: "onTouched",
        defaultValues,
    });
}
