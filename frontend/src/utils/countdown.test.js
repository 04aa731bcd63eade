import { getCountdown } from "./countdown";

test.each([
    ["2027-11-02", 18, "days to go"],
    ["2027-10-16", 1, "day to go"],
    ["2027-10-15", "Today", "is election day"],
    ["2027-10-13", 2, "days ago"],
])("describes an election on %s as %p %p", (electionDate, value, caption) => {
    expect(getCountdown(electionDate, "2027-10-15")).toEqual({ value, caption });
});
