import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { Button } from "@/components/ui/Button";
import { Divider } from "@/components/ui/Divider";
import { List } from "@/components/ui/List";
import { ListRow } from "@/components/ui/ListRow";
import { Screen } from "@/components/ui/Screen";
import { MAX_TEXT_LENGTH } from "@/constants/limits";
import { useFormatter } from "@/hooks/useFormatter";
import type { SkippedItem } from "@/utils/calendarFile/eventGroups";

import { PreviewSummary, type PreviewSummaryProps } from "./PreviewSummary";

function SkippedRow({ title, reason }: SkippedItem): ReactElement {
    const { t } = useTranslation();
    const { formatNumber } = useFormatter();
    return (
        <ListRow
            label={reason === "truncatedFile" ? t("calendarFile.skipped.restOfFile") : title}
            caption={t(`calendarFile.skipped.reasons.${reason}`, { limit: formatNumber(MAX_TEXT_LENGTH) })}
        />
    );
}

interface PreviewStepProps extends PreviewSummaryProps {
    onChooseFile: () => void;
    onConfirm: () => void;
}

export function PreviewStep({ onChooseFile, onConfirm, ...summaryProps }: PreviewStepProps): ReactElement {
    const { t } = useTranslation();
    const { formatNumber } = useFormatter();
    const { eventCount, skipped } = summaryProps.preview;
    const summary = <PreviewSummary {...summaryProps} />;
    const hasChanges = eventCount > 0 || skipped.some(({ cancellation }) => cancellation);
    const confirmLabel =
        eventCount > 0
            ? t("calendarFile.preview.confirm", { count: eventCount, total: formatNumber(eventCount) })
            : t("calendarFile.preview.update");

    return (
        <Screen
            title={t("calendarFile.title")}
            scrolls={skipped.length === 0}
            footer={
                <>
                    <Button
                        label={t("calendarFile.chooseAnother")}
                        variant={hasChanges ? "link" : "primary"}
                        onPress={onChooseFile}
                    />
                    {hasChanges && <Button label={confirmLabel} onPress={onConfirm} />}
                </>
            }>
            {skipped.length === 0 ? (
                summary
            ) : (
                <List
                    data={skipped}
                    renderItem={({ item }) => <SkippedRow {...item} />}
                    ItemSeparatorComponent={Divider}
                    ListHeaderComponent={summary}
                />
            )}
        </Screen>
    );
}
