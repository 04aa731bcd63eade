/** Phone normalization. The server implements the same steps; both run phone_cases.json. */
import { parsePhoneNumberFromString, PhoneNumber } from "libphonenumber-js";

const UNICODE_DIGIT = /\p{Nd}/u;
const NON_ASCII_DIGITS = /(?![0-9])\p{Nd}/gu;
const SPREADSHEET_DECIMAL_SUFFIX = /^\s*(\d+)\.0+\s*$/;
const SEPARATORS = /[\s().\-/\u00ad\u200b-\u2015\u202a-\u202e\u2060-\u2069\u2212\ufeff]/g;
const DIGIT_RUN = /\+?\d+/;
const SCIENTIFIC_NOTATION = /\d[eE]\+\d/;
const NANP_COUNTRY_CODE = "1";
const NANP_NATIONAL_NUMBER = /^[2-9]\d{9}$/;

/** Unicode encodes each script's digits 0 to 9 as consecutive code points. */
const convertToAsciiDigit = (digit) => {
    const codePoint = digit.codePointAt(0);
    let zeroCodePoint = codePoint;
    while (UNICODE_DIGIT.test(String.fromCodePoint(zeroCodePoint - 1))) {
        zeroCodePoint -= 1;
    }
    return String((codePoint - zeroCodePoint) % 10);
};

/** Like the server, this applies the lengths of the calling code's main region: GB's for JE. */
const hasPossibleLength = (phoneE164) => new PhoneNumber(phoneE164).isPossible();

/** Returns the first number in `text` as E.164, or null if it is not a possible number. */
export const normalizePhone = (text, regionCode) => {
    const compactText = text
        .replace(NON_ASCII_DIGITS, convertToAsciiDigit)
        .replace(SPREADSHEET_DECIMAL_SUFFIX, "$1")
        .replace(SEPARATORS, "");
    const [digitRun] = DIGIT_RUN.exec(compactText) ?? [];
    if (!digitRun || SCIENTIFIC_NOTATION.test(compactText)) {
        return null;
    }

    const phoneNumber = parsePhoneNumberFromString(digitRun, regionCode);
    // Validity depends on the metadata version, which differs between the app and the server.
    if (!phoneNumber || !hasPossibleLength(phoneNumber.number)) {
        return null;
    }
    const { countryCallingCode, nationalNumber } = phoneNumber;
    if (new Set(nationalNumber).size === 1) {
        return null;
    }
    if (countryCallingCode === NANP_COUNTRY_CODE && !NANP_NATIONAL_NUMBER.test(nationalNumber)) {
        return null;
    }
    return phoneNumber.number;
};
