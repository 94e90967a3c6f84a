import { router, useLocalSearchParams } from "expo-router";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";

import { RecordGate } from "@/components/shell/RecordGate";
import { useJobEvaluation } from "@/hooks/useJobEvaluations";
import { useSettings } from "@/hooks/useSettings";
import { createId } from "@/utils/ids";
import type { JobInput } from "@/utils/jobEvaluations";
import { DEFAULT_JOB_TERMS } from "@/utils/workValue";

import { JobForm } from "./JobForm";

const NEW_JOB_VALUES = {
    ...DEFAULT_JOB_TERMS,
    title: "",
    weeklyHours: 40,
    commuteMinDaily: 0,
    monthlyCosts: 0,
    envScore: 3,
    teamScore: 3,
} as const;

function NewJobForm({ initialValues }: { initialValues: Partial<JobInput> }): ReactElement {
    const { t } = useTranslation();
    const [id] = useState(createId);
    return (
        <JobForm
            title={t("workValue.createTitle")}
            initialValues={{ ...initialValues, id }}
            onSaved={() => router.replace({ pathname: "/work-value/[id]", params: { id } })}
        />
    );
}

function DuplicateJobForm({ sourceId }: { sourceId: string }): ReactElement {
    const { t } = useTranslation();
    return (
        <RecordGate title={t("workValue.createTitle")} query={useJobEvaluation(sourceId)}>
            {(source) => (
                <NewJobForm initialValues={{ ...source, title: t("workValue.copyTitle", { title: source.title }) }} />
            )}
        </RecordGate>
    );
}

/** The form of a new job, filled in from the job `sourceId` if the route has that parameter. */
export function NewJobScreen(): ReactElement {
    const { sourceId } = useLocalSearchParams<{ sourceId?: string }>();
    const { currency, homeCountryCode } = useSettings();
    if (sourceId) return <DuplicateJobForm sourceId={String(sourceId)} />;
    return (
        <NewJobForm initialValues={{ ...NEW_JOB_VALUES, salary: undefined, currency, countryCode: homeCountryCode }} />
    );
}
