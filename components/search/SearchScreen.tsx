import { MagnifyingGlassIcon } from "phosphor-react-native/src/icons/MagnifyingGlass";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";

import { SearchField } from "@/components/inputs/SearchField";
import { ChipFilter } from "@/components/ui/ChipFilter";
import { Divider } from "@/components/ui/Divider";
import { EmptyState } from "@/components/ui/EmptyState";
import { Column } from "@/components/ui/Flex";
import { List } from "@/components/ui/List";
import { QueryView } from "@/components/ui/QueryView";
import { Screen } from "@/components/ui/Screen";
import { MAX_TITLE_LENGTH } from "@/constants/limits";
import { useSearch } from "@/hooks/useSearch";
import { SEARCH_KINDS, type SearchKind } from "@/utils/search";

import { SearchResultRow } from "./SearchResultRow";

function SearchResults({ searchText }: { searchText: string }): ReactElement {
    const { t } = useTranslation();
    const [kind, setKind] = useState<SearchKind | null>(null);
    const searchQuery = useSearch({ searchText, kind });
    return (
        <>
            <ChipFilter
                values={SEARCH_KINDS}
                selectedValue={kind}
                getLabel={(value) => t(`search.kinds.${value}`)}
                onChange={setKind}
            />
            <QueryView query={searchQuery}>
                {(results) => (
                    <List
                        data={results}
                        keyExtractor={(result) => `${result.kind}/${result.id}`}
                        renderItem={({ item }) => <SearchResultRow result={item} />}
                        ItemSeparatorComponent={Divider}
                        ListEmptyComponent={
                            <EmptyState
                                icon={MagnifyingGlassIcon}
                                title={t("search.noResults.title")}
                                message={t("search.noResults.message")}
                            />
                        }
                        onEndReached={searchQuery.loadNextPage}
                    />
                )}
            </QueryView>
        </>
    );
}

export function SearchScreen(): ReactElement {
    const { t } = useTranslation();
    const [searchText, setSearchText] = useState("");
    const isTooLong = searchText.length > MAX_TITLE_LENGTH;
    return (
        <Screen title={t("search.title")} scrolls={false}>
            <SearchField
                autoFocus
                value={searchText}
                onChangeText={setSearchText}
                placeholder={t("search.placeholder")}
                error={isTooLong ? t("errors.tooLong", { limit: MAX_TITLE_LENGTH }) : undefined}
            />
            {isTooLong || searchText.trim() === "" ? (
                <Column>
                    <EmptyState
                        icon={MagnifyingGlassIcon}
                        title={t("search.prompt.title")}
                        message={t("search.prompt.message")}
                    />
                </Column>
            ) : (
                <SearchResults searchText={searchText} />
            )}
        </Screen>
    );
}
