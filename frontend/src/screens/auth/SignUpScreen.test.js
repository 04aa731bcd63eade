import { buildUser } from "@kinvass/dev/testing/builders";
import { pressButton, typeText } from "@kinvass/dev/testing/interactions";
import { createTestDevice } from "@kinvass/dev/testing/testDevice";
import { screen } from "@testing-library/react-native";
import { readStoredSession } from "../../store/session/storage";

const submitSignUp = async (device, password = "correct horse") => {
    await device.launchApp();
    await typeText("E-mail", "priya@example.org");
    await pressButton("Create an account");
    await typeText("Your name", "Priya Nair");
    await typeText("Password", password);
    await pressButton("Create account");
};

test("submits the e-mail address that was typed on the sign-in screen", async () => {
    const device = createTestDevice({ user: null });

    await submitSignUp(device);

    expect(device.fakeApi.getRequests("signUp")[0].body).toEqual({
        displayName: "Priya Nair",
        email: "priya@example.org",
        password: "correct horse",
    });
});

test("stores the new session in secure storage", async () => {
    const device = createTestDevice({ user: null });
    const session = { token: "token-2", user: buildUser() };
    device.fakeApi.setResponse("signUp", session);

    await submitSignUp(device);

    expect(await readStoredSession(device.services)).toEqual(session);
});

test("rejects a password of 7 characters without a request", async () => {
    const device = createTestDevice({ user: null });

    await submitSignUp(device, "1234567");

    expect(screen.getByText("Use at least 8 characters.")).toBeOnTheScreen();
    expect(device.fakeApi.getRequests("signUp")).toEqual([]);
});

test("shows the server's field error for a taken address", async () => {
    const device = createTestDevice({ user: null });
    device.fakeApi.setError("signUp", { status: 409, fieldErrors: { email: "Already taken." } });

    await submitSignUp(device);

    expect(screen.getByText("Already taken.")).toBeOnTheScreen();
});
