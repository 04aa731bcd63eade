/**
 * Proposes a column mapping from the words of the headers. Each list of patterns is in order of
 * preference, and is matched against the results of `normalizeHeader`.
 * @typedef {import("../api/generated/schema").components["schemas"]["ColumnMapping"]} ColumnMapping
 */
import { normalizeHeader } from "./headerWords";

/** Columns about another person, another address or the past. */
const UNRELATED_COLUMN =
    /^m |\b(e?mail(ing)?|billing|absentee|former|maiden|prev\w*|prior|old|spouse|household|place|employer|recruiter|volunteer)\b/;
const PHONE_ATTRIBUTE =
    /\b(area|code|type|ext\w*|label|flag|id|status|score|source|date|opt|bad|unlisted|has|not|only)\b/;

const PATTERNS_BY_FIELD = {
    // A statewide ID precedes a vendor's, and a county's is unique only within that county.
    externalId: [
        /\b(state|sos) (voter |file )?id$|^(ncid|vuid|sboe ?id)( number)?$/,
        /^(voter|external) ?id( number)?$/,
        /\bvan ?id$|^dwid$|\b(voterbase|nation ?builder|pdi) id$|^(?!.*county).*\bvoter id$/,
        /\b(registration|voter) (id|number)$/,
        /^((person|contact|record|unique|display|member) )?id( number)?$/,
    ],
    firstName: [/^(?!.*\blast\b).*\b(first name|name first)$|^first$/],
    lastName: [/^(?!.*\bfirst\b).*\b(last name|name last)$|^last$/],
    phoneAreaCode: [/\barea (code|cd)$/],
    city: [/\b(r|res\w*) city\b/, /\bcity( name| desc)?$/, /^municipality( name)?$/],
    postalCode: [/\bzip( zip)?( code| cd)?( 5)?$|\bpost code$/],
    precinct: [
        /\bprecinct( name| code| number| id| abbrv)?$/,
        /^precinct\b|^(ed|(election|voting|polling) district)$/,
        /^(ward|district)( name| code| number)?$/,
    ],
    supportLevel: [/^(level of )?support( level| rating)?$/],
};
const FULL_NAME_PATTERNS = [
    /\bfull name$/,
    /^(?=.*\bfirst\b)(?=.*\blast\b).*\bname\b/,
    /^((voter|contact|display) )?name$/,
];
const DO_NOT_CONTACT_PATTERN = /^(dnc|do ?not ?(contact|call)|opt(ed)? out)( reason| flag)?$/;

const ADDRESS_LINE_PATTERNS = [
    /^(?!.*\b(secondary|extra)\b).*\b(r|res\w*|registration) (street )?address( address)?( line)?( 1)?$/,
    /^(?!.*\b(secondary|extra|work|ip)\b).*\baddress( line)?( 1| one)?$/,
];
const SECOND_LINE_PATTERNS = [/\b(address|street)( line)? (2|two)$|\b(secondary|extra) address\b/];
const HOUSE_NUMBER_PATTERNS = [/^(?!.*\bstate\b).*\b(house|street|address) number$/];
const STREET_NAME_PATTERNS = [/\bstreet name$/, /\bstreet( 1)?$/];
const STREET_PART_PATTERNS = [
    [/\bnumber prefix$/],
    HOUSE_NUMBER_PATTERNS,
    [/\b(house|number) suffix$|\b(frac|fraction)$|half code$/],
    [
        /pre direction$|\b(prefix direction|direction prefix|street prefix)$/,
        /(^|street )direction$/,
    ],
    STREET_NAME_PATTERNS,
    [/\bstreet (type|suffix)$/, /\bdesignator$/],
    [/post direction$|\b(suffix direction|direction suffix)$/],
];
const UNIT_PART_PATTERNS = [
    [/\bunit type$/],
    [/\bunit( number)?$/, /^(extension|bldg number)$/, ...SECOND_LINE_PATTERNS],
];

const findAllColumns = (headers, pattern) =>
    headers.flatMap((header, index) => (pattern.test(header) ? [index] : []));

/** Returns, as a list of at most one index, the shortest header of the first pattern that matches. */
const findColumn = (headers, patterns) =>
    patterns
        .flatMap((pattern) =>
            findAllColumns(headers, pattern).sort(
                (first, second) => headers[first].length - headers[second].length || first - second,
            ),
        )
        .slice(0, 1);

const findPhoneColumns = (headers) => {
    const indexes = [/\bmobile\b/, /\bphone\b/].flatMap((word) => findAllColumns(headers, word));
    return [...new Set(indexes)].filter((index) => !PHONE_ATTRIBUTE.test(headers[index]));
};

const findAddressColumns = (headers) => {
    const findParts = (parts) => parts.flatMap((patterns) => findColumn(headers, patterns));
    if (findColumn(headers, ADDRESS_LINE_PATTERNS).length > 0) {
        // A line that the file also has in parts already includes the unit.
        const hasParts = findColumn(headers, HOUSE_NUMBER_PATTERNS).length > 0;
        const hasStreetName = findColumn(headers, STREET_NAME_PATTERNS).length > 0;
        return hasParts && hasStreetName
            ? findParts([ADDRESS_LINE_PATTERNS, SECOND_LINE_PATTERNS])
            : findParts([HOUSE_NUMBER_PATTERNS, ADDRESS_LINE_PATTERNS, ...UNIT_PART_PATTERNS]);
    }
    return findColumn(headers, STREET_NAME_PATTERNS).length > 0
        ? findParts([...STREET_PART_PATTERNS, ...UNIT_PART_PATTERNS])
        : [];
};

/** @returns {ColumnMapping} Only the fields for which `headerRow` has a column. */
export const proposeColumnMapping = (headerRow) => {
    const headers = headerRow
        // On its own, "St" is the state.
        .map((header) => (/^\s*st\s*$/i.test(header) ? "" : normalizeHeader(header)))
        .map((header) => (UNRELATED_COLUMN.test(header) ? "" : header));
    const columnMapping = {
        phone: findPhoneColumns(headers),
        addressLine: findAddressColumns(headers),
        doNotContact: findAllColumns(headers, DO_NOT_CONTACT_PATTERN),
    };
    for (const [field, patterns] of Object.entries(PATTERNS_BY_FIELD)) {
        columnMapping[field] = findColumn(headers, patterns);
    }
    if (columnMapping.lastName.length === 0) {
        columnMapping.fullName = findColumn(headers, FULL_NAME_PATTERNS);
    } else if (columnMapping.firstName.length === 0) {
        columnMapping.firstName = findColumn(headers, [/^name$/]);
    }
    return Object.fromEntries(
        Object.entries(columnMapping).filter(([, indexes]) => indexes.length > 0),
    );
};
