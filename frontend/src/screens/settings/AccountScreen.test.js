import { buildUser } from "@kinvass/dev/testing/builders";
import { pressButton, typeText } from "@kinvass/dev/testing/interactions";
import { createTestDevice } from "@kinvass/dev/testing/testDevice";
import { screen } from "@testing-library/react-native";
import { enableLock } from "../../store/lock/thunks";
import { readStoredSession } from "../../store/session/storage";

const openAccount = async () => {
    const device = createTestDevice({ campaign: null });
    device.fakeApi.setResponse("updateAccount", ({ body }) => buildUser(body));
    await device.launchApp("Account");
    return device;
};

const saveName = async (displayName) => {
    await typeText("Your name", displayName);
    await pressButton("Save");
};

const submitPasswordChange = async () => {
    await pressButton("Change password");
    await typeText("Current password", "correct horse");
    await typeText("New password", "battery staple");
    await pressButton("Save password");
};

test("stores a changed name for the next launch", async () => {
    const { services } = await openAccount();

    await saveName("Priya Rao");

    expect((await readStoredSession(services)).user.displayName).toBe("Priya Rao");
});

test("keeps the lock enabled when the name changes", async () => {
    const { services, dispatchAction } = await openAccount();
    await dispatchAction(enableLock());

    await saveName("Priya Rao");

    expect((await readStoredSession(services)).isLockEnabled).toBe(true);
});

test("sends both passwords and confirms the change", async () => {
    const { fakeApi } = await openAccount();
    fakeApi.setResponse("changePassword", null);

    await submitPasswordChange();

    expect(fakeApi.getRequests("changePassword")[0].body).toEqual({
        currentPassword: "correct horse",
        newPassword: "battery staple",
    });
    expect(screen.getByText("Password changed")).toBeOnTheScreen();
});

test("stays signed in after a wrong current password", async () => {
    const { fakeApi, services } = await openAccount();
    fakeApi.setError("changePassword", {
        status: 422,
        errorCode: "invalid_credentials",
        fieldErrors: { currentPassword: "Wrong password." },
    });

    await submitPasswordChange();

    expect(screen.getByText("Wrong password.")).toBeOnTheScreen();
    expect((await readStoredSession(services)).token).toBe("token-1");
});
