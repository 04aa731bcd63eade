import { buildCampaign } from "@kinvass/dev/testing/builders";
import { pressButton } from "@kinvass/dev/testing/interactions";
import { buildNotification, setNotifications } from "@kinvass/dev/testing/liveUpdates";
import { createTestDevice } from "@kinvass/dev/testing/testDevice";
import { screen } from "@testing-library/react-native";
import { selectCurrentCampaign } from "../../store/campaigns/slice";

let device;

beforeEach(() => {
    device = createTestDevice();
    setNotifications(device.fakeApi, [buildNotification()]);
});

test("opens from the dashboard's bell", async () => {
    await device.launchApp();

    await pressButton("Notifications, 1 unread");

    expect(
        screen.getByRole("button", { name: /^Unread, New task, Knock Alder Street/ }),
    ).toBeOnTheScreen();
});

test("marks a pressed notification as read", async () => {
    await device.launchApp("NotificationList");

    await pressButton(/Knock Alder Street/);

    const [request] = device.fakeApi.getRequests("markNotificationRead");
    expect(request.pathParams).toEqual({ notificationId: "notification-1" });
});

test("opens the subject of a notification in another campaign", async () => {
    device.fakeApi.setResponse("listCampaigns", {
        items: [buildCampaign(), buildCampaign({ id: "campaign-2" })],
        removedCampaigns: [],
    });
    setNotifications(device.fakeApi, [buildNotification({ campaignId: "campaign-2" })]);
    await device.launchApp("NotificationList");

    await pressButton(/Knock Alder Street/);

    expect(selectCurrentCampaign(device.getStore().getState()).id).toBe("campaign-2");
    expect(device.fakeApi.getRequests("getTask")[0].pathParams).toEqual({ taskId: "task-1" });
});

test("marks all notifications as read", async () => {
    device.fakeApi.setResponse("markAllNotificationsRead", () => {
        setNotifications(device.fakeApi, [buildNotification({ readAt: "2027-10-15T16:00:00Z" })]);
        return null;
    });
    await device.launchApp("NotificationList");

    await pressButton("Mark all as read");

    expect(screen.getByRole("button", { name: /^New task/ })).toBeOnTheScreen();
    expect(screen.queryByText("1 unread")).toBeNull();
});

test("opens the notification settings", async () => {
    device.fakeApi.setResponse("getNotificationSettings", { mutedTypes: [] });
    await device.launchApp("NotificationList");

    await pressButton("Notification settings");

    expect(screen.getByRole("switch", { name: "New tasks" })).toBeChecked();
});

test("shows the empty state", async () => {
    setNotifications(device.fakeApi, []);

    await device.launchApp("NotificationList");

    expect(screen.getByText("No notifications yet")).toBeOnTheScreen();
});

test("loads the list when Retry is pressed after an error", async () => {
    device.fakeApi.setError("listNotifications", { status: 500, message: "Server error" });
    await device.launchApp("NotificationList");
    setNotifications(device.fakeApi, [buildNotification()]);

    await pressButton("Retry");

    expect(screen.getByText("Knock Alder Street")).toBeOnTheScreen();
});

test("shows the list that the bell saved after an offline cold start", async () => {
    await device.launchApp();
    await device.setOnline(false);
    screen.unmount();

    await device.launchApp("NotificationList");

    expect(screen.getByText("Knock Alder Street")).toBeOnTheScreen();
});
