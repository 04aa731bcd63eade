import { buildVoter } from "@kinvass/dev/testing/builders";
import { pressButton, pressControl } from "@kinvass/dev/testing/interactions";
import { createTestDevice } from "@kinvass/dev/testing/testDevice";
import { screen } from "@testing-library/react-native";
import { signOut } from "../store/session/thunks";

describe("the toast that retries a failed submission", () => {
    let device;

    const queryErrorToast = () => screen.queryByText(/^This wasn't saved/);

    beforeEach(async () => {
        device = createTestDevice();
        device.fakeApi.setResponse("getVoter", buildVoter({ claimedBy: "user-1" }));
        await device.launchApp("LogOutreach", { voterId: "voter-1", method: "call" });
        await pressControl("radio", "No answer");
        device.services.storage.setWriteError(new Error("disk full"));
        await pressButton("Save");
        device.services.storage.setWriteError(null);
    });

    test("is shown", () => {
        expect(queryErrorToast()).toBeOnTheScreen();
    });

    test("is withdrawn by the next submission, which it would duplicate", async () => {
        await pressButton("Save");

        expect(queryErrorToast()).not.toBeOnTheScreen();
    });

    test("is withdrawn at sign-out, so that the next user cannot send it", async () => {
        await device.dispatchAction(signOut());

        expect(queryErrorToast()).not.toBeOnTheScreen();
    });
});
