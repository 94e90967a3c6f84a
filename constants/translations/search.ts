import { defineMessages } from "./defineMessages";

export const search = defineMessages({
    en: {
        title: "Search",
        placeholder: "A word from a title or note",
        prompt: {
            title: "Find anything you saved",
            message: "Events, jobs, achievements, bookmarks, phrases and checklists.",
        },
        noResults: { title: "No results", message: "Check the spelling, or try fewer words." },
        kinds: {
            job: "Jobs",
            achievement: "Achievements",
            bookmark: "Bookmarks",
            checklist: "Checklists",
            event: "Events",
            phrase: "Phrases",
        },
    },
    zh: {
        title: "搜索",
        placeholder: "输入标题或备注中的词",
        prompt: { title: "查找你保存过的内容", message: "日程、工作、成就、书签、话术和交接清单。" },
        noResults: { title: "没有结果", message: "请检查输入，或减少关键词。" },
        kinds: { job: "工作", achievement: "成就", bookmark: "书签", checklist: "清单", event: "日程", phrase: "话术" },
    },
});
