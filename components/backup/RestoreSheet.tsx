import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import type { Backup } from "@/api/backup/format";
import { countRecords } from "@/api/backup/restore";
import { LegendRow } from "@/components/charts/LegendRow";
import { AppText } from "@/components/ui/AppText";
import { Banner } from "@/components/ui/Banner";
import { Button } from "@/components/ui/Button";
import { Section } from "@/components/ui/Section";
import { Sheet } from "@/components/ui/Sheet";
import { useRestoreBackup } from "@/hooks/useBackup";
import { useFormatter } from "@/hooks/useFormatter";

interface RestoreSheetProps {
    backup: Backup;
    onClose: () => void;
}

export function RestoreSheet({ backup, onClose }: RestoreSheetProps): ReactElement {
    const { t } = useTranslation();
    const { formatDate, formatTime, formatNumber } = useFormatter();
    const { mutate: restoreBackup, isPending } = useRestoreBackup();
    const exportedAt = new Date(backup.exportedAt);
    const recordCounts = countRecords(backup);

    function requestClose(): void {
        if (!isPending) onClose();
    }

    const footer = (
        <Button
            label={t(isPending ? "backup.restore.pending" : "backup.restore.confirm")}
            disabled={isPending}
            onPress={() => restoreBackup(backup, { onSuccess: onClose })}
        />
    );

    return (
        <Sheet title={t("backup.restore.title")} footer={footer} closesOnSwipe={!isPending} onClose={requestClose}>
            <Banner message={t("backup.restore.warning")} />
            <Section
                title={t("backup.restore.exported", {
                    day: formatDate(exportedAt, "dayMonthYear"),
                    time: formatTime(exportedAt),
                })}>
                {recordCounts.length === 0 && <AppText variant="caption">{t("backup.restore.empty")}</AppText>}
                {recordCounts.map(({ labelKey, rowCount }) => (
                    <LegendRow key={labelKey} label={t(labelKey)} value={formatNumber(rowCount)} />
                ))}
            </Section>
        </Sheet>
    );
}
