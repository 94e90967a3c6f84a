import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";

import { NumberedStep } from "@/components/ui/NumberedStep";
import { Section } from "@/components/ui/Section";
import { SegmentedControl } from "@/components/ui/SegmentedControl";

const SOURCES = ["outlook", "google", "apple"] as const;
const INSTRUCTIONS = ["open", "export", "finish"] as const;
/** Two lines, so that the section keeps its height when the source changes. */
const MIN_INSTRUCTION_HEIGHT = 44;

/** How to export an .ics file from each calendar program. */
export function SourceGuide(): ReactElement {
    const { t } = useTranslation();
    const [source, setSource] = useState<(typeof SOURCES)[number]>("outlook");
    return (
        <Section title={t("calendarFile.sources.title")}>
            <SegmentedControl
                values={SOURCES}
                selectedValue={source}
                getLabel={(value) => t(`calendarFile.sources.${value}.name`)}
                onChange={setSource}
            />
            {INSTRUCTIONS.map((instruction, index) => (
                <NumberedStep key={instruction} stepNumber={index + 1} style={{ minHeight: MIN_INSTRUCTION_HEIGHT }}>
                    {t(`calendarFile.sources.${source}.${instruction}`)}
                </NumberedStep>
            ))}
        </Section>
    );
}
