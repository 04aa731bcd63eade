import { buildCampaign, buildVoter } from "@kinvass/dev/testing/builders";
import { pressButton, typeText } from "@kinvass/dev/testing/interactions";
import { createTestDevice } from "@kinvass/dev/testing/testDevice";
import { screen } from "@testing-library/react-native";
import { readStoredQueue } from "../../store/outreachQueue/storage";
import { enqueueOutreach } from "../../store/outreachQueue/thunks";
import { readStoredSession } from "../../store/session/storage";
import { endSession } from "../../store/session/thunks";

const BLOCKED_TITLE = "Promote another manager first";
const BLOCKING_CAMPAIGNS = [{ id: "campaign-1", name: "Ward 4" }];

const openDeletion = async (soleManagerCampaigns = []) => {
    const device = createTestDevice({ campaign: buildCampaign({ role: "manager" }) });
    device.fakeApi.setResponse("listSoleManagerCampaigns", { items: soleManagerCampaigns });
    device.fakeApi.setResponse("deleteAccount", null);
    await device.launchApp("AccountDeletion");
    return device;
};

const submitConfirmationText = async (text = "DELETE") => {
    await typeText("Type DELETE to confirm", text);
    await pressButton("Delete my account");
};

/** Returns the entries that are still stored afterwards. */
const deleteWithUnsentEntry = async ({ dispatchAction, services }) => {
    await dispatchAction(
        enqueueOutreach([{ voter: buildVoter(), method: "call", result: "refused" }]),
    );
    await submitConfirmationText();
    await pressButton("Continue");
    await pressButton("Delete");
    return (await readStoredQueue(services, "user-1")).entries;
};

test("requires the exact confirmation text", async () => {
    await openDeletion();

    await submitConfirmationText("delete");

    expect(screen.getByText("Type DELETE in capital letters.")).toBeOnTheScreen();
    expect(screen.queryByText("Delete your account?")).toBeNull();
});

test("sends no request when the dialog is cancelled", async () => {
    const { fakeApi } = await openDeletion();
    await submitConfirmationText();

    await pressButton("Cancel");

    expect(fakeApi.getRequests("deleteAccount")).toEqual([]);
});

test("ends the session after the deletion", async () => {
    const { services } = await openDeletion();
    await submitConfirmationText();

    await pressButton("Delete");

    expect(screen.getByText("Your account was deleted")).toBeOnTheScreen();
    expect(await readStoredSession(services)).toBeNull();
});

test("erases unsent entries after the deletion", async () => {
    expect(await deleteWithUnsentEntry(await openDeletion())).toEqual([]);
});

test("erases unsent entries when the session ends before the response arrives", async () => {
    const device = await openDeletion();
    device.fakeApi.setResponse("deleteAccount", async () => {
        await device.getStore().dispatch(endSession());
        return null;
    });

    expect(await deleteWithUnsentEntry(device)).toEqual([]);
});

test("keeps unsent entries when the deletion times out", async () => {
    const device = await openDeletion();
    device.fakeApi.setTimeoutError("deleteAccount");

    expect(await deleteWithUnsentEntry(device)).toHaveLength(1);
});

test("shows the last manager no form", async () => {
    await openDeletion(BLOCKING_CAMPAIGNS);

    expect(screen.getByText(BLOCKED_TITLE)).toBeOnTheScreen();
    expect(screen.queryByText("Delete my account")).toBeNull();
});

test.each([
    ["Promote a member", "Volunteers"],
    ["Delete the campaign", "Delete campaign"],
])("%s opens %s", async (buttonName, expectedHeading) => {
    await openDeletion(BLOCKING_CAMPAIGNS);

    await pressButton(buttonName);

    expect(screen.getByRole("heading", { name: expectedHeading })).toBeOnTheScreen();
});

describe("with a selected and an unselected campaign", () => {
    const selectedCampaign = buildCampaign({ role: "manager" });
    const otherCampaign = buildCampaign({ id: "campaign-2", name: "Bond", role: "manager" });
    const campaigns = [selectedCampaign, otherCampaign];

    const openRemedy = async (blockingCampaign, buttonName) => {
        const device = createTestDevice({ campaign: selectedCampaign });
        device.fakeApi.setResponse("listCampaigns", { items: campaigns, removedCampaigns: [] });
        device.fakeApi.setResponse("listSoleManagerCampaigns", { items: [blockingCampaign] });
        await device.launchApp("AccountDeletion");
        await pressButton(buttonName);
        return device;
    };

    test.each(campaigns)("returns from the members of $id", async (campaign) => {
        await openRemedy(campaign, "Promote a member");

        await pressButton("Back");

        expect(screen.getByText(BLOCKED_TITLE)).toBeOnTheScreen();
    });

    test.each(campaigns)("returns from a cancelled deletion of $id", async (campaign) => {
        await openRemedy(campaign, "Delete the campaign");

        await pressButton("Close");

        expect(screen.getByText(BLOCKED_TITLE)).toBeOnTheScreen();
    });

    test.each(campaigns)("shows the form after the deletion of $id", async (campaign) => {
        const { fakeApi } = await openRemedy(campaign, "Delete the campaign");
        const items = campaigns.filter(({ id }) => id !== campaign.id);
        fakeApi.setResponse("deleteCampaign", null);
        fakeApi.setResponse("listCampaigns", { items, removedCampaigns: [] });
        fakeApi.setResponse("listSoleManagerCampaigns", { items: [] });
        await typeText("Campaign name", campaign.name);

        await pressButton("Delete for everyone");

        expect(screen.getByText("Delete my account")).toBeOnTheScreen();
    });

    test("lists the members of the unselected campaign", async () => {
        const { fakeApi } = await openRemedy(otherCampaign, "Promote a member");

        const { pathParams } = fakeApi.getRequests("listMembers").at(-1);
        expect(pathParams).toEqual({ campaignId: otherCampaign.id });
    });

    test("has Settings beneath it after the campaign has changed", async () => {
        await openRemedy(otherCampaign, "Promote a member");
        await pressButton("Back");

        await pressButton("Back");

        expect(screen.getByRole("heading", { name: "Settings" })).toBeOnTheScreen();
    });
});

test("shows the remedies when the server refuses a user who became the last manager", async () => {
    const { fakeApi } = await openDeletion();
    fakeApi.setError("deleteAccount", { status: 409, errorCode: "last_manager", message: "No." });
    fakeApi.setResponse("listSoleManagerCampaigns", { items: BLOCKING_CAMPAIGNS });
    await submitConfirmationText();

    await pressButton("Delete");

    expect(screen.getByText(BLOCKED_TITLE)).toBeOnTheScreen();
});

test("asks for a connection while offline", async () => {
    const device = createTestDevice({ campaign: null });
    device.fakeApi.setReachable(false);

    await device.launchApp("AccountDeletion");

    expect(screen.getByText("Connect to delete your account")).toBeOnTheScreen();
});
