import { type Href, router } from "expo-router";
import type { Icon } from "phosphor-react-native";
import { BookmarkSimpleIcon } from "phosphor-react-native/src/icons/BookmarkSimple";
import { CalendarBlankIcon } from "phosphor-react-native/src/icons/CalendarBlank";
import { ChatTeardropTextIcon } from "phosphor-react-native/src/icons/ChatTeardropText";
import { HandshakeIcon } from "phosphor-react-native/src/icons/Handshake";
import { ScalesIcon } from "phosphor-react-native/src/icons/Scales";
import { TrophyIcon } from "phosphor-react-native/src/icons/Trophy";
import { memo, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { AppText } from "@/components/ui/AppText";
import { Column, Row } from "@/components/ui/Flex";
import { Touchable } from "@/components/ui/Touchable";
import { ICON_SIZE, SPACING } from "@/constants/layout";
import { getEventHref } from "@/hooks/navigation";
import { useToday } from "@/hooks/useClock";
import { useColors } from "@/hooks/useColors";
import { useFormatter } from "@/hooks/useFormatter";
import { describeTimes } from "@/utils/eventDescriptions";
import type { SearchKind, SearchResult } from "@/utils/search";

const KIND_ICONS: Record<SearchKind, Icon> = {
    job: ScalesIcon,
    achievement: TrophyIcon,
    bookmark: BookmarkSimpleIcon,
    checklist: HandshakeIcon,
    event: CalendarBlankIcon,
    phrase: ChatTeardropTextIcon,
};

function getResultHref(result: SearchResult): Href {
    switch (result.kind) {
        case "job":
            return { pathname: "/work-value/[id]", params: { id: result.id } };
        case "achievement":
            return { pathname: "/achievements", params: { achievementId: result.id } };
        case "bookmark":
            return { pathname: "/learning", params: { bookmarkId: result.id } };
        case "checklist":
            return { pathname: "/handover/[id]", params: { id: result.id } };
        case "event":
            return getEventHref(result.eventId, result.occurrenceKey);
        case "phrase":
            return { pathname: "/phrases", params: { phraseId: result.id } };
    }
}

export const SearchResultRow = memo(function SearchResultRow({ result }: { result: SearchResult }): ReactElement {
    const { t } = useTranslation();
    const colors = useColors();
    const formatter = useFormatter();
    const today = useToday();
    const KindIcon = KIND_ICONS[result.kind];
    const detail = result.kind === "event" ? describeTimes(result, today, t, formatter) : result.detail;
    return (
        <Touchable
            accessibilityHint={t(`search.kinds.${result.kind}`)}
            onPress={() => router.navigate(getResultHref(result))}
            style={styles.row}>
            <Row gap="md">
                <KindIcon size={ICON_SIZE.lg} color={colors.accentText} />
                <Column grows>
                    <AppText variant="title" numberOfLines={2}>
                        {result.title}
                    </AppText>
                    {detail ? (
                        <AppText variant="caption" numberOfLines={1}>
                            {detail}
                        </AppText>
                    ) : null}
                </Column>
            </Row>
        </Touchable>
    );
});

const styles = StyleSheet.create({
    row: { paddingVertical: SPACING.md },
});
