import { CheckCircleIcon } from "phosphor-react-native/src/icons/CheckCircle";
import { TagIcon } from "phosphor-react-native/src/icons/Tag";
import type { ReactElement } from "react";
import { useController } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { FormSheet } from "@/components/inputs/FormSheet";
import { PickerRow } from "@/components/inputs/PickerRow";
import { SwitchRow } from "@/components/inputs/SwitchRow";
import { TextField } from "@/components/inputs/TextField";
import { DeleteButton } from "@/components/ui/DeleteButton";
import { DividedGroup } from "@/components/ui/Divider";
import { useServices } from "@/contexts/services";
import { useDeleteBookmark, useSaveBookmark } from "@/hooks/useBookmarks";
import { useSchemaForm } from "@/hooks/useSchemaForm";
import { type Bookmark, BOOKMARK_CATEGORIES, bookmarkSchema } from "@/utils/bookmarks";

import { OpenLinkButton } from "./OpenLinkButton";

interface BookmarkSheetProps {
    /** A stored bookmark, or a new one whose title is still empty. */
    bookmark: Bookmark;
    onSaved: (bookmark: Bookmark) => void;
    onClose: () => void;
}

export function BookmarkSheet({ bookmark, onSaved, onClose }: BookmarkSheetProps): ReactElement {
    const { t } = useTranslation();
    const { clock } = useServices();
    const form = useSchemaForm(bookmarkSchema, bookmark);
    const { control } = form;
    const category = useController({ control, name: "category" });
    const done = useController({ control, name: "done" });
    const saveBookmark = useSaveBookmark(onSaved);
    const deleteBookmark = useDeleteBookmark();
    const isStored = bookmark.title !== "";

    function setDone(isDone: boolean): void {
        form.setValue("doneAt", isDone ? (bookmark.doneAt ?? clock.getCurrentTime().toISOString()) : null);
        done.field.onChange(isDone);
    }

    const actions = (
        <>
            <OpenLinkButton bookmark={bookmark} />
            <DeleteButton onPress={() => deleteBookmark.mutate(bookmark.id, { onSuccess: onClose })} />
        </>
    );

    return (
        <FormSheet
            title={t(isStored ? "learning.editTitle" : "learning.createTitle")}
            actions={isStored && actions}
            form={form}
            onSubmit={saveBookmark.mutateAsync}
            onClose={onClose}>
            <TextField control={control} name="title" label={t("learning.fields.title")} />
            <TextField
                control={control}
                name="url"
                label={t("learning.fields.url")}
                inputMode="url"
                autoCapitalize="none"
                autoCorrect={false}
            />
            <DividedGroup>
                <PickerRow
                    icon={TagIcon}
                    label={t("learning.fields.category")}
                    values={BOOKMARK_CATEGORIES}
                    selectedValue={category.field.value}
                    getLabel={(value) => t(`learning.categories.${value}`)}
                    onChange={category.field.onChange}
                />
                <SwitchRow
                    icon={CheckCircleIcon}
                    label={t("learning.fields.done")}
                    isOn={done.field.value}
                    onChange={setDone}
                />
            </DividedGroup>
            <TextField multiline control={control} name="notes" label={t("learning.fields.notes")} />
        </FormSheet>
    );
}
