import { CalendarBlankIcon } from "phosphor-react-native/src/icons/CalendarBlank";
import type { ReactElement } from "react";

import { AppText } from "@/components/ui/AppText";
import { Column, Row } from "@/components/ui/Flex";
import { ICON_SIZE } from "@/constants/layout";
import { useToday } from "@/hooks/useClock";
import { useColors } from "@/hooks/useColors";
import { useFormatter } from "@/hooks/useFormatter";
import { useLinkedOccurrence } from "@/hooks/useFrogs";
import type { EventLink } from "@/utils/frogs";

import { formatOccurrenceStart } from "./formatOccurrenceStart";

/** Shows when the linked occurrence starts, and renders nothing without a link. */
export function LinkedEventCaption({ link }: { link: EventLink }): ReactElement | null {
    const colors = useColors();
    const formatter = useFormatter();
    const today = useToday();
    const { data: occurrence } = useLinkedOccurrence(link);
    if (!occurrence) return null;
    return (
        <Row gap="xs">
            <CalendarBlankIcon size={ICON_SIZE.sm} color={colors.secondaryText} />
            <Column grows>
                <AppText variant="caption">{formatOccurrenceStart(occurrence, today, formatter)}</AppText>
            </Column>
        </Row>
    );
}
