import { pressButton } from "@kinvass/dev/testing/interactions";
import {
    buildNotification,
    buildReminder,
    deliverNotifications,
} from "@kinvass/dev/testing/liveUpdates";
import { createTestDevice } from "@kinvass/dev/testing/testDevice";
import { screen } from "@testing-library/react-native";

const CARD_TITLE = "Get alerts on this phone";
const PERSONAL_COUNTS = {
    openTaskCount: 0,
    claimCountByElectionId: {},
    suggestedMatchCountByElectionId: {},
    weekStartDate: "2027-10-11",
    weekOutreachCount: 0,
};

let device;
let push;

beforeEach(async () => {
    device = createTestDevice();
    push = device.services.push;
    device.fakeApi.setResponse("getDashboard", { personal: PERSONAL_COUNTS, overview: null });
    device.fakeApi.setResponse("listReminders", { items: [buildReminder()] });
    await device.launchApp();
});

test("explains alerts without prompting at launch", () => {
    expect(screen.getByText(CARD_TITLE)).toBeOnTheScreen();
    expect(push.permissionRequestCount).toBe(0);
});

test("sends the device token after the permission is granted", async () => {
    await pressButton("Turn on alerts");

    expect(device.fakeApi.getRequests("setPushToken")[0].body).toEqual({
        pushToken: "fake-push-token",
    });
});

test("enables reminders and the background task on a device without a token", async () => {
    push.setToken(null);

    await pressButton("Turn on alerts");

    expect(push.reminders).toHaveLength(1);
    expect(device.services.backgroundTask.isRegistered).toBe(true);
});

test("falls back to the in-app list after a refusal", async () => {
    push.setRequestResult("denied");
    await pressButton("Turn on alerts");

    await deliverNotifications(device, [buildNotification()]);

    expect(screen.queryByText(CARD_TITLE)).toBeNull();
    expect(screen.getByRole("button", { name: "Notifications, 1 unread" })).toBeOnTheScreen();
});

test("stays dismissed after a restart", async () => {
    await pressButton("Not now");
    screen.unmount();

    await device.launchApp();

    expect(screen.queryByText(CARD_TITLE)).toBeNull();
});
