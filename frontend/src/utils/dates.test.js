import { addCalendarDays, countDaysUntil, formatRelativeDate, getCalendarDate } from "./dates";

test.each([
    ["America/Los_Angeles", "2027-10-15"],
    ["Pacific/Auckland", "2027-10-16"],
])("getCalendarDate uses the time zone %s", (timeZone, expectedDate) => {
    expect(getCalendarDate(new Date("2027-10-16T01:00:00Z"), timeZone)).toBe(expectedDate);
});

test("getCalendarDate uses the device's time zone for an unknown one", () => {
    expect(getCalendarDate(new Date(2027, 9, 15, 23), "Unknown/Zone")).toBe("2027-10-15");
});

test("countDaysUntil counts whole days across the end of daylight saving time", () => {
    expect(countDaysUntil("2027-11-08", "2027-11-06")).toBe(2);
});

test("addCalendarDays crosses the end of a month", () => {
    expect(addCalendarDays("2027-10-30", 7)).toBe("2027-11-06");
});

test.each([
    ["2027-10-14", "yesterday"],
    ["2027-10-15", "today"],
    ["2027-10-18", "Monday"],
    ["2027-10-22", "Oct 22"],
    ["2028-01-05", "Jan 5, 2028"],
])("formatRelativeDate formats %s as %p", (date, expectedText) => {
    expect(formatRelativeDate(date, "2027-10-15")).toBe(expectedText);
});
