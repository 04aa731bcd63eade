import { buildCampaign } from "@kinvass/dev/testing/builders";
import { pressButton } from "@kinvass/dev/testing/interactions";
import { setCampaignList } from "@kinvass/dev/testing/members";
import { createTestDevice } from "@kinvass/dev/testing/testDevice";
import { screen } from "@testing-library/react-native";
import { api } from "../../api";
import { selectCurrentCampaign } from "../../store/campaigns/slice";

const REMOVAL_TEXT = "You were removed from this campaign";
const OTHER_CAMPAIGN = buildCampaign({ id: "campaign-2", name: "Library Bond", elections: [] });

const syncCampaigns = (device, items, removedCampaigns) => {
    setCampaignList(device, items, removedCampaigns);
    return device.dispatchAction(api.util.invalidateTags(["campaigns"]));
};

test("offers both actions when the user has no campaign", async () => {
    await createTestDevice({ campaign: null }).launchApp();

    expect(screen.getByRole("button", { name: "Join with code" })).toBeOnTheScreen();
    expect(screen.getByRole("button", { name: "Create campaign" })).toBeOnTheScreen();
});

test("shows each campaign's next election and role", async () => {
    await createTestDevice().launchApp("CampaignPicker");

    expect(screen.getByRole("button", { name: /Ward 4/ })).toHaveTextContent(
        /General election in 18 daysVolunteer/,
    );
});

test("switches to the pressed campaign", async () => {
    const device = createTestDevice();
    setCampaignList(device, [buildCampaign(), OTHER_CAMPAIGN]);
    await device.launchApp("CampaignPicker");

    await pressButton(/Library Bond/);

    expect(selectCurrentCampaign(device.getStore().getState())).toEqual(OTHER_CAMPAIGN);
});

test("returns to the tabs when the open campaign is pressed", async () => {
    await createTestDevice().launchApp("CampaignPicker");

    await pressButton(/Ward 4/);

    expect(screen.getByRole("tab", { name: "Dashboard" })).toBeOnTheScreen();
});

test("loads the campaigns when Retry is pressed after a timeout", async () => {
    const device = createTestDevice({ campaign: null });
    device.fakeApi.setTimeoutError("listCampaigns");
    await device.launchApp();
    setCampaignList(device, [OTHER_CAMPAIGN]);

    await pressButton("Retry");

    expect(screen.getByText("Library Bond")).toBeOnTheScreen();
});

test("reports the removal from the open campaign", async () => {
    const device = createTestDevice();
    await device.launchApp();

    await syncCampaigns(device, [], [buildCampaign()]);

    expect(screen.getByText(REMOVAL_TEXT)).toBeOnTheScreen();
});

test("reports the removal from another campaign in a toast", async () => {
    const device = createTestDevice();
    setCampaignList(device, [buildCampaign(), OTHER_CAMPAIGN]);
    await device.launchApp();

    await syncCampaigns(device, [buildCampaign()], [OTHER_CAMPAIGN]);

    expect(screen.getByText(`Library Bond: ${REMOVAL_TEXT}`)).toBeOnTheScreen();
});

test("keeps a dismissed removal notice hidden after a sync", async () => {
    const device = createTestDevice({ campaign: null });
    setCampaignList(device, [], [OTHER_CAMPAIGN]);
    await device.launchApp();

    await pressButton("Dismiss notice");
    await syncCampaigns(device, [], [OTHER_CAMPAIGN]);

    expect(screen.queryByText(REMOVAL_TEXT)).not.toBeOnTheScreen();
});

test("reports a campaign that another manager deleted", async () => {
    const device = createTestDevice();
    await device.launchApp();

    await syncCampaigns(device, []);

    expect(screen.getByText("Ward 4 is no longer available")).toBeOnTheScreen();
});
