import { getNotificationDestination } from "./notifications";

const SCOPE = { campaignId: "campaign-1", electionId: "election-1" };

test.each([
    ["task_assigned", "task-1", { name: "TaskDetail", params: { taskId: "task-1" } }],
    ["task_due", "task-1", { name: "TaskDetail", params: { taskId: "task-1" } }],
    ["claim_released", "voter-1", { name: "VoterDetail", params: { voterId: "voter-1" } }],
    ["claim_released", "election-1", { params: { screen: "VotersTab" } }],
    ["match_found", "election-1", { name: "MatchList" }],
])("maps type=%s with refId=%s to its subject", (type, refId, expectedRoute) => {
    expect(getNotificationDestination({ type, refId, ...SCOPE })).toMatchObject({
        ...expectedRoute,
        ...SCOPE,
    });
});

test("maps an election update to the dashboard without selecting the election", () => {
    const notification = { type: "election_update", refId: "election-1", ...SCOPE };

    expect(getNotificationDestination(notification)).toMatchObject({
        params: { screen: "DashboardTab" },
        electionId: undefined,
    });
});
