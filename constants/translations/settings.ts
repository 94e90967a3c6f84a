import { defineMessages } from "./defineMessages";

export const settings = defineMessages({
    en: {
        title: "Settings",
        sections: { money: "Money", timers: "Timers", app: "App", data: "Your data" },
        currency: "Default currency",
        homeCountry: "Home country",
        homeCountryHint: "Work value scores show what a wage buys in this country.",
        language: "Language",
        languages: { system: "Same as phone", en: "English", zh: "简体中文" },
        theme: "Theme",
        themes: { system: "Same as phone", light: "Light", dark: "Dark" },
        notifications: "Notifications",
        minutes: "Minutes",
        durations: {
            focusMin: "Focus length",
            breakMin: "Short break",
            longBreakMin: "Long break",
            focusGoalMin: "Daily focus goal",
            defaultCoolMin: "Message cool-down",
        },
    },
    zh: {
        title: "设置",
        sections: { money: "货币与地区", timers: "计时", app: "应用", data: "你的数据" },
        currency: "默认货币",
        homeCountry: "常住国家或地区",
        homeCountryHint: "工作价值分按这里的物价来折算。",
        language: "语言",
        languages: { system: "跟随系统", en: "English", zh: "简体中文" },
        theme: "主题",
        themes: { system: "跟随系统", light: "浅色", dark: "深色" },
        notifications: "通知",
        minutes: "分钟数",
        durations: {
            focusMin: "专注时长",
            breakMin: "短休息",
            longBreakMin: "长休息",
            focusGoalMin: "每日专注目标",
            defaultCoolMin: "消息冷静期",
        },
    },
});
