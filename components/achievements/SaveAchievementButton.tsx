import { router } from "expo-router";
import { TrophyIcon } from "phosphor-react-native/src/icons/Trophy";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import type { CompletedFrog } from "@/api/achievements";
import { IconButton } from "@/components/ui/IconButton";
import { showToast } from "@/hooks/toasts";
import { useAchievement, useSaveFrogAchievement } from "@/hooks/useAchievements";

/** Saves a completed frog as an achievement. Once it is saved, the button is filled and opens that achievement. */
export function SaveAchievementButton({ frogId, title, date }: CompletedFrog): ReactElement {
    const { t } = useTranslation();
    const { data: achievement } = useAchievement(frogId);
    const saveFrogAchievement = useSaveFrogAchievement(() => showToast(t("achievements.frog.saved")));

    if (achievement) {
        return (
            <IconButton
                icon={TrophyIcon}
                variant="accent"
                label={t("achievements.frog.open", { title })}
                onPress={() =>
                    router.navigate({ pathname: "/achievements", params: { achievementId: achievement.id } })
                }
            />
        );
    }
    return (
        <IconButton
            icon={TrophyIcon}
            variant="plain"
            label={t("achievements.frog.save", { title })}
            onPress={() => saveFrogAchievement.mutate({ frogId, title, date })}
        />
    );
}
