import { PlusIcon } from "phosphor-react-native/src/icons/Plus";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { Keyboard, StyleSheet, View } from "react-native";

import { BareInput } from "@/components/inputs/TextBox";
import { Row } from "@/components/ui/Flex";
import { IconButton } from "@/components/ui/IconButton";
import { applyOpacity } from "@/constants/colors";
import { CONTROL_HEIGHT, GUTTER, SPACING } from "@/constants/layout";
import { usePreferences } from "@/contexts/preferences";
import { showToast } from "@/hooks/toasts";
import { useCurrentMinute } from "@/hooks/useClock";
import { useColors } from "@/hooks/useColors";
import { useSaveEvent } from "@/hooks/useEvents";
import { describeTimes } from "@/utils/eventDescriptions";
import { type CalendarEvent, type EventCategory, eventSchema } from "@/utils/events";
import { parseQuickAdd } from "@/utils/quickAdd";

import { QuickAddPreview } from "./QuickAddPreview";
import type { CalendarViewProps } from "./viewProps";

/** The placeholder is the only explanation of the input, so it must fit. */
const MAX_FONT_SCALE = 1.4;

interface QuickAddDockProps extends Pick<CalendarViewProps, "selectedDay" | "onCreate"> {
    /** The id of the typed event, which makes a repeated submission an update. */
    draftId: string;
    /** Opens the Event Editor on the typed event. */
    onEdit: (draft: CalendarEvent) => void;
    onSaved: (event: CalendarEvent) => void;
}

export function QuickAddDock({ draftId, selectedDay, onCreate, onEdit, onSaved }: QuickAddDockProps): ReactElement {
    const { t } = useTranslation();
    const colors = useColors();
    const { colorScheme, formatter, locale, timeZone } = usePreferences();
    const now = useCurrentMinute();
    const saveEvent = useSaveEvent();
    const [text, setText] = useState("");
    const [chosenCategory, setChosenCategory] = useState<EventCategory>();
    const context = { now, defaultDay: selectedDay, regionCode: locale.regionCode, timeZone };
    const parsed = text.trim() === "" ? null : parseQuickAdd(text, context);
    const draft = parsed && { ...parsed, id: draftId, category: chosenCategory ?? parsed.category };

    function handleSaved(event: CalendarEvent): void {
        Keyboard.dismiss();
        showToast(t("quickAdd.added", { times: describeTimes(event, now, t, formatter) }));
        onSaved(event);
    }

    function saveDraft(): void {
        if (draft && eventSchema.safeParse(draft).success) saveEvent.mutate(draft, { onSuccess: handleSaved });
    }

    const surfaceStyle = {
        backgroundColor: colorScheme === "dark" ? colors.surface : colors.page,
        boxShadow: `0 4px 18px ${applyOpacity(colors.shadow, 0.13)}`,
    };
    return (
        <View style={[styles.dock, surfaceStyle]}>
            {draft && <QuickAddPreview draft={draft} onChangeCategory={setChosenCategory} onSave={saveDraft} />}
            <Row style={styles.inputRow}>
                <BareInput
                    aria-label={t("quickAdd.title")}
                    placeholder={t("quickAdd.placeholder")}
                    returnKeyType="done"
                    maxFontSizeMultiplier={MAX_FONT_SCALE}
                    value={text}
                    onChangeText={setText}
                    onSubmitEditing={saveDraft}
                    style={styles.input}
                />
                <IconButton
                    variant="accent"
                    icon={PlusIcon}
                    label={t("eventEditor.createTitle")}
                    onPress={() => (draft ? onEdit(draft) : onCreate(selectedDay))}
                />
            </Row>
        </View>
    );
}

const styles = StyleSheet.create({
    dock: { borderRadius: CONTROL_HEIGHT / 2 },
    inputRow: { minHeight: CONTROL_HEIGHT, paddingRight: SPACING.xs },
    input: { paddingLeft: GUTTER },
});
