import { router } from "expo-router";
import { CalendarCheckIcon } from "phosphor-react-native/src/icons/CalendarCheck";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import type { ImportResult } from "@/api/calendarFile";
import { Button } from "@/components/ui/Button";
import { EmptyState } from "@/components/ui/EmptyState";
import { Screen } from "@/components/ui/Screen";
import { useAnnouncement } from "@/hooks/useAnnouncement";
import { useFormatter } from "@/hooks/useFormatter";

const CHANGE_TYPES = ["added", "updated", "removed"] as const;

interface ResultStepProps {
    result: ImportResult;
    onChooseFile: () => void;
}

export function ResultStep({ result, onChooseFile }: ResultStepProps): ReactElement {
    const { t } = useTranslation();
    const { formatNumber } = useFormatter();
    const title = t("calendarFile.result.title");
    const changes = CHANGE_TYPES.filter((type) => result[type] > 0).map((type) =>
        t(`calendarFile.result.${type}`, { total: formatNumber(result[type]) }),
    );
    useAnnouncement(title);

    return (
        <Screen
            title={t("calendarFile.title")}
            footer={
                <>
                    <Button label={t("calendarFile.chooseAnother")} variant="link" onPress={onChooseFile} />
                    <Button
                        label={t("calendarFile.result.openCalendar")}
                        onPress={() => router.dismissTo("/calendar")}
                    />
                </>
            }>
            <EmptyState
                icon={CalendarCheckIcon}
                title={title}
                message={changes.join(" · ") || t("calendarFile.result.unchanged")}
            />
        </Screen>
    );
}
