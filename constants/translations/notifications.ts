import { defineMessages } from "./defineMessages";

export const notifications = defineMessages({
    en: {
        actions: { snooze: "Snooze", done: "Done" },
        overflow: { title: "Keep your reminders coming", body: "Open Worthwhile to schedule the next ones." },
        channels: {
            soundAndVibration: "Reminders with sound and vibration",
            sound: "Reminders with sound",
            vibration: "Reminders with vibration",
            silent: "Silent reminders",
            countdown: "Focus countdown",
        },
        banner: {
            denied: { message: "Notifications are off, so reminders won’t arrive.", action: "Open settings" },
            inexact: { message: "Reminders may arrive late until you allow alarms.", action: "Allow alarms" },
            failed: { message: "Some reminders couldn’t be scheduled.", action: "Retry" },
        },
        status: {
            granted: "On",
            undetermined: "Not set up",
            denied: "Off",
            inexact: "May be late",
            failed: "Not scheduled",
        },
    },
    zh: {
        actions: { snooze: "稍后提醒", done: "完成" },
        overflow: { title: "让提醒继续送达", body: "打开 Worthwhile，以安排后续的提醒。" },
        channels: {
            soundAndVibration: "响铃并振动的提醒",
            sound: "响铃提醒",
            vibration: "振动提醒",
            silent: "静音提醒",
            countdown: "专注倒计时",
        },
        banner: {
            denied: { message: "通知已关闭，你将收不到提醒。", action: "打开设置" },
            inexact: { message: "未允许闹钟权限，提醒可能会延迟。", action: "去允许" },
            failed: { message: "部分提醒未能安排。", action: "重试" },
        },
        status: {
            granted: "已开启",
            undetermined: "尚未设置",
            denied: "已关闭",
            inexact: "可能延迟",
            failed: "未能安排",
        },
    },
});
