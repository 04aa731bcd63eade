import { buildUser } from "@kinvass/dev/testing/builders";
import { pressButton, typeText } from "@kinvass/dev/testing/interactions";
import { createTestDevice } from "@kinvass/dev/testing/testDevice";
import { screen } from "@testing-library/react-native";

const EMAIL = "priya@example.org";

const openCodeForm = async (buttonName = "Send code") => {
    const device = createTestDevice({ user: null });
    device.fakeApi.setResponse("requestResetCode", null);
    await device.launchApp();
    await pressButton("Forgot password?");
    await typeText("E-mail", EMAIL);
    await pressButton(buttonName);
    return device;
};

const submitCode = async () => {
    await typeText("Code", "K7M4QXAB");
    await typeText("New password", "battery staple");
    await pressButton("Save and sign in");
};

test("signs the user in after a reset", async () => {
    const { fakeApi } = await openCodeForm();
    fakeApi.setResponse("resetPassword", { token: "token-2", user: buildUser() });

    await submitCode();

    expect(fakeApi.getRequests("resetPassword")[0].body).toEqual({
        email: EMAIL,
        resetCode: "K7M4QXAB",
        password: "battery staple",
    });
    expect(screen.getByText("Your campaigns")).toBeOnTheScreen();
});

test("shows the field error for a wrong code and keeps the password", async () => {
    const { fakeApi } = await openCodeForm();
    fakeApi.setError("resetPassword", { status: 422, fieldErrors: { resetCode: "Wrong code." } });

    await submitCode();

    expect(screen.getByText("Wrong code.")).toBeOnTheScreen();
    expect(screen.getByLabelText("New password")).toHaveDisplayValue("battery staple");
});

test("requests another code for the same address", async () => {
    const { fakeApi } = await openCodeForm();

    await pressButton("Send a new code");

    const emails = fakeApi.getRequests("requestResetCode").map(({ body }) => body.email);
    expect(emails).toEqual([EMAIL, EMAIL]);
});

test("requests no code when the user already has one", async () => {
    const { fakeApi } = await openCodeForm("I already have a code");

    expect(screen.getByLabelText("Code")).toBeOnTheScreen();
    expect(fakeApi.getRequests("requestResetCode")).toEqual([]);
});
