import * as Notifications from "expo-notifications";
import { Platform } from "react-native";
import { createPushService } from "./push";

jest.mock("expo-notifications", () => ({
    AndroidImportance: { HIGH: 6 },
    SchedulableTriggerInputTypes: { DATE: "date" },
    addNotificationReceivedListener: jest.fn(),
    addNotificationResponseReceivedListener: jest.fn(),
    cancelAllScheduledNotificationsAsync: jest.fn(),
    cancelScheduledNotificationAsync: jest.fn(),
    clearLastNotificationResponse: jest.fn(),
    dismissAllNotificationsAsync: jest.fn(),
    getAllScheduledNotificationsAsync: jest.fn(),
    getDevicePushTokenAsync: jest.fn(),
    getLastNotificationResponse: jest.fn(),
    getPermissionsAsync: jest.fn(),
    requestPermissionsAsync: jest.fn(),
    scheduleNotificationAsync: jest.fn(),
    setNotificationChannelAsync: jest.fn(),
    setNotificationHandler: jest.fn(),
    unregisterForNotificationsAsync: jest.fn(),
}));

const GRANTED = { status: "granted", canAskAgain: true };
const DENIED = { status: "denied", canAskAgain: false };
const NOTIFICATION = { id: "n1", title: "New task", body: "Calls", data: { refId: "t1" } };

const createNativeNotification = ({ id, ...content }) => ({ request: { identifier: id, content } });
const createReminder = (id, delayMinutes) => ({
    ...NOTIFICATION,
    id,
    triggerAt: new Date(Date.now() + delayMinutes * 60_000),
});

let push;
let scheduledRequests;

const getScheduledIds = () => [...scheduledRequests.keys()];

beforeEach(() => {
    jest.useFakeTimers();
    jest.clearAllMocks();
    scheduledRequests = new Map();
    Notifications.getPermissionsAsync.mockResolvedValue(GRANTED);
    Notifications.requestPermissionsAsync.mockResolvedValue(GRANTED);
    Notifications.getDevicePushTokenAsync.mockResolvedValue({ type: Platform.OS, data: "token" });
    Notifications.getLastNotificationResponse.mockReturnValue(null);
    Notifications.clearLastNotificationResponse.mockImplementation(() => {
        Notifications.getLastNotificationResponse.mockReturnValue(null);
    });
    Notifications.scheduleNotificationAsync.mockImplementation(async (request) => {
        scheduledRequests.set(request.identifier, request);
    });
    Notifications.getAllScheduledNotificationsAsync.mockImplementation(async () => [
        ...scheduledRequests.values(),
    ]);
    Notifications.cancelScheduledNotificationAsync.mockImplementation(async (identifier) => {
        scheduledRequests.delete(identifier);
    });
    Notifications.cancelAllScheduledNotificationsAsync.mockImplementation(async () => {
        scheduledRequests.clear();
    });
    push = createPushService();
});

test.each([
    [GRANTED, "granted"],
    [DENIED, "denied"],
    [{ status: "undetermined", canAskAgain: true }, "undetermined"],
    [{ status: "denied", canAskAgain: true }, "undetermined"],
    [{ status: "denied", canAskAgain: true, granted: true }, "denied"],
])("maps permission response %j to %s", async (response, expectedPermission) => {
    Notifications.getPermissionsAsync.mockResolvedValue(response);

    expect(await push.getPermission()).toBe(expectedPermission);
});

describe("register", () => {
    test("returns the device token", async () => {
        expect(await push.register()).toBe("token");
    });

    test("returns null when the permission is refused", async () => {
        Notifications.requestPermissionsAsync.mockResolvedValue(DENIED);

        expect(await push.register()).toBeNull();
    });

    test("returns null when the token request rejects", async () => {
        Notifications.getDevicePushTokenAsync.mockRejectedValue(new Error("No FirebaseApp"));

        expect(await push.register()).toBeNull();
    });

    test("returns null when the token request times out", async () => {
        Notifications.getDevicePushTokenAsync.mockReturnValue(new Promise(() => {}));

        const registration = push.register();
        await jest.advanceTimersByTimeAsync(5000);

        expect(await registration).toBeNull();
    });

    test("creates a channel on Android only", async () => {
        await push.register();

        expect(Notifications.setNotificationChannelAsync).toHaveBeenCalledTimes(
            Platform.select({ android: 1, ios: 0 }),
        );
    });
});

