import {
    type AndroidChannel,
    AndroidImportance,
    type IOSNotificationCategory,
    type Notification,
} from "@notifee/react-native";
import type { TFunction } from "i18next";
import { Platform } from "react-native";
import escapeHtml from "validator/lib/escape";

import { PALETTES } from "@/constants/colors";
import { type CountdownNotification, NOTIFICATION_ACTION_IDS, type PlannedNotification } from "@/utils/notifications";

export const COUNTDOWN_ID = "countdown";

const ACTION_CATEGORY_ID = "reminder";
/** Android fixes a channel's sound and vibration when it is created, so each combination has its own. */
const REMINDER_CHANNELS = [
    { id: "soundAndVibration", sound: true, vibrate: true },
    { id: "sound", sound: true, vibrate: false },
    { id: "vibration", sound: false, vibrate: true },
    { id: "silent", sound: false, vibrate: false },
] as const;
const ANDROID_DEFAULTS = {
    // plugins/withNotificationIcon.js adds this drawable.
    smallIcon: "notification_icon",
    color: PALETTES.light.accent,
    pressAction: { id: "default" },
};

/** On Android, Notifee parses the title and body as HTML. */
function encodeText(text: string): string {
    return Platform.OS === "android" ? escapeHtml(text) : text;
}

export function createChannels(t: TFunction): AndroidChannel[] {
    const reminderChannels = REMINDER_CHANNELS.map(({ id, sound, vibrate }) => ({
        id,
        name: t(`notifications.channels.${id}`),
        importance: AndroidImportance.HIGH,
        vibration: vibrate,
        ...(sound && { sound: "default" }),
    }));
    const countdownChannel = {
        id: COUNTDOWN_ID,
        name: t("notifications.channels.countdown"),
        importance: AndroidImportance.LOW,
        vibration: false,
    };
    return [...reminderChannels, countdownChannel];
}

export function createCategories(t: TFunction): IOSNotificationCategory[] {
    return [
        {
            id: ACTION_CATEGORY_ID,
            actions: NOTIFICATION_ACTION_IDS.map((id) => ({ id, title: t(`notifications.actions.${id}`) })),
        },
    ];
}

export function createReminderPayload(notification: PlannedNotification, t: TFunction): Notification {
    const { sound, vibrate, hasActions } = notification;
    const channel = REMINDER_CHANNELS.find((candidate) => candidate.sound === sound && candidate.vibrate === vibrate);
    const actions = NOTIFICATION_ACTION_IDS.map((id) => ({
        title: t(`notifications.actions.${id}`),
        pressAction: { id },
    }));
    return {
        id: notification.id,
        title: encodeText(notification.title),
        body: encodeText(notification.body),
        data: { planned: JSON.stringify(notification) },
        android: { ...ANDROID_DEFAULTS, channelId: channel?.id, ...(hasActions && { actions }) },
        ios: { ...(sound && { sound: "default" }), ...(hasActions && { categoryId: ACTION_CATEGORY_ID }) },
    };
}

export function createCountdownPayload({ title, body, endsAt }: CountdownNotification, now: Date): Notification {
    const planned: Pick<PlannedNotification, "fireAt" | "target"> = { fireAt: endsAt, target: { kind: "pomodoro" } };
    return {
        id: COUNTDOWN_ID,
        title: encodeText(title),
        body: encodeText(body),
        data: { planned: JSON.stringify(planned) },
        android: {
            ...ANDROID_DEFAULTS,
            channelId: COUNTDOWN_ID,
            ongoing: true,
            autoCancel: false,
            showChronometer: true,
            chronometerDirection: "down",
            timestamp: Date.parse(endsAt),
            // The system removes it at the end even if the app's process is gone.
            timeoutAfter: Math.max(1, Date.parse(endsAt) - now.getTime()),
        },
    };
}

export function parsePayload(notification: Notification | undefined): PlannedNotification | undefined {
    const serialized = notification?.data?.planned;
    return typeof serialized === "string" ? JSON.parse(serialized) : undefined;
}
