import { defineMessages } from "./defineMessages";

export const microBreak = defineMessages({
    en: {
        title: "Micro break",
        errors: { noWeekday: "Choose at least one day", emptyWindow: "The end must differ from the start" },
    },
    zh: {
        title: "微休息",
        errors: { noWeekday: "请至少选择一天", emptyWindow: "结束时间不能与开始时间相同" },
    },
});
