/** The server's voter search, for saved voters. Both sides run search_cases.json. */
import { compareStrings } from "./collections";
import { normalizePhone } from "./phones";

const IGNORED_CHARACTERS = /[\u0300-\u036f'‘’ʻʼ]/g;
// Latin letters that Unicode does not decompose into a base letter and an accent.
const TRANSLITERATIONS = {
    ß: "ss",
    æ: "ae",
    œ: "oe",
    þ: "th",
    ø: "o",
    đ: "d",
    ð: "d",
    ł: "l",
    ħ: "h",
    ı: "i",
};
const TRANSLITERATED_LETTERS = new RegExp(`[${Object.keys(TRANSLITERATIONS).join("")}]`, "g");
// The ranges cover the letters of other scripts, which the server also matches in transliteration.
const WORD = /[a-z0-9%_\u00c0-\u1fff\u3040-\ud7ff]+/g;
// Leading zeros are a trunk or international prefix, which an E.164 number does not have.
const PHONE_FRAGMENT = /^(?:0*(\d{4,})|(\d{3}))$/;

const splitIntoWords = (text) =>
    text
        .normalize("NFKD")
        .toLowerCase()
        .replace(IGNORED_CHARACTERS, "")
        .replace(TRANSLITERATED_LETTERS, (letter) => TRANSLITERATIONS[letter])
        .match(WORD) ?? [];

// The index is rebuilt after each queued entry, which replaces only one of up to 5,000 voters.
const indexItemsByVoter = new WeakMap();

const getIndexItem = (voter) => {
    if (!indexItemsByVoter.has(voter)) {
        const sortName = splitIntoWords(`${voter.lastName} ${voter.firstName ?? ""}`).join(" ");
        const searchText = ` ${sortName} ${splitIntoWords(voter.addressLine ?? "").join(" ")}`;
        indexItemsByVoter.set(voter, { voter, sortKey: `${sortName}\0${voter.id}`, searchText });
    }
    return indexItemsByVoter.get(voter);
};

/** Returns the voters in the server's order, each with the text that a search compares. */
export const buildSearchIndex = (voters) =>
    voters.map(getIndexItem).sort((first, second) => compareStrings(first.sortKey, second.sortKey));

/** Returns a predicate over the items of `buildSearchIndex`. */
export const createSearchPredicate = (search, regionCode) => {
    const words = splitIntoWords(search);
    // A space precedes each word of `searchText`. "%" and "_" also match inside a word.
    const substrings = words.map((word) => (/^[%_]/.test(word) ? word : ` ${word}`));
    const fragment = PHONE_FRAGMENT.exec(words.join(""));
    const digits = fragment && (fragment[1] ?? fragment[2]);
    const phoneE164 = normalizePhone(search, regionCode);

    const matchesPhone = (phone) =>
        phone === phoneE164 || (digits !== null && phone.includes(digits));

    return ({ voter, searchText }) =>
        substrings.every((substring) => searchText.includes(substring)) ||
        (Boolean(voter.phoneE164) && matchesPhone(voter.phoneE164));
};
