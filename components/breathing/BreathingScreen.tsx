import { PlayIcon } from "phosphor-react-native/src/icons/Play";
import { WaveSineIcon } from "phosphor-react-native/src/icons/WaveSine";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";

import { PickerRow } from "@/components/inputs/PickerRow";
import { Button } from "@/components/ui/Button";
import { Row } from "@/components/ui/Flex";
import { ListRow } from "@/components/ui/ListRow";
import { Screen } from "@/components/ui/Screen";
import { navigateBack } from "@/hooks/navigation";
import { useLastBreathingPattern } from "@/hooks/useBreathingLogs";
import { useBreathingSession } from "@/hooks/useBreathingSession";
import { BREATHING_PATTERNS, type BreathingPattern } from "@/utils/breathing";

import { CycleSteps } from "./CycleSteps";
import { RestingGuide } from "./RestingGuide";
import { RunningGuide } from "./RunningGuide";

export function BreathingScreen(): ReactElement {
    const { t } = useTranslation();
    const { session, startSession, stopSession } = useBreathingSession();
    const lastPattern = useLastBreathingPattern().data;
    const [selectedPattern, setSelectedPattern] = useState<BreathingPattern>();
    const pattern = selectedPattern ?? lastPattern ?? "box";
    const patternRowProps = { label: t("breathing.pattern"), icon: WaveSineIcon };

    const runningFooter = (
        <>
            <ListRow {...patternRowProps} value={t(`breathing.patterns.${pattern}`)} />
            <Button label={t("breathing.stop")} variant="secondary" onPress={stopSession} />
        </>
    );
    const restingFooter = (
        <>
            <PickerRow
                {...patternRowProps}
                values={BREATHING_PATTERNS}
                selectedValue={pattern}
                getLabel={(value) => t(`breathing.patterns.${value}`)}
                onChange={setSelectedPattern}
            />
            {session.status === "finished" ? (
                <Row gap="sm">
                    <Button
                        label={t("breathing.repeat")}
                        variant="secondary"
                        grows
                        onPress={() => startSession(pattern)}
                    />
                    <Button label={t("common.done")} grows onPress={navigateBack} />
                </Row>
            ) : (
                <Button label={t("breathing.start")} icon={PlayIcon} onPress={() => startSession(pattern)} />
            )}
        </>
    );

    return (
        <Screen
            title={t("breathing.title")}
            hasGlow
            footer={session.status === "running" ? runningFooter : restingFooter}>
            {session.status === "running" ? (
                <RunningGuide pattern={session.log.pattern} endsAt={session.log.at} />
            ) : (
                <>
                    <RestingGuide status={session.status} />
                    <CycleSteps pattern={pattern} />
                </>
            )}
        </Screen>
    );
}
