import { buildCampaign } from "@kinvass/dev/testing/builders";
import { pressButton, typeText } from "@kinvass/dev/testing/interactions";
import {
    buildMember,
    createManagerDevice,
    setCampaignList,
    setOtherMembers,
} from "@kinvass/dev/testing/members";
import { createTestDevice } from "@kinvass/dev/testing/testDevice";
import { screen } from "@testing-library/react-native";
import QRCode from "react-native-qrcode-svg";

const openMembers = async (otherMembers = [buildMember()]) => {
    const device = createManagerDevice();
    setOtherMembers(device, otherMembers);
    await device.launchApp("MemberList");
    return device;
};

const setCampaignChange = (device, operationName, overrides) => {
    const campaign = buildCampaign({ role: "manager", ...overrides });
    device.fakeApi.setResponse(operationName, campaign);
    setCampaignList(device, [campaign]);
};

test.each([
    [{ claimCount: 34, outreachCount: 1640 }, "34 claimed · 1,640 logged"],
    [{ joinedAt: "2027-10-15T14:00:00Z" }, "Joined today"],
])("describes a member with %j as %s", async (overrides, expectedText) => {
    await openMembers([buildMember(overrides)]);

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

test("searches names in any order without accents", async () => {
    await openMembers([buildMember({ displayName: "Lucía Vega" })]);

    await typeText("Search members", "vega lucia");

    expect(screen.getByText("Lucía Vega")).toBeOnTheScreen();
    expect(screen.queryByText("Priya Nair")).not.toBeOnTheScreen();
});

test("shares the invite link", async () => {
    const device = await openMembers();

    await pressButton("Share");

    expect(device.services.sharing.sharedTexts[0]).toContain("kinvass://join/K7M4QX");
});

test("encodes the invite link in the QR code", async () => {
    await openMembers();

    await pressButton("Show QR code");

    expect(screen.UNSAFE_getByType(QRCode).props.value).toBe("kinvass://join/K7M4QX");
});

test("shows the regenerated code", async () => {
    const device = await openMembers();
    setCampaignChange(device, "regenerateInviteCode", { inviteCode: "B2C3D4" });

    await pressButton("More options");
    await pressButton("Get a new invite code");
    await pressButton("Replace code");

    expect(screen.getByText("B2C3D4")).toBeOnTheScreen();
});

test("replaces the code with a notice after joining is closed", async () => {
    const device = await openMembers();
    setCampaignChange(device, "setJoining", { isJoiningOpen: false });

    await pressButton("More options");
    await pressButton("Close joining");

    expect(device.fakeApi.getRequests("setJoining")[0].body).toEqual({ isJoiningOpen: false });
    expect(screen.getByText("Joining is closed")).toBeOnTheScreen();
});

test("promotes a volunteer after a confirmation", async () => {
    const device = await openMembers();

    await pressButton(/Tom Okafor/);
    await pressButton("Make manager");
    await pressButton("Promote");

    expect(device.fakeApi.getRequests("setMemberRole")).toMatchObject([
        { pathParams: { memberId: "user-2" }, body: { role: "manager" } },
    ]);
});

test("disables the demotion of the only manager", async () => {
    await openMembers();

    await pressButton(/Priya Nair/);

    expect(screen.getByRole("button", { name: /Make volunteer/ })).toBeDisabled();
});

test("warns that a removal changes the invite code", async () => {
    await openMembers();

    await pressButton(/Tom Okafor/);
    await pressButton("Remove from campaign");

    expect(screen.getByText(/The invite code changes too/)).toBeOnTheScreen();
});

test("sends no removal when the confirmation is cancelled", async () => {
    const device = await openMembers();

    await pressButton(/Tom Okafor/);
    await pressButton("Remove from campaign");
    await pressButton("Cancel");

    expect(device.fakeApi.getRequests("removeMember")).toEqual([]);
});

test("counts a removed member only after restoring them", async () => {
    const device = await openMembers([buildMember({ status: "removed" })]);
    expect(screen.getByText("1 member")).toBeOnTheScreen();
    device.fakeApi.setResponse("restoreMember", null);
    setOtherMembers(device, [buildMember()]);

    await pressButton(/Tom Okafor/);
    await pressButton("Restore as volunteer");

    expect(screen.getByText("2 members")).toBeOnTheScreen();
});

test("tells a volunteer that the screen is for managers", async () => {
    await createTestDevice().launchApp("MemberList");

    expect(screen.getByText("For managers only")).toBeOnTheScreen();
});
