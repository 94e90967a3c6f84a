import { ArrowsClockwiseIcon } from "phosphor-react-native/src/icons/ArrowsClockwise";
import { CalendarPlusIcon } from "phosphor-react-native/src/icons/CalendarPlus";
import { CalendarXIcon } from "phosphor-react-native/src/icons/CalendarX";
import { RepeatIcon } from "phosphor-react-native/src/icons/Repeat";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import type { CalendarPreview } from "@/api/calendarFile";
import { CategoryRow } from "@/components/eventEditor/CategoryRow";
import { DividedGroup } from "@/components/ui/Divider";
import { EmptyState } from "@/components/ui/EmptyState";
import { Column } from "@/components/ui/Flex";
import { HeroFigure } from "@/components/ui/HeroFigure";
import { ListRow } from "@/components/ui/ListRow";
import { Section } from "@/components/ui/Section";
import { useAnnouncement } from "@/hooks/useAnnouncement";
import { useFormatter } from "@/hooks/useFormatter";
import type { EventCategory } from "@/utils/events";

export interface PreviewSummaryProps {
    preview: CalendarPreview;
    category: EventCategory;
    onCategoryChange: (category: EventCategory) => void;
}

export function PreviewSummary({ preview, category, onCategoryChange }: PreviewSummaryProps): ReactElement {
    const { t } = useTranslation();
    const { formatNumber } = useFormatter();
    const { fileName, events, eventCount, seriesCount, storedCount, skipped } = preview;
    const caption = t("calendarFile.preview.caption", { count: eventCount, fileName });
    const needsCategory = storedCount < eventCount && events.some(({ hasCategory }) => !hasCategory);
    useAnnouncement(`${formatNumber(eventCount)} ${caption}`);

    return (
        <Column gap="xl" style={{ flexGrow: 1 }}>
            {eventCount > 0 && <HeroFigure value={formatNumber(eventCount)} caption={caption} />}
            {eventCount === 0 ? (
                <EmptyState
                    icon={CalendarXIcon}
                    title={t("calendarFile.preview.empty")}
                    message={t("calendarFile.preview.emptyHint", { fileName })}
                />
            ) : (
                <DividedGroup>
                    <ListRow
                        icon={CalendarPlusIcon}
                        label={t("calendarFile.preview.new")}
                        value={formatNumber(eventCount - storedCount)}
                    />
                    {storedCount > 0 && (
                        <ListRow
                            icon={ArrowsClockwiseIcon}
                            label={t("calendarFile.preview.existing")}
                            caption={t("calendarFile.preview.existingCaption")}
                            value={formatNumber(storedCount)}
                        />
                    )}
                    {seriesCount > 0 && (
                        <ListRow
                            icon={RepeatIcon}
                            label={t("calendarFile.preview.series")}
                            value={formatNumber(seriesCount)}
                        />
                    )}
                    {needsCategory && <CategoryRow category={category} onChange={onCategoryChange} />}
                </DividedGroup>
            )}
            {skipped.length > 0 && (
                <Section title={t("calendarFile.skipped.title")} caption={formatNumber(skipped.length)} />
            )}
        </Column>
    );
}
