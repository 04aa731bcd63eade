import { describeVoterFilter, updateVoterFilter } from "./voterFilter";

test("drops empty fields and keeps false", () => {
    const voterFilter = { search: "ruiz", precinct: ["4-A"], claimStatus: "mine" };
    const changes = { search: "", precinct: [], claimStatus: null, hasVoted: false };

    expect(updateVoterFilter(voterFilter, changes)).toStrictEqual({ hasVoted: false });
});

test.each([
    [{}, "All voters"],
    [{ supportLevel: [4, 5], hasVoted: false }, "Supporters · Not voted"],
    [{ precinct: ["4-A"], supportLevel: [0] }, "Precinct 4-A · Support unknown"],
    [{ precinct: ["4-A", "4-B"], supportLevel: [3, 4] }, "2 precincts · 2 support levels"],
    [{ search: "elm", lastResult: "no_answer" }, "“elm” · Last result: no answer"],
])("describes %j as %j", (voterFilter, expected) => {
    expect(describeVoterFilter(voterFilter)).toBe(expected);
});
