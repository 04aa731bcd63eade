import {
    formatTimeZone,
    listCountryOptions,
    listTimeZoneOptions,
    proposeRegionSettings,
} from "./regions";

test.each([
    ["US", "America/Chicago", "US", "America/Chicago"],
    ["IN", "Asia/Calcutta", "IN", "Asia/Calcutta"],
    [null, "Europe/Oslo", "NO", "Europe/Oslo"],
    ["419", "America/Mexico_City", "MX", "America/Mexico_City"],
    [null, "UTC", "", "UTC"],
    ["IN", "GMT+05:30", "IN", "Asia/Kolkata"],
    ["US", "GMT-05:00", "US", ""],
])(
    "device region %s and zone %s give %j and %j",
    (regionCode, timeZone, expectedRegionCode, expectedTimeZone) => {
        expect(proposeRegionSettings({ regionCode, timeZone })).toEqual({
            regionCode: expectedRegionCode,
            timeZone: expectedTimeZone,
        });
    },
);

test("an alias replaces its canonical zone in the options", () => {
    expect(listTimeZoneOptions("NO", ["Europe/Oslo", ""])).toEqual([
        { value: "Europe/Oslo", label: "Oslo (UTC+01:00)" },
    ]);
});

test("a zone without a country is labeled by its offset alone", () => {
    expect(formatTimeZone("Etc/GMT+5")).toBe("UTC-05:00");
});

test("omits countries without a phone numbering plan", () => {
    const regionCodes = listCountryOptions().map(({ value }) => value);

    expect(regionCodes).toContain("US");
    expect(regionCodes).not.toContain("AQ");
});
