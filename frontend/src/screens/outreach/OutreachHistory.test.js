import { buildCampaign, buildElection, buildPage } from "@kinvass/dev/testing/builders";
import { pressButton } from "@kinvass/dev/testing/interactions";
import { buildEntry, buildSavedVoter, setWorkingSet } from "@kinvass/dev/testing/outreach";
import { createTestDevice } from "@kinvass/dev/testing/testDevice";
import { screen } from "@testing-library/react-native";

const TEAMMATE_ENTRY = buildEntry({ userId: "user-2", userName: "Tom Okafor" });

const openHistory = async (historyResponse, campaign) => {
    const device = createTestDevice({ campaign });
    const voter = buildSavedVoter({ contactCount: 2, latestEntry: buildEntry({ note: "Saved" }) });
    setWorkingSet(device.fakeApi, [voter]);
    device.fakeApi.setResponse("getVoter", voter);
    device.fakeApi.setResponse("listOutreach", historyResponse);
    await device.launchApp("VoterDetail", { voterId: voter.id });
    return device;
};

const voidEntry = async () => {
    await pressButton("Entry options");
    await pressButton("Void entry");
    await pressButton("Void");
};

test("shows the saved latest entry while the request hangs", async () => {
    await openHistory(() => new Promise(() => {}));

    expect(screen.getByText("Saved")).toBeOnTheScreen();
});

test("loads the next page on request", async () => {
    await openHistory(({ params }) =>
        params.cursor
            ? buildPage([buildEntry({ clientId: "client-0", note: "Earlier" })])
            : buildPage([buildEntry()], { nextCursor: "2" }),
    );

    await pressButton("Show earlier entries");

    expect(screen.getByText("Earlier")).toBeOnTheScreen();
});

test("names the election of an entry from another election", async () => {
    const primary = buildElection({ id: "election-0", name: "Primary", status: "closed" });
    const campaign = buildCampaign({ elections: [buildElection(), primary] });

    await openHistory(buildPage([buildEntry({ electionId: primary.id })]), campaign);

    expect(screen.getByText("Call · You · Oct 9 · Primary")).toBeOnTheScreen();
});

test("voids the user's own entry after a confirmation", async () => {
    const device = await openHistory(buildPage([buildEntry()]));
    device.fakeApi.setResponse("voidOutreach", buildEntry());

    await voidEntry();

    const [request] = device.fakeApi.getRequests("voidOutreach");
    expect(request.pathParams).toEqual({ outreachId: "entry-1" });
});

test("says that voiding needs a connection", async () => {
    const device = await openHistory(buildPage([buildEntry()]));
    await device.setOnline(false);

    await voidEntry();

    expect(screen.getByText("Connect to void this entry")).toBeOnTheScreen();
});

test.each([
    ["volunteer", 0],
    ["manager", 1],
])("gives a %s %i menus on a teammate's entry", async (role, menuCount) => {
    await openHistory(buildPage([TEAMMATE_ENTRY]), buildCampaign({ role }));

    expect(screen.queryAllByRole("button", { name: "Entry options" })).toHaveLength(menuCount);
});
