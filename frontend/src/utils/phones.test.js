import phoneCases from "@kinvass/dev/fixtures/phone_cases.json";
import { normalizePhone } from "./phones";

test.each(phoneCases)(
    "normalizes $input in region $regionCode to $expected",
    ({ input, regionCode, expected }) => {
        expect(normalizePhone(input, regionCode)).toBe(expected);
    },
);
