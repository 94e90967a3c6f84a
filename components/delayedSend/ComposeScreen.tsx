import { useRoute } from "expo-router";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import * as z from "zod";

import { RecordView } from "@/components/shell/RecordView";
import { useMessageDraft } from "@/hooks/useMessageDraft";
import { mergeIntoDraft, type MessageDraft } from "@/utils/delayedMessages";

import { Composer } from "./Composer";
import { DraftConflict } from "./DraftConflict";

const routeParametersSchema = z.object({ body: z.string() }).catch({ body: "" });

interface ComposeFlowProps {
    storedDraft: MessageDraft;
    incomingBody: string;
}

function ComposeFlow({ storedDraft, incomingBody }: ComposeFlowProps): ReactElement {
    const [initialDraft, setInitialDraft] = useState(() => mergeIntoDraft(storedDraft, incomingBody));
    if (initialDraft) return <Composer initialDraft={initialDraft} />;
    return <DraftConflict draft={storedDraft} incomingBody={incomingBody} onResolve={setInitialDraft} />;
}

export function ComposeScreen(): ReactElement {
    const { t } = useTranslation();
    // useLocalSearchParams decodes a second time, which would turn "%20" in a pasted link into a space.
    const { body } = routeParametersSchema.parse(useRoute().params);
    const draftQuery = useMessageDraft();
    return (
        <RecordView title={t("delayedSend.composer.title")} query={draftQuery}>
            {(draft) => <ComposeFlow key={body} storedDraft={draft} incomingBody={body} />}
        </RecordView>
    );
}
