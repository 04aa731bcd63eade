import { buildPrecinctOptions, countVotersByPrecinct } from "./precincts";

test("counts the voters who have a precinct", () => {
    const voters = [{ precinct: "4-A" }, { precinct: null }, { precinct: "4-A" }];

    expect(countVotersByPrecinct(voters)).toEqual([{ name: "4-A", voterCount: 2 }]);
});

test("sorts the numbers in precinct names by value", () => {
    const precincts = ["Ward 10", "Ward 2"].map((name) => ({ name, voterCount: 1 }));

    expect(buildPrecinctOptions(precincts).map(({ label }) => label)).toEqual([
        "Ward 2",
        "Ward 10",
    ]);
});
