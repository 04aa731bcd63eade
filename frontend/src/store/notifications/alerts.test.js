import {
    buildNotification,
    buildReminder,
    deliverNotifications,
    emitLiveEvent,
    setNotifications,
} from "@kinvass/dev/testing/liveUpdates";
import { advanceTime, createTestDevice } from "@kinvass/dev/testing/testDevice";
import { act, screen } from "@testing-library/react-native";
import { convertToAlert } from "../../utils/notifications";
import { signOut } from "../session/thunks";
import { MAX_SEPARATE_ALERT_COUNT } from "./alerts";
import { runBackgroundSync } from "./backgroundSync";

const REMINDER = buildReminder();
const DUE_NOTIFICATION = buildNotification({ type: "task_due", alertId: REMINDER.alertId });

let device;
let push;

const getPresentedIds = () => push.presentedNotifications.map(({ id }) => id);

const launchAndTerminate = async () => {
    await device.launchApp();
    screen.unmount();
};

beforeEach(() => {
    device = createTestDevice();
    push = device.services.push;
    push.setPermission("granted");
    setNotifications(device.fakeApi, []);
    device.fakeApi.setResponse("listReminders", { items: [REMINDER] });
});

describe("alerts", () => {
    test("presents a new notification once, across refetches and restarts", async () => {
        await device.launchApp();

        await deliverNotifications(device, [buildNotification()]);
        screen.unmount();
        await device.launchApp();

        expect(push.presentedNotifications).toEqual([
            expect.objectContaining({ title: "New task", body: "Knock Alder Street" }),
        ]);
    });

    test("does not present notifications from before the sign-in", async () => {
        setNotifications(device.fakeApi, [buildNotification({ id: "old" })]);
        await device.launchApp();

        await deliverNotifications(device, [
            buildNotification({ id: "new" }),
            buildNotification({ id: "old" }),
        ]);

        expect(getPresentedIds()).toEqual(["new"]);
    });

    test("does not present a notification whose shouldAlert is false", async () => {
        await device.launchApp();

        await deliverNotifications(device, [buildNotification({ shouldAlert: false })]);

        expect(getPresentedIds()).toEqual([]);
    });

    test("presents one summary for many notifications", async () => {
        await device.launchApp();
        const notifications = Array.from({ length: MAX_SEPARATE_ALERT_COUNT + 1 }, (_, index) =>
            buildNotification({ id: `notification-${index}` }),
        );

        await deliverNotifications(device, notifications);

        expect(push.presentedNotifications.map(({ title }) => title)).toEqual([
            "4 new notifications",
        ]);
    });

    test("updates the badge for an alert that the system delivered, without repeating it", async () => {
        await device.launchApp();
        setNotifications(device.fakeApi, [buildNotification()]);

        act(() => push.emitNotification(convertToAlert(buildNotification())));
        await advanceTime();

        expect(screen.getByRole("button", { name: "Notifications, 1 unread" })).toBeOnTheScreen();
        expect(getPresentedIds()).toEqual([]);
    });

    test("opens the subject of the alert that launched the app", async () => {
        push.setLaunchNotification(convertToAlert(REMINDER));

        await device.launchApp();

        expect(device.fakeApi.getRequests("getTask")[0].pathParams).toEqual({ taskId: "task-1" });
    });

    test("marks the notification of a tapped reminder as read", async () => {
        await device.launchApp();
        setNotifications(device.fakeApi, [DUE_NOTIFICATION]);

        act(() => push.openNotification(convertToAlert(REMINDER)));
        await advanceTime();

        const [request] = device.fakeApi.getRequests("markNotificationRead");
        expect(request.pathParams).toEqual({ notificationId: DUE_NOTIFICATION.id });
    });

    test("sign-out removes the alerts, the reminders and both registrations", async () => {
        await device.launchApp();
        await deliverNotifications(device, [buildNotification()]);

        await device.dispatchAction(signOut());

        expect(push).toMatchObject({
            presentedNotifications: [],
            reminders: [],
            isRegistered: false,
        });
        expect(device.services.backgroundTask.isRegistered).toBe(false);
    });
});

describe("due-date reminders", () => {
    test("schedules the server's reminders", async () => {
        await device.launchApp();

        expect(push.reminders).toEqual([
            expect.objectContaining({
                title: "Task due today",
                triggerAt: new Date("2027-10-16T13:00:00Z"),
            }),
        ]);
    });

    test("cancels the reminder of a task that was cancelled", async () => {
        await device.launchApp();
        device.fakeApi.setResponse("listReminders", { items: [] });

        await emitLiveEvent(device, { topic: "tasks" });

        expect(push.reminders).toEqual([]);
    });

    test("does not present the notification of a reminder that has fired", async () => {
        await device.launchApp();
        jest.setSystemTime(new Date(REMINDER.triggerAt));

        await deliverNotifications(device, [DUE_NOTIFICATION]);

        expect(getPresentedIds()).toEqual([]);
    });

    test("replaces the reminder when its notification arrives first", async () => {
        await device.launchApp();

        await deliverNotifications(device, [DUE_NOTIFICATION]);

        expect(getPresentedIds()).toEqual([REMINDER.alertId]);
        expect(push.reminders).toEqual([]);
    });
});

describe("runBackgroundSync", () => {
    test("presents a notification that the next launch does not repeat", async () => {
        await launchAndTerminate();
        setNotifications(device.fakeApi, [buildNotification()]);

        await runBackgroundSync(device.services);
        expect(getPresentedIds()).toEqual(["notification-1"]);

        await device.launchApp();
        expect(getPresentedIds()).toEqual(["notification-1"]);
    });

    test("presents a notification once in concurrent runs", async () => {
        await launchAndTerminate();
        setNotifications(device.fakeApi, [buildNotification()]);

        await Promise.all([runBackgroundSync(device.services), runBackgroundSync(device.services)]);

        expect(getPresentedIds()).toEqual(["notification-1"]);
    });

    test("replaces the due-date reminders", async () => {
        await launchAndTerminate();
        device.fakeApi.setResponse("listReminders", { items: [buildReminder({ alertId: "new" })] });

        await runBackgroundSync(device.services);

        expect(push.reminders.map(({ id }) => id)).toEqual(["new"]);
    });

    test("rejects and retains the reminders when the server is unreachable", async () => {
        await launchAndTerminate();
        device.fakeApi.setReachable(false);

        await expect(runBackgroundSync(device.services)).rejects.toThrow("network_error");

        expect(push.reminders).toHaveLength(1);
    });

    test("cancels the reminders of a revoked session", async () => {
        await launchAndTerminate();
        device.fakeApi.setError("listNotifications", { status: 401, errorCode: "invalid_session" });

        await runBackgroundSync(device.services);

        expect(push.reminders).toEqual([]);
    });

    test("sends no request without a session", async () => {
        const { services, fakeApi } = createTestDevice({ user: null });

        await runBackgroundSync(services);

        expect(fakeApi.requests).toEqual([]);
    });
});
