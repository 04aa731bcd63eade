import { countIdleClaimDays, formatAddress, formatPhone, formatVoterName } from "./voters";

test.each([
    ["MARY-ANN", "O'NEIL", "Mary-Ann O'Neil"],
    ["JOSÉ", "ÁLVAREZ III", "José Álvarez III"],
    ["IAN", "MCDONALD", "Ian McDonald"],
    ["DeShawn", "van der Berg", "DeShawn van der Berg"],
    ["", "Abbott", "Abbott"],
])("formats the name %j %j as %j", (firstName, lastName, expected) => {
    expect(formatVoterName({ firstName, lastName })).toBe(expected);
});

test.each([
    ["12 NW 42ND ST, APT 4B", "12 NW 42nd St, Apt 4B"],
    ["PO BOX 7", "PO Box 7"],
    ["3 ST. JOHN'S PL", "3 St. John's Pl"],
    ["9 MLK Blvd", "9 MLK Blvd"],
    [null, ""],
])("formats the address %j as %j", (addressLine, expected) => {
    expect(formatAddress({ addressLine })).toBe(expected);
});

test.each([
    ["+12025550143", "US", "(202) 555-0143"],
    ["+12025550143", "GB", "+1 202 555 0143"],
    ["+442079460958", "GB", "020 7946 0958"],
    [null, "US", ""],
])("formats the phone %j in %s as %j", (phoneE164, regionCode, expected) => {
    expect(formatPhone(phoneE164, regionCode)).toBe(expected);
});

test.each([
    [null, 20],
    ["2027-09-01T16:00:00Z", 20],
    ["2027-09-30T12:00:00Z", 15],
])("counts idle days with lastContactAt=%s as %i", (lastContactAt, expected) => {
    expect(countIdleClaimDays({ claimedAt: "2027-09-25T12:00:00Z", lastContactAt })).toBe(expected);
});
