import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { ProgressBar } from "@/components/charts/ProgressBar";
import { Column } from "@/components/ui/Flex";
import { HeroFigure } from "@/components/ui/HeroFigure";
import { useFormatter } from "@/hooks/useFormatter";
import { calculateProgress, type HandoverChecklist } from "@/utils/handover";
import { describeChecklist } from "@/utils/handoverText";

export function ChecklistOverview({ checklist }: { checklist: HandoverChecklist }): ReactElement {
    const { t } = useTranslation();
    const formatter = useFormatter();
    const { doneCount, itemCount } = calculateProgress(checklist.items);
    const progress = doneCount / Math.max(1, itemCount);
    const status =
        progress === 1 ? t("handover.allDone") : t("handover.remaining", { openCount: itemCount - doneCount });
    return (
        <Column gap="md">
            <HeroFigure
                value={t("common.fraction", { part: doneCount, total: itemCount })}
                caption={`${status} · ${describeChecklist(checklist, t, formatter)}`}
            />
            <ProgressBar progress={progress} />
        </Column>
    );
}
