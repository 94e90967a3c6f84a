import { CopyIcon } from "phosphor-react-native/src/icons/Copy";
import { ExportIcon } from "phosphor-react-native/src/icons/Export";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";

import { AppText } from "@/components/ui/AppText";
import { Button } from "@/components/ui/Button";
import { Card } from "@/components/ui/Card";
import { Row } from "@/components/ui/Flex";
import { QueryView } from "@/components/ui/QueryView";
import { Section } from "@/components/ui/Section";
import { Sheet } from "@/components/ui/Sheet";
import { useReview } from "@/hooks/useAchievements";
import { useToday } from "@/hooks/useClock";
import { useFormatter } from "@/hooks/useFormatter";
import { useSharing } from "@/hooks/useSharing";
import { formatReview, getPresetDays, isReviewEmpty, type ReviewDays, type ReviewPreset } from "@/utils/review";

import { ReviewRangeFields } from "./ReviewRangeFields";

const PREVIEW_LINE_COUNT = 40;

export function ReviewSheet({ onClose }: { onClose: () => void }): ReactElement {
    const { t } = useTranslation();
    const formatter = useFormatter();
    const today = useToday();
    const { copyText, shareText } = useSharing();
    const [selection, setSelection] = useState<ReviewPreset | ReviewDays>("thisYear");
    const days = typeof selection === "string" ? getPresetDays(selection, today) : selection;
    const reviewQuery = useReview(days);
    const review = reviewQuery.data;
    const text = review && !isReviewEmpty(review) ? formatReview(review, t, formatter) : "";
    const isExportDisabled = text === "" || reviewQuery.isPlaceholderData;

    const footer = (
        <Row gap="sm" align="stretch">
            <Button
                grows
                variant="secondary"
                icon={CopyIcon}
                label={t("common.copy")}
                disabled={isExportDisabled}
                onPress={() => copyText(text)}
            />
            <Button
                grows
                icon={ExportIcon}
                label={t("common.share")}
                disabled={isExportDisabled}
                onPress={() => shareText(text)}
            />
        </Row>
    );

    return (
        <Sheet title={t("achievements.review.title")} footer={footer} onClose={onClose}>
            <ReviewRangeFields selection={selection} days={days} onChange={setSelection} />
            <Section title={t("achievements.review.preview")}>
                <QueryView query={reviewQuery}>
                    {() => (
                        <Card>
                            <AppText
                                variant="caption"
                                color={text ? "text" : "secondaryText"}
                                numberOfLines={PREVIEW_LINE_COUNT}>
                                {text || t("achievements.review.empty")}
                            </AppText>
                        </Card>
                    )}
                </QueryView>
            </Section>
        </Sheet>
    );
}