test("unregister resolves when the token cannot be deleted", async () => {
    Notifications.unregisterForNotificationsAsync.mockRejectedValue(new Error("No FirebaseApp"));

    await expect(push.unregister()).resolves.toBeUndefined();
});

describe("onReceive", () => {
    const receiveNotification = (notification) => {
        const [listener] = Notifications.addNotificationReceivedListener.mock.lastCall;
        listener(createNativeNotification(notification));
    };

    test("delivers a received notification", () => {
        const handler = jest.fn();
        push.onReceive(handler);

        receiveNotification(NOTIFICATION);

        expect(handler).toHaveBeenCalledWith(NOTIFICATION);
    });

    test("ignores a notification from presentNotification", async () => {
        const handler = jest.fn();
        push.onReceive(handler);

        await push.presentNotification(NOTIFICATION);
        receiveNotification(NOTIFICATION);

        expect(handler).not.toHaveBeenCalled();
    });
});

describe("onOpen", () => {
    const response = { notification: createNativeNotification(NOTIFICATION) };

    test("delivers a tap", () => {
        const handler = jest.fn();
        push.onOpen(handler);
        const [listener] = Notifications.addNotificationResponseReceivedListener.mock.lastCall;

        listener(response);

        expect(handler).toHaveBeenCalledWith(NOTIFICATION);
    });

    test("delivers the launch tap to the first subscription only", () => {
        Notifications.getLastNotificationResponse.mockReturnValue(response);
        const handler = jest.fn();

        push.onOpen(handler);
        push.onOpen(handler);

        expect(handler.mock.calls).toEqual([[NOTIFICATION]]);
    });
});

describe("presentNotification", () => {
    test("posts to the channel without a delay", async () => {
        await push.presentNotification(NOTIFICATION);

        expect(Notifications.scheduleNotificationAsync).toHaveBeenCalledWith({
            identifier: "n1",
            content: { title: "New task", body: "Calls", data: { refId: "t1" }, sound: true },
            trigger: { channelId: "campaign-activity" },
        });
    });

    test("does nothing without the permission", async () => {
        Notifications.getPermissionsAsync.mockResolvedValue(DENIED);

        await push.presentNotification(NOTIFICATION);

        expect(getScheduledIds()).toEqual([]);
    });
});

describe("replaceReminders", () => {
    test("omits past reminders", async () => {
        await push.replaceReminders([createReminder("past", -1), createReminder("future", 1)]);

        expect(getScheduledIds()).toEqual(["future"]);
    });

    test("schedules the 64 nearest reminders", async () => {
        const nearReminders = Array.from({ length: 64 }, (_, index) =>
            createReminder(`near-${index}`, 1),
        );

        await push.replaceReminders([createReminder("distant", 2), ...nearReminders]);

        expect(getScheduledIds()).toEqual(nearReminders.map(({ id }) => id));
    });

    test("retains only the last list of concurrent calls", async () => {
        await Promise.all([
            push.replaceReminders([createReminder("old", 1)]),
            push.replaceReminders([createReminder("new", 1)]),
        ]);

        expect(getScheduledIds()).toEqual(["new"]);
    });

    test("retains an overdue reminder that the system has not delivered yet", async () => {
        await push.replaceReminders([createReminder("overdue", 1)]);
        jest.advanceTimersByTime(120_000);

        await push.replaceReminders([]);

        expect(getScheduledIds()).toEqual(["overdue"]);
    });

    test("runs after a rejected update", async () => {
        Notifications.scheduleNotificationAsync.mockRejectedValueOnce(new Error("Failed"));
        await expect(push.replaceReminders([createReminder("old", 1)])).rejects.toThrow("Failed");

        await push.replaceReminders([createReminder("new", 1)]);

        expect(getScheduledIds()).toEqual(["new"]);
    });
});

test("clearNotifications cancels the reminders of a pending update", async () => {
    await Promise.all([
        push.replaceReminders([createReminder("r1", 1)]),
        push.clearNotifications(),
    ]);

    expect(getScheduledIds()).toEqual([]);
});
