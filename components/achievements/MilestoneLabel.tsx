import { TrophyIcon } from "phosphor-react-native/src/icons/Trophy";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { AppText } from "@/components/ui/AppText";
import { Column, Row } from "@/components/ui/Flex";
import { ICON_SIZE } from "@/constants/layout";
import { useColors } from "@/hooks/useColors";
import type { Milestone } from "@/utils/achievements";

interface MilestoneLabelProps {
    milestone: Milestone;
    achievementTitle?: string;
}

export function MilestoneLabel({ milestone, achievementTitle }: MilestoneLabelProps): ReactElement {
    const { t } = useTranslation();
    const colors = useColors();
    return (
        <Row gap="xs">
            <TrophyIcon size={ICON_SIZE.sm} weight="fill" color={colors.accentText} />
            <Column grows>
                <AppText variant="label" color="accentText" numberOfLines={1}>
                    {t(`achievements.milestones.ordinal${milestone}`)}
                    {achievementTitle && <AppText variant="caption">{` · ${achievementTitle}`}</AppText>}
                </AppText>
            </Column>
        </Row>
    );
}
