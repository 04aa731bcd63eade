import { pressButton } from "@kinvass/dev/testing/interactions";
import { acceptOutreach, buildSavedVoter } from "@kinvass/dev/testing/outreach";
import { advanceTime, createTestDevice } from "@kinvass/dev/testing/testDevice";
import { fireEvent, screen, within } from "@testing-library/react-native";
import { enqueueOutreach } from "../store/outreachQueue/thunks";

const DRAFT = { voter: buildSavedVoter(), method: "door", result: "no_answer" };

let device;

const signOut = async () => {
    await pressButton("Sign out");
    const dialog = screen.getByLabelText("Sign out?");
    fireEvent.press(within(dialog).getByRole("button", { name: "Sign out" }));
    await advanceTime();
};

beforeEach(async () => {
    device = createTestDevice();
    acceptOutreach(device.fakeApi);
    await device.launchApp("Settings");
    await device.dispatchAction(enqueueOutreach([DRAFT], { holdMs: 5000 }));
});

test("sends a held entry before signing out", async () => {
    await signOut();

    expect(device.fakeApi.getRequests("createOutreach")).toHaveLength(1);
    expect(screen.getByRole("button", { name: "Sign in" })).toBeOnTheScreen();
});

test("warns about the entry that cannot be sent offline", async () => {
    await device.setOnline(false);

    await signOut();

    expect(screen.getByText("1 entry hasn't been sent")).toBeOnTheScreen();
});
