import { BookmarkSimpleIcon } from "phosphor-react-native/src/icons/BookmarkSimple";
import { ChartDonutIcon } from "phosphor-react-native/src/icons/ChartDonut";
import { PlusIcon } from "phosphor-react-native/src/icons/Plus";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";

import { getBookmark } from "@/api/bookmarks";
import { Button } from "@/components/ui/Button";
import { EmptyState } from "@/components/ui/EmptyState";
import { QueryView } from "@/components/ui/QueryView";
import { Screen } from "@/components/ui/Screen";
import { SegmentedControl } from "@/components/ui/SegmentedControl";
import { useServices } from "@/contexts/services";
import { useLearningProgress } from "@/hooks/useBookmarks";
import { useLinkedRecord } from "@/hooks/useLinkedRecord";
import {
    type Bookmark,
    BOOKMARK_CATEGORIES,
    type BookmarkFilter,
    type LearningProgress,
    widenFilter,
} from "@/utils/bookmarks";
import { createId } from "@/utils/ids";

import { BookmarkList } from "./BookmarkList";
import { BookmarkSheet } from "./BookmarkSheet";
import { LearningStats } from "./LearningStats";

const TABS = ["bookmarks", "stats"] as const;
const EMPTY_STATE_ICONS = { bookmarks: BookmarkSimpleIcon, stats: ChartDonutIcon };

export function LearningScreen(): ReactElement {
    const { t } = useTranslation();
    const { clock } = useServices();
    const progressQuery = useLearningProgress();
    const [tab, setTab] = useState<(typeof TABS)[number]>("bookmarks");
    const [filter, setFilter] = useState<BookmarkFilter>({ category: null, status: null });
    const [editedBookmark, setEditedBookmark] = useState<Bookmark>();
    useLinkedRecord("bookmarkId", getBookmark, setEditedBookmark);

    function createBookmark(): void {
        setEditedBookmark({
            id: createId(),
            title: "",
            url: null,
            category: filter.category ?? BOOKMARK_CATEGORIES[0],
            notes: "",
            done: false,
            doneAt: null,
            createdAt: clock.getCurrentTime().toISOString(),
        });
    }

    const hasBookmarks = Boolean(progressQuery.data?.totalCount);
    const showsList = hasBookmarks && tab === "bookmarks";
    const addButton = <Button icon={PlusIcon} label={t("learning.add")} onPress={createBookmark} />;

    function renderTab(progress: LearningProgress): ReactElement {
        if (!hasBookmarks) {
            return (
                <EmptyState
                    icon={EMPTY_STATE_ICONS[tab]}
                    title={t(`learning.empty.${tab}.title`)}
                    message={t(`learning.empty.${tab}.message`)}>
                    {addButton}
                </EmptyState>
            );
        }
        if (tab === "stats") return <LearningStats overallProgress={progress} />;
        return <BookmarkList filter={filter} onFilterChange={setFilter} onEdit={setEditedBookmark} />;
    }

    return (
        <>
            <Screen title={t("learning.title")} scrolls={!showsList} footer={showsList && addButton}>
                <SegmentedControl
                    values={TABS}
                    selectedValue={tab}
                    getLabel={(value) => t(`learning.tabs.${value}`)}
                    onChange={setTab}
                />
                <QueryView query={progressQuery}>{renderTab}</QueryView>
            </Screen>
            {editedBookmark && (
                <BookmarkSheet
                    key={editedBookmark.id}
                    bookmark={editedBookmark}
                    onSaved={(bookmark) => setFilter(widenFilter(filter, bookmark))}
                    onClose={() => setEditedBookmark(undefined)}
                />
            )}
        </>
    );
}
