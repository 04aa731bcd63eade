import * as Notifications from "expo-notifications";
import { Platform } from "react-native";

/** @typedef {{ id: string, title: string, body: string, data: object }} PushNotification */
/** @typedef {PushNotification & { triggerAt: Date }} Reminder */

const CHANNEL_ID = "campaign-activity";
// iOS discards pending notifications beyond this count.
const MAX_REMINDER_COUNT = 64;
// iOS truncates a trigger to whole seconds, and throws unless the result is in the future.
const MIN_REMINDER_DELAY_MS = 5000;
// On iOS the token request stays pending while the device is offline.
const TOKEN_TIMEOUT_MS = 5000;

const FOREGROUND_BEHAVIOR = {
    shouldShowBanner: true,
    shouldShowList: true,
    // Android shows no banner for a silent notification.
    shouldPlaySound: true,
    shouldSetBadge: false,
};

const ensureAndroidChannel = async () => {
    if (Platform.OS === "android") {
        await Notifications.setNotificationChannelAsync(CHANNEL_ID, {
            name: "Campaign activity",
            importance: Notifications.AndroidImportance.HIGH,
        });
    }
};

const convertPermission = ({ status, granted, canAskAgain }) => {
    if (status === "granted") {
        return "granted";
    }
    // Android 13 and later report status="denied" before the first prompt too. With granted=true,
    // notifications are disabled in the settings and no prompt can enable them.
    return canAskAgain && !granted ? "undetermined" : "denied";
};

const convertNotification = ({ request: { identifier, content } }) => ({
    id: identifier,
    title: content.title,
    body: content.body,
    data: content.data ?? {},
});

const getPermission = async () => convertPermission(await Notifications.getPermissionsAsync());

const getDeviceToken = async () => {
    let timeoutId;
    const timeout = new Promise((resolve) => {
        timeoutId = setTimeout(() => resolve(null), TOKEN_TIMEOUT_MS);
    });
    try {
        const token = await Promise.race([Notifications.getDevicePushTokenAsync(), timeout]);
        return token?.data ?? null;
    } catch {
        // The request throws in Expo Go on Android, and in a build without FCM or APNs credentials.
        return null;
    } finally {
        clearTimeout(timeoutId);
    }
};

const scheduleNotification = ({ id, title, body, data = {} }, trigger) =>
    Notifications.scheduleNotificationAsync({
        identifier: String(id),
        content: { title, body, data, sound: true },
        trigger: { ...trigger, channelId: CHANNEL_ID },
    });

const isSchedulable = (triggerAtMs) => triggerAtMs - Date.now() >= MIN_REMINDER_DELAY_MS;

/** A reminder whose time has come stays scheduled, because Android's inexact alarms fire late. */
const cancelFutureReminders = async () => {
    for (const { identifier, content } of await Notifications.getAllScheduledNotificationsAsync()) {
        if (isSchedulable(content.data?.triggerAtMs)) {
            await Notifications.cancelScheduledNotificationAsync(identifier);
        }
    }
};

const rescheduleReminders = async (reminders) => {
    await cancelFutureReminders();
    if ((await getPermission()) !== "granted") {
        return;
    }
    await ensureAndroidChannel();
    const nearestReminders = reminders
        .filter(({ triggerAt }) => isSchedulable(triggerAt.getTime()))
        .sort((first, second) => first.triggerAt - second.triggerAt)
        .slice(0, MAX_REMINDER_COUNT);
    for (const reminder of nearestReminders) {
        // The format of a scheduled notification's own trigger differs between the platforms.
        const data = { ...reminder.data, triggerAtMs: reminder.triggerAt.getTime() };
        await scheduleNotification(
            { ...reminder, data },
            {
                type: Notifications.SchedulableTriggerInputTypes.DATE,
                date: reminder.triggerAt,
            },
        );
    }
};

/** Creates the PushService. It uses no hosted push service: every notification is local. */
export const createPushService = () => {
    const presentedIds = new Set();
    let lastReminderUpdate = Promise.resolve();

    Notifications.setNotificationHandler({ handleNotification: async () => FOREGROUND_BEHAVIOR });

    // Updates run in sequence: interleaved ones would leave reminders of both lists scheduled.
    const replaceReminders = (reminders) => {
        const runUpdate = () => rescheduleReminders(reminders);
        lastReminderUpdate = lastReminderUpdate.then(runUpdate, runUpdate);
        return lastReminderUpdate;
    };

    return {
        /**
         * @type {() => Promise<"granted" | "denied" | "undetermined">} "undetermined" means that
         *     `register` shows a prompt. Android allows a second prompt after one refusal.
         */
        getPermission,

        /**
         * Requests the permission and the device token.
         *
         * @returns {Promise<string | null>} null after a refusal, and also when the device has no
         *     token. Local notifications need only the permission: check `getPermission`.
         */
        register: async () => {
            // Android 13 shows the permission prompt only after a channel exists.
            await ensureAndroidChannel();
            const permission = convertPermission(await Notifications.requestPermissionsAsync());
            return permission === "granted" ? getDeviceToken() : null;
        },

        /** Invalidates the device token. It never rejects, and leaves reminders scheduled. */
        unregister: async () => {
            try {
                await Notifications.unregisterForNotificationsAsync();
            } catch {
                // Android rejects offline or without FCM credentials; neither may block sign-out.
            }
        },

        /**
         * @param {(notification: PushNotification) => void} handler Called when a reminder or a
         *     remote notification arrives in the foreground, and not for `presentNotification`.
         * @returns {() => void} Removes the handler.
         */
        onReceive: (handler) => {
            const subscription = Notifications.addNotificationReceivedListener((notification) => {
                if (!presentedIds.has(notification.request.identifier)) {
                    handler(convertNotification(notification));
                }
            });
            return () => subscription.remove();
        },

        /**
         * @param {(notification: PushNotification) => void} handler Called once per tap. A tap that
         *     preceded the subscription, such as the one that launched the app, is delivered before
         *     `onOpen` returns.
         * @returns {() => void} Removes the handler.
         */
        onOpen: (handler) => {
            const deliverResponse = (response) => {
                Notifications.clearLastNotificationResponse();
                handler(convertNotification(response.notification));
            };
            const subscription =
                Notifications.addNotificationResponseReceivedListener(deliverResponse);
            const pendingResponse = Notifications.getLastNotificationResponse();
            if (pendingResponse) {
                deliverResponse(pendingResponse);
            }
            return () => subscription.remove();
        },

        /**
         * Shows a notification now, in the foreground too. It does nothing without the permission.
         * A repeated `id` replaces the earlier notification or reminder, and alerts again.
         *
         * @param {PushNotification} notification `data` must be JSON-serializable.
         */
        presentNotification: async (notification) => {
            if ((await getPermission()) !== "granted") {
                return;
            }
            await ensureAndroidChannel();
            presentedIds.add(String(notification.id));
            await Notifications.cancelScheduledNotificationAsync(String(notification.id));
            await scheduleNotification(notification);
        },

        /**
         * Replaces all future reminders with the 64 nearest future ones in the list. It
         * schedules none without the permission, so call it again after `register`.
         *
         * @type {(reminders: Reminder[]) => Promise<void>}
         */
        replaceReminders,

        /** Cancels all reminders and removes delivered notifications from the system's list. */
        clearNotifications: async () => {
            await replaceReminders([]);
            await Notifications.cancelAllScheduledNotificationsAsync();
            await Notifications.dismissAllNotificationsAsync();
            Notifications.clearLastNotificationResponse();
        },
    };
};
