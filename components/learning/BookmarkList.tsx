import { FunnelSimpleIcon } from "phosphor-react-native/src/icons/FunnelSimple";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { ChipFilter } from "@/components/ui/ChipFilter";
import { EmptyState } from "@/components/ui/EmptyState";
import { CardGap, List } from "@/components/ui/List";
import { QueryView } from "@/components/ui/QueryView";
import { useBookmarks } from "@/hooks/useBookmarks";
import { type Bookmark, BOOKMARK_CATEGORIES, BOOKMARK_STATUSES, type BookmarkFilter } from "@/utils/bookmarks";

import { BookmarkCard } from "./BookmarkCard";

interface BookmarkListProps {
    filter: BookmarkFilter;
    onFilterChange: (filter: BookmarkFilter) => void;
    onEdit: (bookmark: Bookmark) => void;
}

export function BookmarkList({ filter, onFilterChange, onEdit }: BookmarkListProps): ReactElement {
    const { t } = useTranslation();
    const bookmarksQuery = useBookmarks(filter);

    const header = (
        <View>
            <ChipFilter
                values={BOOKMARK_CATEGORIES}
                selectedValue={filter.category}
                allLabel={t("learning.allCategories")}
                getLabel={(category) => t(`learning.categories.${category}`)}
                onChange={(category) => onFilterChange({ ...filter, category })}
            />
            <ChipFilter
                values={BOOKMARK_STATUSES}
                selectedValue={filter.status}
                getLabel={(status) => t(`learning.statuses.${status}`)}
                onChange={(status) => onFilterChange({ ...filter, status })}
            />
            <CardGap />
        </View>
    );

    return (
        <QueryView query={bookmarksQuery}>
            {(bookmarks) => (
                <List
                    data={bookmarks}
                    keyExtractor={({ id }) => id}
                    renderItem={({ item }) => <BookmarkCard bookmark={item} onEdit={onEdit} />}
                    onEndReached={bookmarksQuery.loadNextPage}
                    ItemSeparatorComponent={CardGap}
                    ListHeaderComponent={header}
                    ListEmptyComponent={
                        <EmptyState
                            icon={FunnelSimpleIcon}
                            title={t("learning.noMatches.title")}
                            message={t("learning.noMatches.message")}
                        />
                    }
                />
            )}
        </QueryView>
    );
}
