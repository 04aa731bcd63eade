import { buildElection } from "@kinvass/dev/testing/builders";
import { describeNextElection, findDefaultElection } from "./elections";

const TODAY = "2027-10-15";
const CLOSED = buildElection({ status: "closed", electionDate: "2027-10-14" });
const UPCOMING = buildElection({ status: "upcoming", electionDate: "2027-10-20" });
const NEAR_ACTIVE = buildElection({ electionDate: "2027-11-02" });
const FAR_ACTIVE = buildElection({ electionDate: "2028-03-07" });

test("the default election is the nearest active one", () => {
    expect(findDefaultElection([CLOSED, UPCOMING, FAR_ACTIVE, NEAR_ACTIVE], TODAY)).toBe(
        NEAR_ACTIVE,
    );
});

test("without an active election, the default is an upcoming one", () => {
    expect(findDefaultElection([CLOSED, UPCOMING], TODAY)).toBe(UPCOMING);
});

test.each([
    [NEAR_ACTIVE, "General election in 18 days"],
    [buildElection({ electionDate: TODAY }), "General election is today"],
    [buildElection({ electionDate: "2027-10-14" }), "General election was 1 day ago"],
    [CLOSED, "No active election"],
])("describes the next election, case %#", (election, expectedText) => {
    expect(describeNextElection([election], TODAY)).toBe(expectedText);
});
