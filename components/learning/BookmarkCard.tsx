import { memo, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { AppText } from "@/components/ui/AppText";
import { Card } from "@/components/ui/Card";
import { Checkbox } from "@/components/ui/Checkbox";
import { Row } from "@/components/ui/Flex";
import { TaskTitle } from "@/components/ui/TaskTitle";
import { Touchable } from "@/components/ui/Touchable";
import { SPACING } from "@/constants/layout";
import { useBookmarkToggle } from "@/hooks/useBookmarks";
import { type Bookmark, getSiteName } from "@/utils/bookmarks";

import { OpenLinkButton } from "./OpenLinkButton";

interface BookmarkCardProps {
    bookmark: Bookmark;
    onEdit: (bookmark: Bookmark) => void;
}

export const BookmarkCard = memo(function BookmarkCard({ bookmark, onEdit }: BookmarkCardProps): ReactElement {
    const { t } = useTranslation();
    const toggle = useBookmarkToggle(bookmark);
    const { title, url } = bookmark;
    const categoryLabel = t(`learning.categories.${bookmark.category}`);
    const caption = url ? `${categoryLabel} · ${getSiteName(url)}` : categoryLabel;
    return (
        <Card style={styles.card}>
            <Row gap="md">
                <Checkbox label={title} {...toggle} />
                <Touchable
                    aria-label={title}
                    accessibilityHint={caption}
                    onPress={() => onEdit(bookmark)}
                    style={styles.content}>
                    <TaskTitle isDone={bookmark.done} numberOfLines={2}>
                        {title}
                    </TaskTitle>
                    <AppText variant="caption" numberOfLines={1}>
                        {caption}
                    </AppText>
                </Touchable>
                <OpenLinkButton variant="plain" bookmark={bookmark} />
            </Row>
        </Card>
    );
});

const styles = StyleSheet.create({
    card: { paddingRight: SPACING.xs },
    content: { flex: 1 },
});
