import { type ReactElement, type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";

import { AppText } from "@/components/ui/AppText";
import { Sheet } from "@/components/ui/Sheet";

import { SearchField } from "./SearchField";

interface SearchContentProps<Item> {
    findMatches: (searchText: string) => Item[];
    children: (matches: Item[]) => ReactNode;
}

function SearchContent<Item>({ findMatches, children }: SearchContentProps<Item>): ReactElement {
    const { t } = useTranslation();
    const [searchText, setSearchText] = useState("");
    const matches = findMatches(searchText);
    return (
        <>
            <SearchField value={searchText} onChangeText={setSearchText} />
            {matches.length > 0 ? children(matches) : <AppText variant="caption">{t("common.noMatches")}</AppText>}
        </>
    );
}

interface SearchSheetProps<Item> extends SearchContentProps<Item> {
    title: string;
    onClose: () => void;
}

/** A full-height sheet with a search field above the list that `children` renders. */
export function SearchSheet<Item>({ title, onClose, ...contentProps }: SearchSheetProps<Item>): ReactElement {
    return (
        <Sheet title={title} onClose={onClose} scrolls={false}>
            <SearchContent {...contentProps} />
        </Sheet>
    );
}
