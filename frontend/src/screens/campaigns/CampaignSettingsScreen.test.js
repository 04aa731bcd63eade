import { pressButton, typeText } from "@kinvass/dev/testing/interactions";
import { createManagerDevice, setCampaignList } from "@kinvass/dev/testing/members";
import { buildSavedVoter } from "@kinvass/dev/testing/outreach";
import { createTestDevice } from "@kinvass/dev/testing/testDevice";
import { screen } from "@testing-library/react-native";
import { enqueueOutreach } from "../../store/outreachQueue/thunks";

const deleteCampaign = async (device) => {
    device.fakeApi.setResponse("deleteCampaign", null);
    await pressButton("Delete campaign");
    await typeText("Campaign name", "Ward 4");
    setCampaignList(device, []);
    await pressButton("Delete for everyone");
};

test("offers a volunteer leaving but not deletion", async () => {
    await createTestDevice().launchApp("CampaignSettings");

    expect(screen.getByText("Leave campaign")).toBeOnTheScreen();
    expect(screen.queryByText("Delete campaign")).not.toBeOnTheScreen();
});

test("returns to the picker after leaving", async () => {
    const device = createTestDevice();
    device.fakeApi.setResponse("leaveCampaign", null);
    await device.launchApp("CampaignSettings");
    setCampaignList(device, []);

    await pressButton("Leave campaign");
    await pressButton("Leave");

    expect(screen.getByText("No campaigns yet")).toBeOnTheScreen();
});

test("says that leaving needs a connection", async () => {
    const device = createTestDevice();
    await device.launchApp("CampaignSettings");
    await device.setOnline(false);

    await pressButton("Leave campaign");
    await pressButton("Leave");

    expect(screen.getByText("Connect to leave the campaign")).toBeOnTheScreen();
});

test("warns about unsent entries before leaving", async () => {
    const device = createTestDevice();
    await device.launchApp("CampaignSettings");
    await device.setOnline(false);
    await device.dispatchAction(
        enqueueOutreach([{ voter: buildSavedVoter(), method: "call", result: "reached" }]),
    );

    await pressButton("Leave campaign");
    await pressButton("Leave");

    expect(screen.getByRole("heading", { name: /1 entry/ })).toBeOnTheScreen();
});

test("leads the only manager to the members instead of leaving", async () => {
    await createManagerDevice().launchApp("CampaignSettings");

    await pressButton("Leave campaign");
    await pressButton("See members");

    expect(screen.getByText("Tom Okafor")).toBeOnTheScreen();
});

test("returns to the picker after deleting", async () => {
    const device = createManagerDevice();
    await device.launchApp("CampaignSettings");

    await deleteCampaign(device);

    expect(screen.getByText("No campaigns yet")).toBeOnTheScreen();
});

test("erases the campaign's saved responses after deleting", async () => {
    const device = createManagerDevice();
    const getSavedText = () => JSON.stringify(device.getStore().getState().savedResponses);
    await device.launchApp("CampaignSettings");
    expect(getSavedText()).toContain("Tom Okafor");

    await deleteCampaign(device);

    expect(getSavedText()).not.toContain("Tom Okafor");
});

test("sends no deletion before a name is typed", async () => {
    const device = createManagerDevice();
    await device.launchApp("CampaignDeletion");

    await pressButton("Delete for everyone");

    expect(device.fakeApi.getRequests("deleteCampaign")).toEqual([]);
});
