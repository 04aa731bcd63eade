import fixture from "@kinvass/dev/fixtures/search_cases.json";
import { buildVoter } from "@kinvass/dev/testing/builders";
import { filterSavedVoters } from "./savedVoterFilter";
import { buildSearchIndex } from "./voterSearch";

const CONTEXT = { userId: "user-1", regionCode: "US", timeZone: "America/New_York" };

const filterVoters = (voters, voterFilter) =>
    filterSavedVoters(buildSearchIndex(voters), voterFilter, CONTEXT);

test.each(fixture.cases)("agrees with the server on $search", ({ search, expectedIndexes }) => {
    const voters = filterVoters(fixture.voters, { search });

    expect(voters.map((voter) => fixture.voters.indexOf(voter)).sort()).toEqual(expectedIndexes);
});

test("sorts by last name, ignoring case and accents", () => {
    const voters = ["baines", "ANDERSON", "Álvarez"].map((lastName) => buildVoter({ lastName }));

    const lastNames = filterVoters(voters, {}).map((voter) => voter.lastName);

    expect(lastNames).toEqual(["Álvarez", "ANDERSON", "baines"]);
});

test.each([
    [{ precinct: ["4-A", "4-B"] }, { precinct: "4-B" }, { precinct: null }],
    [{ supportLevel: [4, 5] }, { supportLevel: 4 }, { supportLevel: 3 }],
    [{ supportLevel: [0] }, { supportLevel: undefined }, { supportLevel: 3 }],
    [{ claimStatus: "unclaimed" }, {}, { claimedBy: "user-2" }],
    [{ claimStatus: "claimed" }, { claimedBy: "user-2" }, {}],
    [{ claimStatus: "mine" }, { claimedBy: "user-1" }, { claimedBy: "user-2" }],
    [{ claimStatus: "stale" }, { isClaimStale: true }, {}],
    [{ isContacted: false }, {}, { contactCount: 1 }],
    [{ lastResult: "refused" }, { lastResult: "refused" }, {}],
    [{ hasPhone: false }, { phoneE164: undefined }, {}],
    [{ isPriority: true }, { isPriority: true }, {}],
    [{ hasVoted: false }, {}, { hasVoted: true }],
    [{ isDoNotContact: true }, { doNotContactReason: "moved" }, {}],
    [
        { lastContactBefore: "2026-10-02" },
        { lastContactAt: "2026-10-02T03:59:00Z" },
        { lastContactAt: "2026-10-02T04:00:00Z" },
    ],
])("selects the voter that matches %j", (voterFilter, matchingValues, otherValues) => {
    const voters = [buildVoter(matchingValues), buildVoter({ id: "voter-2", ...otherValues })];

    expect(filterVoters(voters, voterFilter)).toEqual([voters[0]]);
});
