import { buildUser } from "@kinvass/dev/testing/builders";
import { pressButton, typeText } from "@kinvass/dev/testing/interactions";
import { createTestDevice } from "@kinvass/dev/testing/testDevice";
import { screen } from "@testing-library/react-native";

const submitCredentials = async (device) => {
    await device.launchApp();
    await typeText("E-mail", "priya@example.org");
    await typeText("Password", "correct horse");
    await pressButton("Sign in");
};

test("opens the campaign picker after a successful sign-in", async () => {
    const device = createTestDevice({ user: null });
    device.fakeApi.setResponse("signIn", { token: "token-1", user: buildUser() });

    await submitCredentials(device);

    expect(screen.getByText("Your campaigns")).toBeOnTheScreen();
});

test("shows the server's field error for wrong credentials", async () => {
    const device = createTestDevice({ user: null });
    device.fakeApi.setError("signIn", { status: 401, fieldErrors: { password: "No match." } });

    await submitCredentials(device);

    expect(screen.getByText("No match.")).toBeOnTheScreen();
});

test("repeats the request when Retry is pressed after a timeout", async () => {
    const device = createTestDevice({ user: null });
    device.fakeApi.setTimeoutError("signIn");
    await submitCredentials(device);

    await pressButton("Retry");

    expect(device.fakeApi.getRequests("signIn")).toHaveLength(2);
});

test("sends no request while a field is empty", async () => {
    const device = createTestDevice({ user: null });
    await device.launchApp();

    await pressButton("Sign in");

    expect(screen.getAllByText("This is required.")).toHaveLength(2);
    expect(device.fakeApi.getRequests("signIn")).toEqual([]);
});

test("mentions the invite when an invite link opened the app", async () => {
    const device = createTestDevice({ user: null });
    device.services.links.setInitialUrl("kinvass://join/K7M4QX");

    await device.launchApp();

    expect(screen.getByText(/You've been invited/)).toBeOnTheScreen();
});
