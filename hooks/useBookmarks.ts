import type { UseQueryResult } from "@tanstack/react-query";

import {
    deleteBookmark,
    getLearningProgress,
    listBookmarks,
    listCategoryProgress,
    saveBookmark,
    setBookmarkDone,
} from "@/api/bookmarks";
import type { Bookmark, BookmarkFilter, CategoryProgress, LearningProgress } from "@/utils/bookmarks";

import { createQueryKey } from "./queryKeys";
import { type PagedQuery, usePagedRead, useRead } from "./useRead";
import { type Toggle, useToggle } from "./useToggle";
import { useUndoableDelete, useWrite, type Write } from "./useWrite";

export function useBookmarks(filter: BookmarkFilter): PagedQuery<Bookmark> {
    return usePagedRead(createQueryKey(["bookmarks"], "list", filter), (services, page) =>
        listBookmarks(services, filter, page),
    );
}

export function useLearningProgress(): UseQueryResult<LearningProgress> {
    return useRead(createQueryKey(["bookmarks"], "progress"), getLearningProgress);
}

export function useCategoryProgress(): UseQueryResult<CategoryProgress[]> {
    return useRead(createQueryKey(["bookmarks"], "categoryProgress"), listCategoryProgress);
}

export function useSaveBookmark(onSuccess: (bookmark: Bookmark) => void): Write<Bookmark, Bookmark> {
    return useWrite(saveBookmark, ["bookmarks"], onSuccess);
}

export function useBookmarkToggle({ id, done: isChecked }: Bookmark): Toggle {
    return useToggle(
        { recordId: id, isChecked, saveState: (services, done) => setBookmarkDone(services, { id, done }) },
        ["bookmarks"],
    );
}

export function useDeleteBookmark(): Write<string, Bookmark | undefined> {
    return useUndoableDelete({
        deleteRecord: deleteBookmark,
        restoreRecord: saveBookmark,
        changedResources: ["bookmarks"],
        messageKey: "learning.deleted",
    });
}
