import { createTestDevice } from "@kinvass/dev/testing/testDevice";
import { screen } from "@testing-library/react-native";
import { readStoredSession } from "./storage";
import { signOut } from "./thunks";

const launchSignedIn = async () => {
    const device = createTestDevice();
    device.fakeApi.setResponse("signOut", null);
    await device.launchApp();
    return device;
};

const getRevokedTokens = ({ fakeApi }) => fakeApi.getRequests("signOut").map(({ token }) => token);

const readAllStoredText = async ({ storage }) =>
    JSON.stringify(await storage.multiGet(await storage.getAllKeys()));

test("sign-out revokes the token once", async () => {
    const device = await launchSignedIn();

    await device.dispatchAction(signOut());
    screen.unmount();
    await device.launchApp();

    expect(getRevokedTokens(device)).toEqual(["token-1"]);
});

test("an offline sign-out deletes the stored session at once", async () => {
    const device = await launchSignedIn();
    await device.setOnline(false);

    await device.dispatchAction(signOut());

    expect(await readStoredSession(device.services)).toBeNull();
});

test("an offline sign-out revokes the token after reconnecting", async () => {
    const device = await launchSignedIn();
    await device.setOnline(false);
    await device.dispatchAction(signOut());

    await device.setOnline(true);

    expect(getRevokedTokens(device)).toEqual(["token-1"]);
});

test("sign-out erases the cached campaign", async () => {
    const device = await launchSignedIn();
    expect(await readAllStoredText(device.services)).toContain("campaign-1");

    await device.dispatchAction(signOut());

    expect(await readAllStoredText(device.services)).not.toContain("campaign-1");
});

test("a revoked token leads to the sign-in screen with the server's message", async () => {
    const device = createTestDevice({ campaign: null });
    const error = { status: 401, errorCode: "invalid_session", message: "You were signed out." };
    device.fakeApi.setError("listCampaigns", error);

    await device.launchApp();

    expect(screen.getByRole("button", { name: "Sign in" })).toBeOnTheScreen();
    expect(screen.getByText(error.message)).toBeOnTheScreen();
});

test("an unreadable stored session leads to the sign-in screen", async () => {
    const device = createTestDevice({ user: null });
    await device.services.secureStorage.setItem("session", "{");

    await device.launchApp();

    expect(screen.getByRole("button", { name: "Sign in" })).toBeOnTheScreen();
});
