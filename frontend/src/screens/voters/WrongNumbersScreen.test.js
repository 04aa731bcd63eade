import { buildCampaign, buildPage, buildVoter } from "@kinvass/dev/testing/builders";
import { pressButton } from "@kinvass/dev/testing/interactions";
import { createTestDevice } from "@kinvass/dev/testing/testDevice";
import { screen } from "@testing-library/react-native";

const REPORT = {
    id: "report-1",
    phoneE164: "+12025550143",
    voter: buildVoter(),
    reportedByName: "Tom Okafor",
    reportedAt: "2027-10-09T16:00:00Z",
    note: "",
};

const openWrongNumbers = async () => {
    const device = createTestDevice({ campaign: buildCampaign({ role: "manager" }) });
    device.fakeApi.setResponse("listWrongNumbers", buildPage([REPORT]));
    await device.launchApp("WrongNumbers");
    return device;
};

test("confirms the report when the removal is confirmed", async () => {
    const { fakeApi } = await openWrongNumbers();

    await pressButton("Remove (202) 555-0143");
    await pressButton("Remove number");

    expect(fakeApi.getRequests("confirmWrongNumber")[0].pathParams).toEqual({
        reportId: "report-1",
    });
});

test("refreshes the list after a rejection", async () => {
    const { fakeApi } = await openWrongNumbers();
    fakeApi.setResponse("rejectWrongNumber", null);
    fakeApi.setResponse("listWrongNumbers", buildPage([]));

    await pressButton("Keep (202) 555-0143");

    expect(screen.getByText("No wrong numbers to review")).toBeOnTheScreen();
});
