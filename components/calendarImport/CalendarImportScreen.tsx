import { type ReactElement, useState } from "react";

import { useCalendarImport } from "@/hooks/useCalendarImport";
import { EVENT_DEFAULTS } from "@/utils/events";

import { PreviewStep } from "./PreviewStep";
import { ProgressStep } from "./ProgressStep";
import { ResultStep } from "./ResultStep";
import { StartStep } from "./StartStep";

export function CalendarImportScreen(): ReactElement {
    const { state, chooseFile, confirmImport, cancelOperation } = useCalendarImport();
    const [category, setCategory] = useState(EVENT_DEFAULTS.category);

    switch (state.step) {
        case "start":
            return <StartStep refusal={state.refusal} onChooseFile={chooseFile} />;
        case "reading":
        case "importing":
            return <ProgressStep step={state.step} percent={state.percent} onCancel={cancelOperation} />;
        case "preview":
            return (
                <PreviewStep
                    preview={state.preview}
                    category={category}
                    onCategoryChange={setCategory}
                    onChooseFile={chooseFile}
                    onConfirm={() => confirmImport(state.preview, category)}
                />
            );
        case "finished":
            return <ResultStep result={state.result} onChooseFile={chooseFile} />;
    }
}
