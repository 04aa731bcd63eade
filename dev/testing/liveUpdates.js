/** WebSocket messages and notification responses for Jest. */
import { act } from "@testing-library/react-native";
import { buildPage } from "./builders";
import { advanceTime } from "./testDevice";

export const buildNotification = (overrides) => ({
    id: "notification-1",
    alertId: overrides?.id ?? "notification-1",
    shouldAlert: !overrides?.readAt,
    type: "task_assigned",
    title: "New task",
    body: "Knock Alder Street",
    campaignId: "campaign-1",
    campaignName: "Ward 4",
    electionId: "election-1",
    refId: "task-1",
    readAt: null,
    createdAt: "2027-10-15T15:00:00Z",
    ...overrides,
});

export const buildReminder = (overrides) => ({
    alertId: "task_due:task-1:2027-10-16",
    type: "task_due",
    title: "Task due today",
    body: "Knock Alder Street",
    campaignId: "campaign-1",
    electionId: "election-1",
    refId: "task-1",
    triggerAt: "2027-10-16T09:00:00-04:00",
    ...overrides,
});

export const setNotifications = (fakeApi, notifications) =>
    fakeApi.setResponse(
        "listNotifications",
        buildPage(notifications, {
            unreadCount: notifications.filter(({ readAt }) => !readAt).length,
        }),
    );

/** Delivers `message` on the device's latest socket. */
export const emitSocketMessage = async (device, message) => {
    act(() => device.openedSockets.at(-1).emitMessage(message));
    await advanceTime();
};

export const emitLiveEvent = (device, event) =>
    emitSocketMessage(device, {
        type: "events",
        events: [{ campaignId: "campaign-1", ids: [], isOwn: false, ...event }],
    });

/** Replaces the server's notifications, and announces that on the socket. */
export const deliverNotifications = (device, notifications) => {
    setNotifications(device.fakeApi, notifications);
    return emitLiveEvent(device, { topic: "notifications", campaignId: null });
};
