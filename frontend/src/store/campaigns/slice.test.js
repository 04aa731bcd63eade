import { buildCampaign, buildElection, buildUser } from "@kinvass/dev/testing/builders";
import { sessionStarted } from "../session/slice";
import { campaignAccessEnded } from "./actions";
import { campaignsSlice } from "./slice";

const buildState = (electionStatus) => ({
    ...campaignsSlice.getInitialState(),
    items: [buildCampaign({ elections: [buildElection({ status: electionStatus })] })],
    campaignId: "campaign-1",
    electionId: "election-1",
});

test.each([
    ["closed", null],
    ["upcoming", "election-1"],
])("at launch, the selection of a %s election becomes %s", (status, expectedElectionId) => {
    const action = sessionStarted({ token: "token-1", user: buildUser() });

    expect(campaignsSlice.reducer(buildState(status), action).electionId).toBe(expectedElectionId);
});

test("deselects a campaign whose access has ended", () => {
    const action = campaignAccessEnded(buildCampaign());

    expect(campaignsSlice.reducer(buildState("active"), action).campaignId).toBeNull();
});
