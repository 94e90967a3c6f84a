import type { ReactElement, ReactNode } from "react";

import { AppText } from "@/components/ui/AppText";
import { Column } from "@/components/ui/Flex";
import { useAnnouncement } from "@/hooks/useAnnouncement";

interface BreathingStageProps {
    title: string;
    caption: string;
    /** The dial. */
    children: ReactNode;
}

/** The dial above its instruction, which screen readers announce whenever it changes. */
export function BreathingStage({ title, caption, children }: BreathingStageProps): ReactElement {
    useAnnouncement(title);
    return (
        <Column align="center" justify="center" gap="lg" style={{ flexGrow: 1 }}>
            {children}
            <Column gap="xs">
                <AppText variant="lead" role="heading" align="center">
                    {title}
                </AppText>
                <AppText variant="caption" align="center">
                    {caption}
                </AppText>
            </Column>
        </Column>
    );
}
