import { buildCampaign, buildUser, buildVoter } from "@kinvass/dev/testing/builders";
import { pressButton, pressControl } from "@kinvass/dev/testing/interactions";
import { advanceTime, createTestDevice } from "@kinvass/dev/testing/testDevice";
import { fireEvent, screen, within } from "@testing-library/react-native";
import { enqueueOutreach } from "../../store/outreachQueue/thunks";

const confirmSignOut = async () => {
    await pressButton("Sign out");
    const dialog = screen.getByLabelText("Sign out?");
    fireEvent.press(within(dialog).getByRole("button", { name: "Sign out" }));
    await advanceTime();
};

test.each([
    ["manager", 1],
    ["volunteer", 0],
])("gives a %s %i row to the contact matches", async (role, expectedRowCount) => {
    await createTestDevice({ campaign: buildCampaign({ role }) }).launchApp();

    await pressControl("tab", "Settings");

    expect(screen.getByRole("button", { name: "My activity" })).toBeOnTheScreen();
    expect(screen.queryAllByText("Contact matches")).toHaveLength(expectedRowCount);
});

test("shows a name that was changed on another device", async () => {
    const device = createTestDevice({ campaign: null });
    device.fakeApi.setResponse("getAccount", buildUser({ displayName: "Priya Rao" }));

    await device.launchApp("Settings");

    expect(screen.getByText("Priya Rao")).toBeOnTheScreen();
});

test("returns to the sign-in screen after a confirmed sign-out", async () => {
    await createTestDevice({ campaign: null }).launchApp("Settings");

    await confirmSignOut();

    expect(screen.getByRole("button", { name: "Sign in" })).toBeOnTheScreen();
});

test("warns about unsent entries before signing out", async () => {
    const device = createTestDevice();
    await device.launchApp("Settings");
    await device.setOnline(false);
    await device.dispatchAction(
        enqueueOutreach([{ voter: buildVoter(), method: "door", result: "no_answer" }]),
    );

    await confirmSignOut();

    expect(screen.getByText(/is sent when you sign in here again/)).toBeOnTheScreen();
});
