import { buildCampaign, buildVoter } from "@kinvass/dev/testing/builders";
import { pressButton, typeText } from "@kinvass/dev/testing/interactions";
import { createTestDevice } from "@kinvass/dev/testing/testDevice";
import { screen } from "@testing-library/react-native";
import { destinationRequested } from "../store/destination/slice";

const requestOtherCampaignWhileEditing = async () => {
    const device = createTestDevice();
    const items = [buildCampaign(), buildCampaign({ id: "campaign-2", name: "Library Bond" })];
    device.fakeApi.setResponse("listCampaigns", { items, removedCampaigns: [] });
    device.fakeApi.setResponse("getVoter", buildVoter({ claimedBy: "user-1" }));
    await device.launchApp("LogOutreach", { voterId: "voter-1" });
    await typeText("Note", "Asked about the bus");
    await device.dispatchAction(
        destinationRequested({ name: "CampaignTabs", campaignId: "campaign-2" }),
    );
};

test("retains an unsaved note when the user declines to leave for another campaign", async () => {
    await requestOtherCampaignWhileEditing();

    await pressButton("Keep editing");

    expect(screen.getByLabelText("Note")).toHaveDisplayValue("Asked about the bus");
});

test("opens the other campaign after the note is discarded", async () => {
    await requestOtherCampaignWhileEditing();

    await pressButton("Discard");

    expect(screen.getByText("Library Bond")).toBeOnTheScreen();
});
