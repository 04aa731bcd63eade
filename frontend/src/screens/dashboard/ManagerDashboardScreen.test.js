import { buildCampaign, buildElection } from "@kinvass/dev/testing/builders";
import { buildDashboard, buildElectionCounts, buildOverview } from "@kinvass/dev/testing/dashboard";
import { pressButton } from "@kinvass/dev/testing/interactions";
import { createTestDevice } from "@kinvass/dev/testing/testDevice";
import { fireEvent, screen } from "@testing-library/react-native";

const ELECTIONS = [
    buildElection(),
    buildElection({ id: "election-2", name: "Runoff", electionDate: "2027-12-07" }),
];

const launchDashboard = async (overviewOverrides) => {
    const device = createTestDevice({
        campaign: buildCampaign({ role: "manager", elections: ELECTIONS }),
    });
    device.fakeApi.setResponse("getDashboard", buildDashboard(buildOverview(overviewOverrides)));
    await device.launchApp();
    return device;
};

test.each([
    ["3,106 Claimed", "listVoters", { claimStatus: "claimed" }],
    ["2,241 Supporters", "listVoters", { supportLevel: [4, 5] }],
    ["4,712 contacted", "listVoters", { isContacted: true }],
    ["Lean oppose", "listVoters", { supportLevel: [2] }],
    ["2,000 supporters yet to vote", "listVoters", { supportLevel: [4, 5], hasVoted: false }],
    ["46 stale claims", "listVoters", { claimStatus: "stale" }],
    ["2 Overdue", "listTasks", { statusFilter: "overdue" }],
    ["Tom Okafor", "listOutreach", { userId: "user-2", since: "2027-10-09" }],
])("%p opens its filtered list", async (name, operationName, expectedParams) => {
    const { fakeApi } = await launchDashboard();

    await pressButton(name);

    expect(fakeApi.getRequests(operationName).at(-1).params).toMatchObject(expectedParams);
});

test("a tile of another active election lists that election's voters", async () => {
    const runoffCounts = buildElectionCounts({ electionId: "election-2", voterCount: 80 });
    const { fakeApi } = await launchDashboard({ elections: [buildElectionCounts(), runoffCounts] });

    await pressButton("80 Voters");

    expect(fakeApi.getRequests("listVoters").at(-1).params.electionId).toBe("election-2");
});

test("the chart's label gives the count of each day", async () => {
    await launchDashboard();

    fireEvent(screen.getByTestId("activity-chart"), "layout", {
        nativeEvent: { layout: { width: 320 } },
    });

    expect(screen.getByLabelText(/^Sat 30, Sun 30/)).toBeOnTheScreen();
});

test("lists only the set-up steps that remain", async () => {
    await launchDashboard({ setup: { hasVoters: true, hasOtherMembers: true, hasTasks: false } });

    expect(screen.getByText("Assign the first task")).toBeOnTheScreen();
    expect(screen.queryByText("Import your voter list")).not.toBeOnTheScreen();
});

test("leads to the elections when all of them are closed", async () => {
    const elections = [buildElection({ status: "closed" })];
    const device = createTestDevice({ campaign: buildCampaign({ role: "manager", elections }) });
    device.fakeApi.setResponse("getDashboard", buildDashboard(buildOverview({ elections: [] })));
    await device.launchApp();

    await pressButton(/^Manage$/);

    expect(screen.getByRole("button", { name: "New election" })).toBeOnTheScreen();
});
