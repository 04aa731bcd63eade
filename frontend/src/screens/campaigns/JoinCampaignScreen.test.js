import { buildCampaign, buildUser } from "@kinvass/dev/testing/builders";
import { pressButton, typeText } from "@kinvass/dev/testing/interactions";
import { setCampaignList } from "@kinvass/dev/testing/members";
import { advanceTime, createTestDevice } from "@kinvass/dev/testing/testDevice";
import { act, screen } from "@testing-library/react-native";
import { startSession } from "../../store/session/thunks";

const submitCode = async () => {
    await typeText("Invite code", "K7M4QX");
    await pressButton("Join campaign");
};

test.each([
    ["a new campaign", null],
    ["the open campaign", buildCampaign()],
])("opens the tabs after joining %s", async (description, campaign) => {
    const device = createTestDevice({ campaign });
    await device.launchApp("JoinCampaign");
    device.fakeApi.setResponse("joinCampaign", buildCampaign());
    setCampaignList(device, [buildCampaign()]);

    await submitCode();

    expect(screen.getByRole("tab", { name: "Dashboard" })).toBeOnTheScreen();
});

test("ignores a campaign list that was requested before the join", async () => {
    const device = createTestDevice({ campaign: null });
    const listResolvers = [];
    device.fakeApi.setResponse(
        "listCampaigns",
        () => new Promise((resolve) => listResolvers.push(resolve)),
    );
    device.fakeApi.setResponse("joinCampaign", buildCampaign());
    await device.launchApp("JoinCampaign");
    await submitCode();

    listResolvers[0]({ items: [], removedCampaigns: [] });
    await advanceTime();

    expect(screen.getByRole("tab", { name: "Dashboard" })).toBeOnTheScreen();
});

test("shows the server's refusal beside the field", async () => {
    const device = createTestDevice({ campaign: null });
    const fieldErrors = { inviteCode: "No campaign has that code." };
    device.fakeApi.setError("joinCampaign", { status: 404, fieldErrors });
    await device.launchApp("JoinCampaign");

    await submitCode();

    expect(screen.getByText(fieldErrors.inviteCode)).toBeOnTheScreen();
});

test("takes the code from a pasted invitation", async () => {
    await createTestDevice({ campaign: null }).launchApp("JoinCampaign");

    await typeText("Invite code", "Volunteer with Ward 4, or open kinvass://join/K7M4QX");

    expect(screen.getByLabelText("Invite code")).toHaveDisplayValue("K7M4QX");
});

test("keeps the code of a link that was opened before sign-in", async () => {
    const device = createTestDevice({ user: null, campaign: null });
    device.services.links.setInitialUrl("kinvass://join/K7M4QX");
    await device.launchApp();

    await device.dispatchAction(startSession({ token: "token-1", user: buildUser() }));

    expect(screen.getByLabelText("Invite code")).toHaveDisplayValue("K7M4QX");
});

test("fills in the code of a link that arrives while the screen is open", async () => {
    const device = createTestDevice({ campaign: null });
    await device.launchApp("JoinCampaign");

    act(() => device.services.links.emitUrl("kinvass://join/B2C3D4"));
    await advanceTime();

    expect(screen.getByLabelText("Invite code")).toHaveDisplayValue("B2C3D4");
});
