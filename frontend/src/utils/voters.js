import { differenceInDays } from "date-fns/differenceInDays";
import { max } from "date-fns/max";
import {
    getCountryCallingCode,
    isSupportedCountry,
    parsePhoneNumberFromString,
} from "libphonenumber-js";

export const SUPPORT_LEVEL_OPTIONS = [
    { value: 1, label: "Strong oppose", headline: "1", tone: "opposition" },
    { value: 2, label: "Lean oppose", headline: "2", tone: "opposition" },
    { value: 3, label: "Unsure", headline: "3", tone: "neutral" },
    { value: 4, label: "Lean support", headline: "4", tone: "success" },
    { value: 5, label: "Strong support", headline: "5", tone: "success" },
];

export const SUPPORTER_LEVELS = [4, 5];

// An apostrophe starts a new word ("O'Neil") unless it is possessive ("John's").
const WORD = /[^\s\-'’.,/()#]+(?:['’]S\b)?/g;
// Name suffixes, compass points and "PO Box" stay in capitals, as do units such as "4B".
const UPPERCASE_NAME_WORD = /^(II|III|IV)$/;
const UPPERCASE_ADDRESS_WORD = /^([NS][EW]|PO|US)$|\d/;
const ORDINAL = /^\d+(ST|ND|RD|TH)$/;

const capitalizeWord = (word) =>
    /^MC../.test(word)
        ? `Mc${capitalizeWord(word.slice(2))}`
        : word[0] + word.slice(1).toLowerCase();

/** Converts all-capital `text` to normal case. Other text keeps the case that it was given. */
const convertToNormalCase = (text, uppercaseWordPattern) => {
    if (text !== text.toUpperCase()) {
        return text;
    }
    return text.replace(WORD, (word) => {
        if (ORDINAL.test(word)) {
            return word.toLowerCase();
        }
        return uppercaseWordPattern.test(word) ? word : capitalizeWord(word);
    });
};

/** "MARY-ANN" gives "Mary-Ann". */
export const formatNamePart = (name) => convertToNormalCase(name ?? "", UPPERCASE_NAME_WORD);

export const formatVoterName = ({ firstName, lastName }) =>
    `${formatNamePart(firstName)} ${formatNamePart(lastName)}`.trim();

export const formatAddress = ({ addressLine }) =>
    convertToNormalCase(addressLine ?? "", UPPERCASE_ADDRESS_WORD);

/** "Durham 27701" */
export const formatLocality = ({ city, postalCode }) =>
    `${formatNamePart(city)} ${postalCode ?? ""}`.trim();

/** Uses the national format for a number that is dialed without a country code in `regionCode`. */
export const formatPhone = (phoneE164, regionCode) => {
    const phoneNumber = parsePhoneNumberFromString(phoneE164 ?? "");
    if (!phoneNumber) {
        return phoneE164 ?? "";
    }
    const isDomestic =
        isSupportedCountry(regionCode) &&
        getCountryCallingCode(regionCode) === phoneNumber.countryCallingCode;
    return isDomestic ? phoneNumber.formatNational() : phoneNumber.formatInternational();
};

/** Whether the user has claimed `voter`, or has the voter in an unfinished task. */
export const canLogOutreach = (voter, userId) =>
    voter.claimedBy === userId || Boolean(voter.assignedTaskId);

/** Returns the full days since the claim or the last contact, whichever is later. */
export const countIdleClaimDays = ({ claimedAt, lastContactAt }) =>
    differenceInDays(new Date(), max([claimedAt, lastContactAt ?? claimedAt]));
