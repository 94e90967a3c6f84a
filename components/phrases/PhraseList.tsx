import { MagnifyingGlassIcon } from "phosphor-react-native/src/icons/MagnifyingGlass";
import { PlusIcon } from "phosphor-react-native/src/icons/Plus";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { AppText } from "@/components/ui/AppText";
import { Button } from "@/components/ui/Button";
import { EmptyState } from "@/components/ui/EmptyState";
import { CardGap, List } from "@/components/ui/List";
import { ListSection } from "@/components/ui/ListSection";
import { usePreferences } from "@/contexts/preferences";
import {
    filterPhrases,
    listBuiltInPhrases,
    type Phrase,
    PHRASE_CATEGORIES,
    type PhraseCategory,
    type PhraseFilter,
} from "@/utils/phrases";

import { PhraseCard } from "./PhraseCard";

/** A phrase, or the name of the section that starts at this row. */
type PhraseRow = Phrase | PhraseCategory | "own";

function buildRows(ownPhrases: Phrase[], builtInPhrases: Phrase[], filter: PhraseFilter): PhraseRow[] {
    const builtInMatches = filterPhrases(builtInPhrases, filter);
    const categoryRows = PHRASE_CATEGORIES.flatMap((category) => {
        const phrases = builtInMatches.filter((phrase) => phrase.category === category);
        return phrases.length > 0 ? [category, ...phrases] : [];
    });
    const isFiltered = filter.category !== null || filter.searchText !== "";
    return isFiltered && ownPhrases.length === 0 ? categoryRows : ["own", ...ownPhrases, ...categoryRows];
}

interface PhraseListProps {
    ownPhrases: Phrase[];
    filter: PhraseFilter;
    onOpen: (phrase: Phrase) => void;
    onAdd: () => void;
    /** Set while `ownPhrases` has more pages. The built-in phrases follow the last one. */
    onEndReached?: () => void;
}

export function PhraseList({ ownPhrases, filter, onOpen, onAdd, onEndReached }: PhraseListProps): ReactElement {
    const { t } = useTranslation();
    const { language } = usePreferences();

    function renderRow(row: PhraseRow, index: number): ReactElement {
        if (typeof row === "object") return <PhraseCard phrase={row} onOpen={onOpen} />;
        if (row !== "own") return <ListSection isFirst={index === 0} title={t(`phrases.categories.${row}`)} />;
        return (
            <ListSection isFirst title={t("phrases.own.title")}>
                {ownPhrases.length === 0 && (
                    <>
                        <AppText variant="caption">{t("phrases.own.empty")}</AppText>
                        <Button variant="secondary" icon={PlusIcon} label={t("phrases.add")} onPress={onAdd} />
                    </>
                )}
            </ListSection>
        );
    }

    return (
        <List
            // A new list starts at the top, wherever the previous results were scrolled to.
            key={`${filter.category}/${filter.searchText === ""}`}
            data={buildRows(ownPhrases, onEndReached ? [] : listBuiltInPhrases(language), filter)}
            onEndReached={onEndReached}
            keyExtractor={(row) => (typeof row === "object" ? row.id : row)}
            getItemType={(row) => typeof row}
            renderItem={({ item, index }) => renderRow(item, index)}
            ItemSeparatorComponent={CardGap}
            ListEmptyComponent={
                <EmptyState
                    icon={MagnifyingGlassIcon}
                    title={t("phrases.noMatches.title")}
                    message={t("phrases.noMatches.message")}>
                    <Button icon={PlusIcon} label={t("phrases.add")} onPress={onAdd} />
                </EmptyState>
            }
        />
    );
}
