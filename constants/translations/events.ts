import { defineMessages } from "./defineMessages";

export const events = defineMessages({
    en: {
        title: "Events",
        categories: {
            meeting: "Meeting",
            project: "Project",
            personal: "Personal",
            learning: "Learning",
            break: "Break",
        },
        priorities: { veryLow: "Very low", low: "Low", medium: "Medium", high: "High", veryHigh: "Very high" },
        deleted: "Event deleted",
        reminder: { allDay: "All day" },
        errors: {
            endBeforeStart: "The end can’t be before the start",
            yearOutOfRange: "Choose a year from 1600 to 2199",
            unsupportedRule: "This repeat pattern isn’t supported. Choose another.",
        },
    },
    zh: {
        title: "日程",
        categories: { meeting: "会议", project: "项目", personal: "个人", learning: "学习", break: "休息" },
        priorities: { veryLow: "很低", low: "低", medium: "中", high: "高", veryHigh: "很高" },
        deleted: "日程已删除",
        reminder: { allDay: "全天" },
        errors: {
            endBeforeStart: "结束时间不能早于开始时间",
            yearOutOfRange: "请选择 1600 至 2199 年之间的日期",
            unsupportedRule: "不支持这种重复方式，请另选一种。",
        },
    },
});
