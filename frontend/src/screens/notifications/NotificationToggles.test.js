import { pressButton, pressControl } from "@kinvass/dev/testing/interactions";
import { advanceTime, createTestDevice } from "@kinvass/dev/testing/testDevice";
import { act, screen } from "@testing-library/react-native";

let device;

const getSwitch = (name) => screen.getByRole("switch", { name });

beforeEach(() => {
    device = createTestDevice({ campaign: null });
    device.fakeApi.setResponse("getNotificationSettings", { mutedTypes: ["election_update"] });
});

test("shows the server's settings with no campaign selected", async () => {
    await device.launchApp("Settings");

    expect(getSwitch("New tasks")).toBeChecked();
    expect(getSwitch("Election updates")).not.toBeChecked();
});

test("shows the new value while its request is pending", async () => {
    device.fakeApi.setResponse("updateNotificationSetting", () => new Promise(() => {}));
    await device.launchApp("Settings");

    await pressControl("switch", "Tasks due");

    const [request] = device.fakeApi.getRequests("updateNotificationSetting");
    expect(request.body).toEqual({ type: "task_due", isEnabled: false });
    expect(getSwitch("Tasks due")).not.toBeChecked();
});

test("restores the value when its request fails", async () => {
    device.fakeApi.setTimeoutError("updateNotificationSetting");
    await device.launchApp("Settings");

    await pressControl("switch", "Tasks due");

    expect(screen.getByText("Connect to change notifications")).toBeOnTheScreen();
    expect(getSwitch("Tasks due")).toBeChecked();
});

test("loads the settings again after an error", async () => {
    device.fakeApi.setError("getNotificationSettings", { status: 500 });
    await device.launchApp("Settings");
    device.fakeApi.setResponse("getNotificationSettings", { mutedTypes: [] });

    await pressButton("Retry");

    expect(getSwitch("New tasks")).toBeChecked();
});

test("links to the system settings when the permission is denied", async () => {
    device.services.push.setPermission("denied");
    await device.launchApp("Settings");

    await pressButton("Phone settings");

    expect(device.services.links.settingsOpenCount).toBe(1);
});

test("registers after the permission is granted in the system settings", async () => {
    const { appState, push } = device.services;
    push.setPermission("denied");
    await device.launchApp("Settings");

    act(() => appState.setState("background"));
    push.setPermission("granted");
    act(() => appState.setState("active"));
    await advanceTime();

    expect(push.isRegistered).toBe(true);
    expect(screen.queryByText(/Alerts are off/)).toBeNull();
});
