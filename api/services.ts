import type { Language } from "@/constants/translations";
import type { DeviceLocale } from "@/utils/locale";
import type {
    CountdownNotification,
    NotificationActionId,
    NotificationTarget,
    PlannedNotification,
} from "@/utils/notifications";
import type { Settings } from "@/utils/settings";

import type { Database } from "./database/database";

export type Unsubscribe = () => void;

export interface Clock {
    getCurrentTime(): Date;
    /** Returns the IANA name of the device's time zone. */
    getTimeZone(): string;
}

export interface Device {
    getLocale(): DeviceLocale;
    /** Applies the theme to the system's own dialogs, pickers and share sheets. */
    setTheme(theme: Settings["theme"]): void;
    isInForeground(): boolean;
    /** Calls `listener` each time the app returns to the foreground. */
    subscribeToForeground(listener: () => void): Unsubscribe;
    openUrl(url: string): Promise<void>;
}

export interface RateQuote {
    /** Units of the quote currency per unit of the base currency. */
    rate: number;
    /** ISO instant. */
    fetchedAt: string;
}

export interface RateSource {
    /** Rejects with UnsupportedCurrencyError if the provider has no rate for the pair. */
    getRate(base: string, quote: string): Promise<RateQuote>;
}

export type PermissionStatus = "granted" | "denied" | "undetermined";

export interface NotificationEvent {
    type: "delivered" | "pressed" | NotificationActionId;
    target: NotificationTarget;
}

export interface Notifier {
    /** Registers the channel names and action titles that the system shows, in `language`. */
    setLanguage(language: Language): Promise<void>;
    /** Replaces a pending notification with the same id, and returns that id. Rejects unless `fireAt` is in the future. */
    scheduleNotification(notification: PlannedNotification): Promise<string>;
    cancelNotification(id: string): Promise<void>;
    /** Removes pending and already displayed notifications. */
    cancelAllNotifications(): Promise<void>;
    listPendingNotifications(): Promise<PlannedNotification[]>;
    /** Shows the countdown on Android, or removes it if `countdown` is null. iOS has no ongoing notifications. */
    setCountdown(countdown: CountdownNotification | null): Promise<void>;
    getPermissionStatus(): Promise<PermissionStatus>;
    requestPermission(): Promise<PermissionStatus>;
    openPermissionSettings(): Promise<void>;
    canScheduleExactAlarms(): Promise<boolean>;
    openAlarmSettings(): Promise<void>;
    /** The first listener also receives the press that launched the app. */
    subscribeToEvents(listener: (event: NotificationEvent) => Promise<void>): Unsubscribe;
}

/** Android cannot report whether the user completed the share sheet, so its result is "unknown". */
export type ShareResult = "shared" | "dismissed" | "unknown";

export interface SharedFile {
    name: string;
    mimeType: "text/plain" | "text/calendar" | "application/json";
    content: string;
}

export interface Sharing {
    /** The promise can stay pending on iOS, so a screen must not block on it. */
    shareText(text: string): Promise<ShareResult>;
    shareFile(file: SharedFile): Promise<void>;
    /** Deletes the copies that `shareFile` wrote to the cache directory. */
    deleteSharedFiles(): Promise<void>;
    copyText(text: string): Promise<void>;
}

export interface PickedFile {
    name: string;
    sizeBytes: number;
    /** Decodes the file as UTF-8. */
    readText(): Promise<string>;
}

export interface FilePicker {
    /** Resolves to null if the user cancels. */
    pickFile(): Promise<PickedFile | null>;
}

/** Everything that touches the outside. Entry points and tests create the implementations and pass them in. */
export interface Services {
    database: Database;
    clock: Clock;
    device: Device;
    rateSource: RateSource;
    notifier: Notifier;
    sharing: Sharing;
    filePicker: FilePicker;
}
