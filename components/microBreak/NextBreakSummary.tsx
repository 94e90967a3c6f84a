import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { AppText } from "@/components/ui/AppText";
import { Column, Row } from "@/components/ui/Flex";
import { HeroFigure } from "@/components/ui/HeroFigure";
import { QueryView } from "@/components/ui/QueryView";
import { useToday } from "@/hooks/useClock";
import { useFormatter } from "@/hooks/useFormatter";
import { useIsCompact } from "@/hooks/useIsCompact";
import { useNextPlannedBreak } from "@/hooks/useMicroBreaks";

import { ExerciseIllustration } from "./illustrations/ExerciseIllustration";

export function NextBreakSummary(): ReactElement {
    const { t } = useTranslation();
    const { formatDay, formatTime } = useFormatter();
    const today = useToday();
    const isCompact = useIsCompact();
    const nextBreakQuery = useNextPlannedBreak();
    return (
        <QueryView query={nextBreakQuery}>
            {(nextBreak) => (
                <Row gap="lg">
                    <Column grows gap="xs">
                        {nextBreak ? (
                            <HeroFigure
                                value={formatTime(new Date(nextBreak.at))}
                                caption={t("microBreak.next", { day: formatDay(new Date(nextBreak.at), today) })}
                            />
                        ) : (
                            <>
                                <AppText variant="lead">{t("microBreak.offTitle")}</AppText>
                                <AppText variant="caption">{t("microBreak.offMessage")}</AppText>
                            </>
                        )}
                    </Column>
                    {!isCompact && <ExerciseIllustration exercise={nextBreak?.exercise ?? "deepBreathing"} size={96} />}
                </Row>
            )}
        </QueryView>
    );
}
