import { AppRegistry, DeviceEventEmitter, NativeModules, Platform } from "react-native";

import { FakeClock } from "@/test/fakeClock";

// Only the native module is replaced, so every argument passes through Notifee's own validators.
const nativeModule = {
    ANDROID_API_LEVEL: 34,
    addListener: jest.fn(),
    removeListeners: jest.fn(),
    createChannels: jest.fn(),
    setNotificationCategories: jest.fn(),
    createTriggerNotification: jest.fn(async () => undefined),
    displayNotification: jest.fn(async () => undefined),
    cancelDisplayedNotification: jest.fn(),
    cancelAllNotificationsWithIds: jest.fn(),
    getTriggerNotifications: async () =>
        nativeModule.createTriggerNotification.mock.calls.map(([notification]) => ({ notification })),
    getNotificationSettings: jest.fn(),
    requestPermission: async () => ({}),
    getInitialNotification: jest.fn(),
};
NativeModules.NotifeeApiModule = nativeModule;
AppRegistry.registerHeadlessTask = jest.fn();
const { createNotifeeNotifier } = jest.requireActual("@/api/adapters/notifeeNotifier");
const { AlarmType, AndroidImportance, AndroidNotificationSetting, AuthorizationStatus, EventType } =
    jest.requireActual("@notifee/react-native");

const NOW = "2027-03-12T09:00:00.000Z";
const REMINDER = {
    id: "event-1",
    fireAt: "2027-03-12T09:55:00.000Z",
    title: "R&D <review>",
    body: "10:00",
    sound: true,
    vibrate: true,
    target: { kind: "event", eventId: "1", occurrenceKey: null },
    hasActions: true,
};
const COUNTDOWN = { title: "Focus", body: "Budget", endsAt: "2027-03-12T09:25:00.000Z" };

let notifier;
let handleHeadlessEvent;

function setSystemSettings(authorizationStatus, alarm = AndroidNotificationSetting.ENABLED) {
    nativeModule.getNotificationSettings.mockResolvedValue({ authorizationStatus, android: { alarm }, ios: {} });
}

async function scheduleReminder(overrides = {}) {
    await notifier.scheduleNotification({ ...REMINDER, ...overrides });
    const [notification, trigger] = nativeModule.createTriggerNotification.mock.lastCall;
    return { notification, trigger };
}

function emitNativeEvent(type, detail) {
    DeviceEventEmitter.emit("app.notifee.notification-event", { type, detail });
}

async function subscribeScreens() {
    const listener = jest.fn();
    notifier.subscribeToEvents(listener);
    await jest.advanceTimersByTimeAsync(0);
    return listener;
}

beforeEach(async () => {
    jest.useFakeTimers({ now: new Date(NOW) });
    jest.clearAllMocks();
    setSystemSettings(AuthorizationStatus.AUTHORIZED);
    nativeModule.getInitialNotification.mockResolvedValue(null);
    handleHeadlessEvent = jest.fn();
    notifier = createNotifeeNotifier(new FakeClock(NOW, "UTC"), handleHeadlessEvent);
    await notifier.setLanguage("en");
});

test("a scheduled notification is listed unchanged", async () => {
    await scheduleReminder();

    expect(await notifier.listPendingNotifications()).toEqual([REMINDER]);
});

test("the trigger is rounded up to a whole second", async () => {
    const { trigger } = await scheduleReminder({ fireAt: "2027-03-12T09:55:00.400Z" });

    expect(trigger.timestamp).toBe(Date.parse("2027-03-12T09:55:01Z"));
});

test("a past fire time is refused", async () => {
    await expect(scheduleReminder({ fireAt: "2027-03-12T08:59:00.000Z" })).rejects.toThrow("must be in the future");
});

test("a press that launched the app reaches the screens once", async () => {
    const { notification } = await scheduleReminder();
    nativeModule.getInitialNotification.mockResolvedValue({ notification });
    emitNativeEvent(EventType.PRESS, { notification });

    const listener = await subscribeScreens();

    expect(listener.mock.calls).toEqual([[{ type: "pressed", target: REMINDER.target }]]);
});

