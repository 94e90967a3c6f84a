import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { CategoryRow } from "@/components/eventEditor/CategoryRow";
import { FieldError } from "@/components/inputs/Field";
import { AppText } from "@/components/ui/AppText";
import { Button } from "@/components/ui/Button";
import { Divider } from "@/components/ui/Divider";
import { Column, Row } from "@/components/ui/Flex";
import { GUTTER, SPACING } from "@/constants/layout";
import { usePreferences } from "@/contexts/preferences";
import { useToday } from "@/hooks/useClock";
import { describeTimes } from "@/utils/eventDescriptions";
import { type CalendarEvent, type EventCategory, eventSchema } from "@/utils/events";
import { describeRepeat } from "@/utils/repeatDescriptions";
import { describeIssue } from "@/utils/validationMessages";

interface QuickAddPreviewProps {
    draft: CalendarEvent;
    onChangeCategory: (category: EventCategory) => void;
    onSave: () => void;
}

/** Shows the event that quick add read from the typed text. */
export function QuickAddPreview({ draft, onChangeCategory, onSave }: QuickAddPreviewProps): ReactElement {
    const { t } = useTranslation();
    const { formatter, locale } = usePreferences();
    const today = useToday();
    const { error } = eventSchema.safeParse(draft, { error: (issue) => describeIssue(issue, t, locale) });
    const hasTitle = draft.title !== "";
    return (
        <Column style={styles.preview}>
            <Row gap="md">
                <Column grows accessible>
                    <AppText variant="title" color={hasTitle ? "text" : "secondaryText"} numberOfLines={2}>
                        {hasTitle ? draft.title : t("quickAdd.missingTitle")}
                    </AppText>
                    <AppText variant="label" color="accentText">
                        {describeTimes(draft, today, t, formatter)}
                    </AppText>
                    {draft.recurrenceRule !== null && (
                        <AppText variant="caption">{describeRepeat(draft, t, formatter)}</AppText>
                    )}
                    {hasTitle && <FieldError message={error?.issues[0]?.message} />}
                </Column>
                <Button label={t("common.add")} disabled={error !== undefined} onPress={onSave} />
            </Row>
            <CategoryRow category={draft.category} onChange={onChangeCategory} />
            <Divider />
        </Column>
    );
}

const styles = StyleSheet.create({
    preview: { paddingHorizontal: GUTTER, paddingTop: SPACING.lg },
});
