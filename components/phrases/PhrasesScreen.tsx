import { PlusIcon } from "phosphor-react-native/src/icons/Plus";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";

import { getPhrase } from "@/api/phraseTemplates";
import { SearchField } from "@/components/inputs/SearchField";
import { ChipFilter } from "@/components/ui/ChipFilter";
import { IconButton } from "@/components/ui/IconButton";
import { QueryView } from "@/components/ui/QueryView";
import { Screen } from "@/components/ui/Screen";
import { useServices } from "@/contexts/services";
import { useLinkedRecord } from "@/hooks/useLinkedRecord";
import { useOwnPhrases } from "@/hooks/usePhraseTemplates";
import { createId } from "@/utils/ids";
import {
    filterPhrases,
    isOwnPhrase,
    type Phrase,
    PHRASE_CATEGORIES,
    type PhraseFilter,
    type PhraseTemplate,
} from "@/utils/phrases";

import { FillPhraseSheet } from "./FillPhraseSheet";
import { PhraseEditorSheet } from "./PhraseEditorSheet";
import { PhraseList } from "./PhraseList";

const EMPTY_FILTER: PhraseFilter = { category: null, searchText: "" };

export function PhrasesScreen(): ReactElement {
    const { t } = useTranslation();
    const { clock } = useServices();
    const [filter, setFilter] = useState(EMPTY_FILTER);
    const ownPhrasesQuery = useOwnPhrases(filter);
    const [openPhrase, setOpenPhrase] = useState<Phrase>();
    const [editor, setEditor] = useState<{ phrase: PhraseTemplate; isStored: boolean }>();
    useLinkedRecord("phraseId", getPhrase, setOpenPhrase);

    function createPhrase(content: Omit<Phrase, "id">): void {
        setEditor({
            phrase: { ...content, id: createId(), createdAt: clock.getCurrentTime().toISOString() },
            isStored: false,
        });
    }

    function addPhrase(): void {
        createPhrase({ category: filter.category ?? "request", title: "", text: "" });
    }

    function editPhrase(phrase: Phrase): void {
        setOpenPhrase(undefined);
        if (isOwnPhrase(phrase)) setEditor({ phrase, isStored: true });
        else createPhrase(phrase);
    }

    function revealPhrase(phrase: Phrase): void {
        if (filterPhrases([phrase], filter).length === 0) setFilter(EMPTY_FILTER);
    }

    return (
        <Screen
            title={t("phrases.title")}
            scrolls={false}
            actions={<IconButton icon={PlusIcon} label={t("phrases.editor.createTitle")} onPress={addPhrase} />}>
            <SearchField
                placeholder={t("phrases.search")}
                value={filter.searchText}
                onChangeText={(searchText) => setFilter({ category: null, searchText })}
            />
            <ChipFilter
                values={PHRASE_CATEGORIES}
                selectedValue={filter.category}
                getLabel={(category) => t(`phrases.categories.${category}`)}
                onChange={(category) => setFilter({ ...filter, category })}
            />
            <QueryView query={ownPhrasesQuery}>
                {(ownPhrases) => (
                    <PhraseList
                        ownPhrases={ownPhrases}
                        onEndReached={ownPhrasesQuery.hasNextPage ? ownPhrasesQuery.loadNextPage : undefined}
                        filter={filter}
                        onOpen={setOpenPhrase}
                        onAdd={addPhrase}
                    />
                )}
            </QueryView>
            {openPhrase && (
                <FillPhraseSheet
                    key={openPhrase.id}
                    phrase={openPhrase}
                    onEdit={() => editPhrase(openPhrase)}
                    onClose={() => setOpenPhrase(undefined)}
                />
            )}
            {editor && <PhraseEditorSheet {...editor} onSaved={revealPhrase} onClose={() => setEditor(undefined)} />}
        </Screen>
    );
}
