import { pressButton, pressControl } from "@kinvass/dev/testing/interactions";
import { advanceTime, createTestDevice } from "@kinvass/dev/testing/testDevice";
import { act, screen } from "@testing-library/react-native";
import { readStoredSession } from "../../store/session/storage";

const SWITCH_NAME = /^Lock with/;
const NOT_ENROLLED = { isAvailable: false, unavailableReason: "not_enrolled" };

const getSwitch = () => screen.getByRole("switch", { name: SWITCH_NAME });
const toggleLock = () => pressControl("switch", SWITCH_NAME);

const openSettings = async (capability) => {
    const device = createTestDevice({ campaign: null });
    device.services.biometrics.setCapability(capability);
    await device.launchApp("Settings");
    return device.services;
};

test("names the device's biometric method", async () => {
    await openSettings({ methodName: "fingerprint" });

    expect(screen.getByText("Lock with fingerprint")).toBeOnTheScreen();
});

test("stores the setting with the token after a successful scan", async () => {
    const services = await openSettings();

    await toggleLock();

    expect(getSwitch()).toBeChecked();
    expect(await readStoredSession(services)).toMatchObject({
        token: "token-1",
        isLockEnabled: true,
    });
});

test("stays off after a failed scan", async () => {
    const services = await openSettings();
    services.biometrics.setResult("failure");

    await toggleLock();

    expect(getSwitch()).not.toBeChecked();
    expect(screen.getByText(/didn't recognize you/)).toBeOnTheScreen();
});

test("stays off when secure storage rejects the write", async () => {
    const services = await openSettings();
    jest.spyOn(services.secureStorage, "setItem").mockRejectedValue(new Error("Keychain error"));

    await toggleLock();

    expect(getSwitch()).not.toBeChecked();
    expect(screen.getByText("Something went wrong. Try again.")).toBeOnTheScreen();
});

test.each([
    ["success", false],
    ["unavailable", false],
    ["cancel", true],
])("turning off with result=%s stores isLockEnabled=%s", async (result, isLockEnabled) => {
    const services = await openSettings();
    await toggleLock();
    services.biometrics.setResult(result);

    await toggleLock();

    expect(await readStoredSession(services)).toMatchObject({ isLockEnabled });
});

test("is disabled, with the reason, on a device without a sensor", async () => {
    await openSettings({ isAvailable: false, unavailableReason: "no_hardware" });

    expect(getSwitch()).toBeDisabled();
    expect(screen.getByText("This phone has no face or fingerprint sensor.")).toBeOnTheScreen();
});

test("links to the system settings when nothing is enrolled", async () => {
    const services = await openSettings(NOT_ENROLLED);

    await pressButton("Open settings");

    expect(services.links.settingsOpenCount).toBe(1);
});

test("becomes enabled when the user returns from enrolling", async () => {
    const services = await openSettings(NOT_ENROLLED);
    act(() => services.appState.setState("background"));
    services.biometrics.setCapability({ isAvailable: true });

    act(() => services.appState.setState("active"));
    await advanceTime();

    expect(getSwitch()).toBeEnabled();
});
