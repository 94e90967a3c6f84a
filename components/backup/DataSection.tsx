import { DownloadSimpleIcon } from "phosphor-react-native/src/icons/DownloadSimple";
import { ExportIcon } from "phosphor-react-native/src/icons/Export";
import { TrashIcon } from "phosphor-react-native/src/icons/Trash";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { BackupError } from "@/api/backup/format";
import { FieldError } from "@/components/inputs/Field";
import { DividedGroup } from "@/components/ui/Divider";
import { Column } from "@/components/ui/Flex";
import { ListRow } from "@/components/ui/ListRow";
import { Section } from "@/components/ui/Section";
import { SPACING } from "@/constants/layout";
import { MAX_BACKUP_FILE_MEGABYTES } from "@/constants/limits";
import { useConfirm } from "@/contexts/confirm";
import { useEraseAllData, useExportBackup, usePickBackup } from "@/hooks/useBackup";
import { useToday } from "@/hooks/useClock";
import { useFormatter } from "@/hooks/useFormatter";
import { useSettings } from "@/hooks/useSettings";

import { RestoreSheet } from "./RestoreSheet";

function ExportRow(): ReactElement {
    const { t } = useTranslation();
    const { formatDay } = useFormatter();
    const today = useToday();
    const { lastExportAt } = useSettings();
    const { mutate: exportBackup, isPending } = useExportBackup();
    const lastExportText = lastExportAt
        ? t("backup.export.last", { day: formatDay(new Date(lastExportAt), today) })
        : t("backup.export.never");
    return (
        <ListRow
            icon={ExportIcon}
            label={t("backup.export.action")}
            caption={isPending ? t("backup.export.pending") : lastExportText}
            onPress={isPending ? undefined : exportBackup}
        />
    );
}

function RestoreRow(): ReactElement {
    const { t } = useTranslation();
    const { mutate: pickBackup, data: backup, error, isPending, reset } = usePickBackup();
    const problem = error instanceof BackupError ? error.problem : "unreadable";
    return (
        <Column style={error && { paddingBottom: SPACING.md }}>
            <ListRow
                icon={DownloadSimpleIcon}
                label={t("backup.restore.action")}
                caption={isPending ? t("backup.restore.checking") : undefined}
                onPress={isPending ? undefined : pickBackup}
            />
            {error && <FieldError message={t(`backup.problems.${problem}`, { limit: MAX_BACKUP_FILE_MEGABYTES })} />}
            {backup && <RestoreSheet backup={backup} onClose={reset} />}
        </Column>
    );
}

function EraseRow(): ReactElement {
    const { t } = useTranslation();
    const requestConfirmation = useConfirm();
    const { mutate: eraseAllData, isPending } = useEraseAllData();

    async function confirmErase(): Promise<void> {
        const isConfirmed = await requestConfirmation({
            title: t("backup.erase.title"),
            message: t("backup.erase.message"),
            confirmLabel: t("backup.erase.confirm"),
            isDestructive: true,
        });
        if (isConfirmed) eraseAllData();
    }

    return (
        <ListRow
            icon={TrashIcon}
            label={t("backup.erase.action")}
            caption={isPending ? t("backup.erase.pending") : undefined}
            isDestructive
            onPress={confirmErase}
        />
    );
}

export function DataSection(): ReactElement {
    const { t } = useTranslation();
    return (
        <Section title={t("settings.sections.data")}>
            <DividedGroup>
                <ExportRow />
                <RestoreRow />
                <EraseRow />
            </DividedGroup>
        </Section>
    );
}
