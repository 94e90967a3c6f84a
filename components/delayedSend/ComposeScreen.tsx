import { useIsFocused, useRoute } from "expo-router";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import * as z from "zod";

import { RecordGate } from "@/components/shell/RecordGate";
import { useMessageDraft } from "@/hooks/useMessageDraft";
import { mergeIntoDraft, type MessageDraft } from "@/utils/delayedMessages";

import { Composer } from "./Composer";
import { DraftConflict } from "./DraftConflict";

const routeParametersSchema = z.object({ body: z.string() }).catch({ body: "" });

interface DraftMergeProps {
    storedDraft: MessageDraft;
    incomingBody: string;
}

function DraftMerge({ storedDraft, incomingBody }: DraftMergeProps): ReactElement {
    const [initialDraft, setInitialDraft] = useState(() => mergeIntoDraft(storedDraft, incomingBody));
    if (initialDraft) return <Composer initialDraft={initialDraft} />;
    return <DraftConflict draft={storedDraft} incomingBody={incomingBody} onResolve={setInitialDraft} />;
}

function DraftLoader({ incomingBody }: { incomingBody: string }): ReactElement {
    const { t } = useTranslation();
    const draftQuery = useMessageDraft();
    return (
        <RecordGate title={t("delayedSend.composer.title")} query={draftQuery}>
            {(draft) => <DraftMerge storedDraft={draft} incomingBody={incomingBody} />}
        </RecordGate>
    );
}

/** Counts how often the screen has been uncovered. */
function useRefocusCount(): number {
    const isFocused = useIsFocused();
    const [focus, setFocus] = useState({ isFocused, refocusCount: 0 });
    if (focus.isFocused !== isFocused) setFocus({ isFocused, refocusCount: focus.refocusCount + (isFocused ? 1 : 0) });
    return focus.refocusCount;
}

export function ComposeScreen(): ReactElement {
    // useLocalSearchParams decodes a second time, which would turn "%20" in a pasted link into a space.
    const { body } = routeParametersSchema.parse(useRoute().params);
    // A reminder can lead to a second composer above this one, so the draft is read again on return.
    const refocusCount = useRefocusCount();
    return <DraftLoader key={`${refocusCount}/${body}`} incomingBody={refocusCount === 0 ? body : ""} />;
}
