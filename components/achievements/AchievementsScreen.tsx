import { ExportIcon } from "phosphor-react-native/src/icons/Export";
import { PlusIcon } from "phosphor-react-native/src/icons/Plus";
import { TrophyIcon } from "phosphor-react-native/src/icons/Trophy";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";

import { getAchievement } from "@/api/achievements";
import { Button } from "@/components/ui/Button";
import { EmptyState } from "@/components/ui/EmptyState";
import { IconButton } from "@/components/ui/IconButton";
import { QueryView } from "@/components/ui/QueryView";
import { Screen } from "@/components/ui/Screen";
import { useAchievementCount } from "@/hooks/useAchievements";
import { useToday } from "@/hooks/useClock";
import { useLinkedRecord } from "@/hooks/useLinkedRecord";
import type { Achievement, AchievementTag } from "@/utils/achievements";
import { createId } from "@/utils/ids";
import { getDayKey } from "@/utils/periods";

import { AchievementSheet } from "./AchievementSheet";
import { AchievementTimeline } from "./AchievementTimeline";
import { ReviewSheet } from "./ReviewSheet";

export function AchievementsScreen(): ReactElement {
    const { t } = useTranslation();
    const today = useToday();
    const countQuery = useAchievementCount();
    const [tag, setTag] = useState<AchievementTag | null>(null);
    const [editedAchievement, setEditedAchievement] = useState<Achievement>();
    const [isReviewOpen, setIsReviewOpen] = useState(false);
    useLinkedRecord("achievementId", getAchievement, setEditedAchievement);

    function createAchievement(): void {
        setEditedAchievement({ id: createId(), title: "", date: getDayKey(today), tags: tag ? [tag] : [], detail: "" });
    }

    /** Clears the filter if it would hide the achievement that was just saved. */
    function revealAchievement({ tags }: Achievement): void {
        if (tag && !tags.includes(tag)) setTag(null);
    }

    const hasAchievements = Boolean(countQuery.data);
    const addButton = <Button icon={PlusIcon} label={t("achievements.add")} onPress={createAchievement} />;
    return (
        <>
            <Screen
                title={t("achievements.title")}
                hasGlow={hasAchievements}
                scrolls={!hasAchievements}
                actions={
                    <IconButton
                        icon={ExportIcon}
                        label={t("achievements.review.title")}
                        onPress={() => setIsReviewOpen(true)}
                    />
                }
                footer={hasAchievements && addButton}>
                <QueryView query={countQuery}>
                    {(achievementCount) =>
                        hasAchievements ? (
                            <AchievementTimeline
                                achievementCount={achievementCount}
                                tag={tag}
                                onTagChange={setTag}
                                onEdit={setEditedAchievement}
                            />
                        ) : (
                            <EmptyState
                                icon={TrophyIcon}
                                title={t("achievements.empty.title")}
                                message={t("achievements.empty.message")}>
                                {addButton}
                            </EmptyState>
                        )
                    }
                </QueryView>
            </Screen>
            {editedAchievement && (
                <AchievementSheet
                    key={editedAchievement.id}
                    achievement={editedAchievement}
                    onSaved={revealAchievement}
                    onClose={() => setEditedAchievement(undefined)}
                />
            )}
            {isReviewOpen && <ReviewSheet onClose={() => setIsReviewOpen(false)} />}
        </>
    );
}
