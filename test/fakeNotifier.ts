import type { Clock, NotificationEvent, Notifier, PermissionStatus } from "@/api/services";
import { MAX_PENDING_NOTIFICATIONS } from "@/constants/limits";
import type { Language } from "@/constants/translations";
import type { CountdownNotification, PlannedNotification } from "@/utils/notifications";

/** An in-memory Notifier with the restrictions of the real one. */
export class FakeNotifier implements Notifier {
    permissionStatus: PermissionStatus = "granted";
    /** What the user answers to the permission prompt. */
    promptResult: PermissionStatus = "granted";
    allowsExactAlarms = true;
    language: Language | undefined;
    countdown: CountdownNotification | null = null;
    deliveredNotifications: PlannedNotification[] = [];
    openedSettings: ("permission" | "alarm")[] = [];
    /** Set it before rendering the app to simulate a cold start from a notification. */
    launchEvent: NotificationEvent | undefined;

    private readonly pendingById = new Map<string, PlannedNotification>();
    private readonly listeners = new Set<(event: NotificationEvent) => Promise<void>>();

    constructor(private readonly clock: Clock) {}

    async setLanguage(language: Language) {
        this.language = language;
    }

    async scheduleNotification(notification: PlannedNotification) {
        if (this.isDue(notification)) {
            throw new RangeError(`fireAt must be in the future, received ${notification.fireAt}`);
        }
        if (!this.pendingById.has(notification.id) && this.pendingById.size >= MAX_PENDING_NOTIFICATIONS) {
            throw new RangeError(`At most ${MAX_PENDING_NOTIFICATIONS} notifications can be pending`);
        }
        this.pendingById.set(notification.id, notification);
        return notification.id;
    }

    async cancelNotification(id: string) {
        this.pendingById.delete(id);
    }

    async cancelAllNotifications() {
        this.pendingById.clear();
        this.deliveredNotifications = [];
        this.countdown = null;
    }

    async listPendingNotifications() {
        return this.getPendingNotifications();
    }

    async setCountdown(countdown: CountdownNotification | null) {
        this.countdown = countdown;
    }

    async getPermissionStatus() {
        return this.permissionStatus;
    }

    async requestPermission() {
        if (this.permissionStatus === "undetermined") this.permissionStatus = this.promptResult;
        return this.permissionStatus;
    }

    async openPermissionSettings() {
        this.openedSettings.push("permission");
    }

    async canScheduleExactAlarms() {
        return this.allowsExactAlarms;
    }

    async openAlarmSettings() {
        this.openedSettings.push("alarm");
    }

    subscribeToEvents(listener: (event: NotificationEvent) => Promise<void>) {
        this.listeners.add(listener);
        if (this.launchEvent) void listener(this.launchEvent);
        this.launchEvent = undefined;
        return () => void this.listeners.delete(listener);
    }

    /** Returns the pending notifications, earliest first. */
    getPendingNotifications() {
        return [...this.pendingById.values()].sort(
            (first, second) => Date.parse(first.fireAt) - Date.parse(second.fireAt),
        );
    }

    async deliverDueNotifications() {
        const dueNotifications = this.getPendingNotifications().filter((notification) => this.isDue(notification));
        for (const { id } of dueNotifications) this.pendingById.delete(id);
        this.deliveredNotifications.push(...dueNotifications);
        for (const notification of dueNotifications) await this.emitEvent("delivered", notification);
    }

    /** Reports a press of `notification`, or of its Snooze or Done button. */
    async emitEvent(type: NotificationEvent["type"], { target }: PlannedNotification) {
        for (const listener of [...this.listeners]) await listener({ type, target });
    }

    private isDue({ fireAt }: PlannedNotification) {
        return Date.parse(fireAt) <= this.clock.getCurrentTime().getTime();
    }
}
