import { TagIcon } from "phosphor-react-native/src/icons/Tag";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { ChipFilter } from "@/components/ui/ChipFilter";
import { EmptyState } from "@/components/ui/EmptyState";
import { Column } from "@/components/ui/Flex";
import { CardGap, List } from "@/components/ui/List";
import { ListSection } from "@/components/ui/ListSection";
import { QueryView } from "@/components/ui/QueryView";
import { useTimelineEntries } from "@/hooks/useAchievements";
import { useFormatter } from "@/hooks/useFormatter";
import { type Achievement, ACHIEVEMENT_TAGS, type AchievementTag, startsMonth } from "@/utils/achievements";
import { parseDayKey } from "@/utils/periods";

import { AchievementCard } from "./AchievementCard";
import { MilestoneProgress } from "./MilestoneProgress";

interface AchievementTimelineProps {
    achievementCount: number;
    tag: AchievementTag | null;
    onTagChange: (tag: AchievementTag | null) => void;
    onEdit: (achievement: Achievement) => void;
}

export function AchievementTimeline({
    achievementCount,
    tag,
    onTagChange,
    onEdit,
}: AchievementTimelineProps): ReactElement {
    const { t } = useTranslation();
    const { formatDate } = useFormatter();
    const entriesQuery = useTimelineEntries(tag);

    const header = (
        <Column gap="lg">
            <MilestoneProgress achievementCount={achievementCount} />
            <ChipFilter
                values={ACHIEVEMENT_TAGS}
                selectedValue={tag}
                allLabel={t("achievements.allTags")}
                getLabel={(value) => t(`achievements.tags.${value}`)}
                onChange={onTagChange}
            />
        </Column>
    );
    const emptyState = (
        <EmptyState
            icon={TagIcon}
            title={t("achievements.noMatches.title")}
            message={t("achievements.noMatches.message")}
        />
    );

    return (
        <QueryView query={entriesQuery}>
            {(entries) => (
                <List
                    data={entries}
                    keyExtractor={({ achievement }) => achievement.id}
                    onEndReached={entriesQuery.loadNextPage}
                    ListHeaderComponent={header}
                    ListEmptyComponent={emptyState}
                    ItemSeparatorComponent={CardGap}
                    renderItem={({ item, index }) => (
                        <Column gap="sm">
                            {startsMonth(item, entries[index - 1]) && (
                                <ListSection
                                    isFirst={false}
                                    title={formatDate(parseDayKey(item.achievement.date), "monthYear")}
                                />
                            )}
                            <AchievementCard {...item} onEdit={onEdit} />
                        </Column>
                    )}
                />
            )}
        </QueryView>
    );
}
