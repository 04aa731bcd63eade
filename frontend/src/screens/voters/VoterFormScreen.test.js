import { buildCampaign, buildVoter } from "@kinvass/dev/testing/builders";
import { pressButton, typeText } from "@kinvass/dev/testing/interactions";
import { createTestDevice } from "@kinvass/dev/testing/testDevice";
import { screen } from "@testing-library/react-native";

const openForm = async (params) => {
    const device = createTestDevice({ campaign: buildCampaign({ role: "manager" }) });
    device.fakeApi.setResponse("getVoter", buildVoter());
    await device.launchApp("VoterForm", params);
    return device;
};

test("requires a last name", async () => {
    await openForm();

    await pressButton("Save");

    expect(screen.getByText("This is required.")).toBeOnTheScreen();
});

test("opens the added voter", async () => {
    const device = await openForm();
    device.fakeApi.setResponse("createVoter", buildVoter());
    await typeText("Last name", "Ruiz");

    await pressButton("Save");

    expect(screen.getByRole("heading", { name: "Elena Ruiz" })).toBeOnTheScreen();
});

test("sends the unchanged fields with an edit", async () => {
    const device = await openForm({ voterId: "voter-1" });
    await typeText("Precinct", "4-B");

    await pressButton("Save");

    expect(device.fakeApi.getRequests("updateVoter")[0].body).toMatchObject({
        lastName: "Ruiz",
        phone: "(202) 555-0143",
        precinct: "4-B",
    });
});
