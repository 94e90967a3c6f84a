import { CalendarPlusIcon } from "phosphor-react-native/src/icons/CalendarPlus";
import { FileArrowDownIcon } from "phosphor-react-native/src/icons/FileArrowDown";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { Banner } from "@/components/ui/Banner";
import { Button } from "@/components/ui/Button";
import { EmptyState } from "@/components/ui/EmptyState";
import { Screen } from "@/components/ui/Screen";
import { MAX_CALENDAR_FILE_MEGABYTES } from "@/constants/limits";
import { useAnnouncement } from "@/hooks/useAnnouncement";
import type { Refusal } from "@/hooks/useCalendarImport";
import { useIsCompact } from "@/hooks/useIsCompact";

import { SourceGuide } from "./SourceGuide";

function RefusalBanner({ reason, fileName, eventTitle }: Refusal): ReactElement {
    const { t } = useTranslation();
    const message = t(`calendarFile.refusals.${reason}`, { fileName, eventTitle, limit: MAX_CALENDAR_FILE_MEGABYTES });
    useAnnouncement(message);
    return <Banner tone="error" message={message} />;
}

interface StartStepProps {
    refusal: Refusal | undefined;
    onChooseFile: () => void;
}

export function StartStep({ refusal, onChooseFile }: StartStepProps): ReactElement {
    const { t } = useTranslation();
    const isCompact = useIsCompact();
    const buttonLabel = t(refusal ? "calendarFile.chooseAnother" : "calendarFile.chooseFile");
    return (
        <Screen
            title={t("calendarFile.title")}
            footer={<Button label={buttonLabel} icon={FileArrowDownIcon} onPress={onChooseFile} />}>
            {refusal && <RefusalBanner {...refusal} />}
            <EmptyState
                isCompact={isCompact}
                icon={CalendarPlusIcon}
                title={t("calendarFile.intro.title")}
                message={t("calendarFile.intro.message", { limit: MAX_CALENDAR_FILE_MEGABYTES })}
            />
            <SourceGuide />
        </Screen>
    );
}
