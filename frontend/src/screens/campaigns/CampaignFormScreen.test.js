import { buildCampaign } from "@kinvass/dev/testing/builders";
import { pressButton, pressControl, typeText } from "@kinvass/dev/testing/interactions";
import { createManagerDevice } from "@kinvass/dev/testing/members";
import { createTestDevice } from "@kinvass/dev/testing/testDevice";
import { Picker } from "@react-native-picker/picker";
import { fireEvent, screen } from "@testing-library/react-native";

const openNewCampaign = async ({ regionCode = "US", timeZone = "America/New_York" } = {}) => {
    const device = createTestDevice({ campaign: null });
    device.services.locale.setRegionCode(regionCode);
    device.services.locale.setTimeZone(timeZone);
    await device.launchApp("CampaignForm");
    await typeText("Campaign name", "Ward 4");
    return device;
};

const submitNewCampaign = async (device) => {
    await pressButton("Create");
    return device.fakeApi.getRequests("createCampaign")[0]?.body;
};

test("submits a device's time zone alias and derives the missing region", async () => {
    const device = await openNewCampaign({ regionCode: null, timeZone: "Asia/Calcutta" });

    const body = await submitNewCampaign(device);

    expect(body).toMatchObject({ name: "Ward 4", regionCode: "IN", timeZone: "Asia/Calcutta" });
});

test("Retry after a timeout repeats the clientId", async () => {
    const device = await openNewCampaign();
    device.fakeApi.setTimeoutError("createCampaign");
    await pressButton("Create");

    await pressButton("Retry");

    const clientIds = device.fakeApi.getRequests("createCampaign").map(({ body }) => body.clientId);
    expect(clientIds).toEqual([expect.any(String), clientIds[0]]);
});

test("asks for the country when the device gives no hint", async () => {
    const device = await openNewCampaign({ regionCode: null, timeZone: "UTC" });

    const body = await submitNewCampaign(device);

    expect(body).toBeUndefined();
    expect(screen.getByText("Choose a country.")).toBeOnTheScreen();
});

test("selects the only time zone of the chosen country", async () => {
    const device = await openNewCampaign();

    await pressButton(/^Country/);
    await typeText("Search countries", "irel");
    await pressControl("radio", "Ireland");

    const body = await submitNewCampaign(device);
    expect(body).toMatchObject({ regionCode: "IE", timeZone: "Europe/Dublin" });
});

test("submits the time zone chosen in the native picker", async () => {
    const device = await openNewCampaign();

    await pressButton(/^Time zone/);
    fireEvent(screen.UNSAFE_getAllByType(Picker)[0], "valueChange", "America/Denver");
    await pressButton("Done");

    expect(await submitNewCampaign(device)).toMatchObject({ timeZone: "America/Denver" });
});

test("keeps the stored region, not the device's, when editing", async () => {
    const region = { regionCode: "NO", timeZone: "Europe/Oslo" };
    const device = createManagerDevice(region);
    device.fakeApi.setResponse("updateCampaign", buildCampaign({ role: "manager" }));
    await device.launchApp("CampaignForm", { campaignId: "campaign-1" });

    await typeText("Campaign name", "Ward 5");
    await pressButton("Save");

    const [{ body }] = device.fakeApi.getRequests("updateCampaign");
    expect(body).toEqual({ name: "Ward 5", ...region });
});