test.each(["snooze", "done"])("the %s action is handled without any screen", async (actionId) => {
    const { notification } = await scheduleReminder();

    emitNativeEvent(EventType.ACTION_PRESS, { notification, pressAction: { id: actionId } });

    expect(handleHeadlessEvent).toHaveBeenCalledWith({ type: actionId, target: REMINDER.target });
});

if (Platform.OS === "android") {
    test.each([
        [true, true],
        [true, false],
        [false, true],
        [false, false],
    ])("sound %s and vibration %s select a channel with those settings", async (sound, vibrate) => {
        const { notification } = await scheduleReminder({ sound, vibrate });

        const channel = nativeModule.createChannels.mock.lastCall[0].find(
            ({ id }) => id === notification.android.channelId,
        );
        expect([channel.sound === "default", channel.vibration, channel.importance]).toEqual([
            sound,
            vibrate,
            AndroidImportance.HIGH,
        ]);
    });

    test.each([
        ["ENABLED", "SET_EXACT_AND_ALLOW_WHILE_IDLE"],
        ["DISABLED", "SET_AND_ALLOW_WHILE_IDLE"],
    ])("with exact alarms %s the alarm type is %s", async (setting, expectedType) => {
        setSystemSettings(AuthorizationStatus.AUTHORIZED, AndroidNotificationSetting[setting]);

        expect((await scheduleReminder()).trigger.alarmManager.type).toBe(AlarmType[expectedType]);
    });

    test("a reminder has the icon, opens the app and offers both actions", async () => {
        expect((await scheduleReminder()).notification.android).toMatchObject({
            smallIcon: "notification_icon",
            pressAction: { launchActivity: "default" },
            actions: [{ title: "Snooze" }, { title: "Done" }],
        });
    });

    test("the title is escaped, because Android parses it as HTML", async () => {
        expect((await scheduleReminder()).notification.title).toBe("R&amp;D &lt;review&gt;");
    });

    test("the initial notification alone counts as a press", async () => {
        nativeModule.getInitialNotification.mockResolvedValue(await scheduleReminder());

        expect(await subscribeScreens()).toHaveBeenCalledWith({ type: "pressed", target: REMINDER.target });
    });

    test("an unchanged countdown is displayed once", async () => {
        await notifier.setCountdown(COUNTDOWN);
        await notifier.setCountdown({ ...COUNTDOWN });

        expect(nativeModule.displayNotification.mock.calls).toMatchObject([
            [{ android: { ongoing: true, chronometerDirection: "down", timeoutAfter: 1_500_000 } }],
        ]);
    });

    test("the permission counts as denied only after the prompt", async () => {
        setSystemSettings(AuthorizationStatus.DENIED);

        expect([await notifier.getPermissionStatus(), await notifier.requestPermission()]).toEqual([
            "undetermined",
            "denied",
        ]);
    });
} else {
    test.each([
        [true, "default"],
        [false, undefined],
    ])("sound %s sets the sound to %s", async (sound, expectedSound) => {
        expect((await scheduleReminder({ sound })).notification.ios.sound).toBe(expectedSound);
    });

    test("a reminder belongs to the category with both actions", async () => {
        const { notification } = await scheduleReminder();

        expect(nativeModule.setNotificationCategories.mock.lastCall[0]).toMatchObject([
            { id: notification.ios.categoryId, actions: [{ id: "snooze" }, { id: "done" }] },
        ]);
    });

    test.each([
        ["NOT_DETERMINED", "undetermined"],
        ["DENIED", "denied"],
        ["PROVISIONAL", "granted"],
    ])("the authorization status %s maps to %s", async (status, expectedStatus) => {
        setSystemSettings(AuthorizationStatus[status]);

        expect(await notifier.getPermissionStatus()).toBe(expectedStatus);
    });

    test("a countdown is not displayed", async () => {
        await notifier.setCountdown(COUNTDOWN);

        expect(nativeModule.displayNotification).not.toHaveBeenCalled();
    });
}
