import { buildElection } from "@kinvass/dev/testing/builders";
import { pressButton, pressControl, typeText } from "@kinvass/dev/testing/interactions";
import { createManagerDevice } from "@kinvass/dev/testing/members";
import { screen } from "@testing-library/react-native";
import { BULK_WRITE_TIMEOUT_MS } from "../../api/bulkWriteEndpoints";

const fillNewElection = async (device) => {
    await device.launchApp("ElectionList");
    await pressButton(/New election|Add an election/);
    await typeText("Election name", "Runoff");
    await pressButton("Election day");
    await typeText("Date", "2027-12-07");
    await pressButton("OK");
};

const chooseSourceElection = async () => {
    await pressButton("Copy voters from");
    await pressControl("radio", /General election/);
};

const requestClosing = async (device) => {
    await device.launchApp("ElectionList");
    await pressButton(/General election/);
    await pressControl("radio", "Closed");
    await pressButton("Save");
};

test.each([
    ["active", []],
    ["upcoming", [buildElection()]],
])("proposes the status %s, case %#", async (expectedStatus, elections) => {
    const device = createManagerDevice({ elections });
    await fillNewElection(device);

    await pressButton("Add election");

    expect(device.fakeApi.getRequests("createElection")[0].body).toEqual({
        campaignId: "campaign-1",
        name: "Runoff",
        electionDate: "2027-12-07",
        status: expectedStatus,
        sourceElectionId: null,
    });
});

test("lists the new election even if the campaign refetch hangs", async () => {
    const device = createManagerDevice();
    await fillNewElection(device);
    device.fakeApi.setResponse(
        "createElection",
        buildElection({ id: "election-2", name: "Runoff" }),
    );
    device.fakeApi.setResponse("listCampaigns", () => new Promise(() => {}));

    await pressButton("Add election");

    expect(screen.getByRole("button", { name: /Runoff/ })).toBeOnTheScreen();
});

test("sends a copy request with the long timeout", async () => {
    const device = createManagerDevice();
    const handleRequest = jest.fn(() => ({ status: 201, data: buildElection() }));
    device.fakeApi.setHandler("createElection", handleRequest);
    await fillNewElection(device);
    await chooseSourceElection();

    await pressButton("Add election");

    expect(handleRequest.mock.lastCall).toMatchObject([
        { body: { sourceElectionId: "election-1" } },
        { timeout: BULK_WRITE_TIMEOUT_MS },
    ]);
});

test("asks for a missing date beside the field", async () => {
    await createManagerDevice().launchApp("ElectionForm");

    await pressButton("Add election");

    expect(screen.getByText("Choose the election day.")).toBeOnTheScreen();
});

test("closes an election after a confirmation", async () => {
    const device = createManagerDevice();
    await requestClosing(device);

    await pressButton("Close election");

    expect(device.fakeApi.getRequests("updateElection")[0].body.status).toBe("closed");
});

test("sends nothing when closing is cancelled", async () => {
    const device = createManagerDevice();
    await requestClosing(device);

    await pressButton("Cancel");

    expect(device.fakeApi.getRequests("updateElection")).toEqual([]);
});
