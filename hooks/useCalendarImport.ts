import { useQueryClient } from "@tanstack/react-query";
import { useEffect, useRef, useState } from "react";
import { useTranslation } from "react-i18next";

import {
    type CalendarPreview,
    importCalendar,
    type ImportResult,
    previewCalendarFile,
    type ProgressListener,
} from "@/api/calendarFile";
import { useServices } from "@/contexts/services";
import { CalendarFileError, type RefusalReason } from "@/utils/calendarFile/errors";
import type { EventCategory } from "@/utils/events";

import { invalidateResources } from "./queryKeys";
import { showErrorToast, showToast } from "./toasts";

export interface Refusal {
    reason: RefusalReason;
    fileName?: string;
    eventTitle?: string;
}

export type ImportState =
    | { step: "start"; refusal?: Refusal }
    | { step: "reading" | "importing"; percent: number }
    | { step: "preview"; preview: CalendarPreview }
    | { step: "finished"; result: ImportResult };

interface CalendarImport {
    state: ImportState;
    chooseFile: () => Promise<void>;
    confirmImport: (preview: CalendarPreview, category: EventCategory) => Promise<void>;
    cancelOperation: () => void;
}

class CancellationError extends Error {}

/** The steps of an import. Leaving the screen cancels the one that is running. */
export function useCalendarImport(): CalendarImport {
    const services = useServices();
    const queryClient = useQueryClient();
    const { t } = useTranslation();
    const [state, setState] = useState<ImportState>({ step: "start" });
    const operationStatus = useRef<"idle" | "running" | "cancelled">("idle");

    function cancelOperation(): void {
        if (operationStatus.current === "running") operationStatus.current = "cancelled";
    }

    useEffect(() => cancelOperation, []);

    /** Ignores a second press while the first is being handled. */
    async function runOperation(operation: () => Promise<void>): Promise<void> {
        if (operationStatus.current !== "idle") return;
        operationStatus.current = "running";
        await operation();
        operationStatus.current = "idle";
    }

    function startProgress(step: "reading" | "importing"): ProgressListener {
        let percent = 0;
        setState({ step, percent });
        return (progress) => {
            if (operationStatus.current === "cancelled") throw new CancellationError(`Cancelled in the step "${step}"`);
            if (Math.floor(progress * 100) === percent) return;
            percent = Math.floor(progress * 100);
            setState({ step, percent });
        };
    }

    async function readPickedFile(): Promise<void> {
        let fileName: string | undefined;
        try {
            const file = await services.filePicker.pickFile();
            if (!file) return;
            fileName = file.name;
            setState({ step: "preview", preview: await previewCalendarFile(services, file, startProgress("reading")) });
        } catch (error) {
            if (error instanceof CancellationError) setState({ step: "start" });
            else if (error instanceof CalendarFileError) {
                setState({ step: "start", refusal: { reason: error.reason, eventTitle: error.eventTitle, fileName } });
            } else setState({ step: "start", refusal: { reason: "unreadable" } });
        }
    }

    async function storePreview(preview: CalendarPreview, category: EventCategory): Promise<void> {
        try {
            setState({
                step: "finished",
                result: await importCalendar(services, preview, category, startProgress("importing")),
            });
            void invalidateResources(queryClient, ["events", "frogs", "pomodoroSessions", "notificationStatus"]);
        } catch (error) {
            setState({ step: "preview", preview });
            if (error instanceof CancellationError) showToast(t("calendarFile.cancelled"));
            else showErrorToast(t("errors.writeFailed"));
        }
    }

    return {
        state,
        chooseFile: () => runOperation(readPickedFile),
        confirmImport: (preview, category) => runOperation(() => storePreview(preview, category)),
        cancelOperation,
    };
}
