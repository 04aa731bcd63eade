import { contactsSynced, contactSyncSlice } from "./slice";

test("evicts the oldest election's result when the earlier results exceed their budget", () => {
    const result = { contactsByVoterId: { "voter-1": [{ displayName: "x".repeat(100_000) }] } };
    const actions = ["election-1", "election-2", "election-3"].map((electionId) =>
        contactsSynced({ campaignId: "campaign-1", electionId, result }),
    );

    const state = actions.reduce(contactSyncSlice.reducer, contactSyncSlice.getInitialState());

    expect(Object.keys(state.resultsByElectionId)).toEqual(["election-3", "election-2"]);
});
