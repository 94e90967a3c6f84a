import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { AppText } from "@/components/ui/AppText";
import { Button } from "@/components/ui/Button";
import { Card } from "@/components/ui/Card";
import { Row } from "@/components/ui/Flex";
import { Sheet } from "@/components/ui/Sheet";
import { useToday } from "@/hooks/useClock";
import { useFormatter } from "@/hooks/useFormatter";
import { useSharing } from "@/hooks/useSharing";
import type { HandoverChecklist } from "@/utils/handover";
import { formatChecklist, getChecklistFileName } from "@/utils/handoverText";

interface ExportSheetProps {
    checklist: HandoverChecklist;
    onClose: () => void;
}

export function ExportSheet({ checklist, onClose }: ExportSheetProps): ReactElement {
    const { t } = useTranslation();
    const formatter = useFormatter();
    const today = useToday();
    const { copyText, shareFile } = useSharing();
    const content = formatChecklist(checklist, t, formatter);

    function copyChecklist(): void {
        onClose();
        void copyText(content);
    }

    function shareChecklist(): void {
        onClose();
        void shareFile({ name: getChecklistFileName(checklist.title, today), mimeType: "text/plain", content });
    }

    const footer = (
        <Row gap="sm" align="stretch">
            <Button grows variant="secondary" label={t("handover.export.copy")} onPress={copyChecklist} />
            <Button grows label={t("handover.export.share")} onPress={shareChecklist} />
        </Row>
    );

    return (
        <Sheet title={t("handover.export.title")} footer={footer} onClose={onClose}>
            <Card tabIndex={0}>
                <AppText variant="caption" color="text">
                    {content}
                </AppText>
            </Card>
        </Sheet>
    );
}
