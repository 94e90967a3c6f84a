import notifee, {
    AlarmType,
    AndroidNotificationSetting,
    AuthorizationStatus,
    TriggerType,
} from "@notifee/react-native";
import { File, Paths } from "expo-file-system";
import { Linking, Platform } from "react-native";

import type { Clock, Notifier, PermissionStatus } from "@/api/services";
import { SECOND_MS } from "@/constants/time";
import type { Language } from "@/constants/translations";
import { I18N_INSTANCES } from "@/utils/i18n";

import { type EventListener, listenToNotifee } from "./notifeeEvents";
import {
    COUNTDOWN_ID,
    createCategories,
    createChannels,
    createCountdownPayload,
    createReminderPayload,
    parsePayload,
} from "./notifeePayloads";

/**
 * Android reports "denied" before the first prompt too, so this file records that the prompt was shown. It is not in
 * the database, because a restored backup must not suppress the prompt on a new phone.
 */
function getPromptMarker(): File {
    return new File(Paths.document, "notification-prompt-shown");
}

async function getPermissionStatus(): Promise<PermissionStatus> {
    const { authorizationStatus } = await notifee.getNotificationSettings();
    if (authorizationStatus >= AuthorizationStatus.AUTHORIZED) return "granted";
    const wasPrompted =
        Platform.OS === "android" ? getPromptMarker().exists : authorizationStatus === AuthorizationStatus.DENIED;
    return wasPrompted ? "denied" : "undetermined";
}

async function requestPermission(): Promise<PermissionStatus> {
    await notifee.requestPermission();
    if (Platform.OS === "android") getPromptMarker().create({ overwrite: true });
    return getPermissionStatus();
}

async function canScheduleExactAlarms(): Promise<boolean> {
    if (Platform.OS !== "android") return true;
    return (await notifee.getNotificationSettings()).android.alarm !== AndroidNotificationSetting.DISABLED;
}

/** Call it once from the entry point: Notifee requires its background handler to be registered outside React. */
export function createNotifeeNotifier(clock: Clock, handleHeadlessEvent: EventListener): Notifier {
    let registeredLanguage: Language | undefined;
    let serializedCountdown: string | undefined;

    return {
        async setLanguage(language) {
            if (language === registeredLanguage) return;
            const { t } = I18N_INSTANCES[language];
            if (Platform.OS === "android") await notifee.createChannels(createChannels(t));
            else await notifee.setNotificationCategories(createCategories(t));
            registeredLanguage = language;
        },
        async scheduleNotification(notification) {
            // Without the permission, Android drops an exact alarm silently.
            const alarmType = (await canScheduleExactAlarms())
                ? AlarmType.SET_EXACT_AND_ALLOW_WHILE_IDLE
                : AlarmType.SET_AND_ALLOW_WHILE_IDLE;
            return notifee.createTriggerNotification(
                createReminderPayload(notification, I18N_INSTANCES[registeredLanguage ?? "en"].t),
                {
                    type: TriggerType.TIMESTAMP,
                    // iOS truncates to seconds, which would deliver the notification before its record is due.
                    timestamp: Math.ceil(Date.parse(notification.fireAt) / SECOND_MS) * SECOND_MS,
                    alarmManager: { type: alarmType },
                },
            );
        },
        async listPendingNotifications() {
            const triggers = await notifee.getTriggerNotifications();
            return triggers.flatMap(({ notification }) => parsePayload(notification) ?? []);
        },
        async setCountdown(countdown) {
            // Displaying emits a delivery event, which reconciles; repeating an unchanged countdown would loop.
            if (Platform.OS !== "android" || JSON.stringify(countdown) === serializedCountdown) return;
            if (countdown) await notifee.displayNotification(createCountdownPayload(countdown, clock.getCurrentTime()));
            else await notifee.cancelDisplayedNotification(COUNTDOWN_ID);
            serializedCountdown = JSON.stringify(countdown);
        },
        async cancelAllNotifications() {
            await notifee.cancelAllNotifications();
            serializedCountdown = undefined;
        },
        cancelNotification: (id) => notifee.cancelTriggerNotification(id),
        getPermissionStatus,
        requestPermission,
        openPermissionSettings: () =>
            Platform.OS === "android" ? notifee.openNotificationSettings() : Linking.openSettings(),
        canScheduleExactAlarms,
        openAlarmSettings: () => notifee.openAlarmPermissionSettings(),
        subscribeToEvents: listenToNotifee(clock, handleHeadlessEvent),
    };
}
