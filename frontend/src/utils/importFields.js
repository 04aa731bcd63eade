import { listSampleRows } from "./csvPreview";

const FIRST_VALUE_HINT = "The first column with a usable value wins.";

/** `multipleHint` marks a field that takes several columns. `isRare` fields start collapsed. */
export const VOTER_IMPORT_FIELDS = [
    { name: "externalId", label: "Voter ID" },
    { name: "firstName", label: "First name" },
    { name: "lastName", label: "Last name" },
    { name: "fullName", label: "Full name", isRare: true },
    { name: "phone", label: "Phone", multipleHint: FIRST_VALUE_HINT },
    { name: "phoneAreaCode", label: "Area code", isRare: true },
    {
        name: "addressLine",
        label: "Address",
        multipleHint: "Columns are joined in the order you choose them.",
        isJoined: true,
    },
    { name: "city", label: "City", isRare: true },
    { name: "postalCode", label: "Postal code", isRare: true },
    { name: "precinct", label: "Precinct" },
    { name: "supportLevel", label: "Support level" },
    {
        name: "doNotContact",
        label: "Do not contact",
        multipleHint: "Yes, asked, moved or deceased in any of these columns marks the voter.",
        isRare: true,
    },
];

export const VOTED_IMPORT_FIELDS = [{ name: "externalId", label: "Voter ID" }];

export const isFieldMapped = ({ columnMapping }, fieldName) => columnMapping[fieldName]?.length > 0;

/** Returns an example of the value that `field` gets from its mapped columns. */
export const getFieldSample = (preview, field) => {
    const [cells = []] = listSampleRows(preview, preview.columnMapping[field.name] ?? []);
    return field.isJoined ? cells.join(" ") : cells[0];
};

/** Returns the messages that block a voter import, keyed by field name. */
export const validateVoterImport = (preview) => {
    const errors = {};
    if (!isFieldMapped(preview, "lastName") && !isFieldMapped(preview, "fullName")) {
        errors.lastName = "Choose the column with the last name or the full name.";
    }
    if (isFieldMapped(preview, "supportLevel") && preview.isSupportScaleReversed === undefined) {
        errors.isSupportScaleReversed = "Choose which number means strong support.";
    }
    return errors;
};

export const validateVotedImport = (preview) =>
    isFieldMapped(preview, "externalId")
        ? {}
        : { externalId: "Choose the column with the voter ID." };

/** Returns the request's `importOptions`, with the mapped ones of `fields`. */
export const buildImportOptions = (preview, fields) => ({
    delimiter: preview.delimiter,
    headerRowIndex: preview.headerRowIndex,
    isSupportScaleReversed: preview.isSupportScaleReversed,
    columnMapping: Object.fromEntries(
        fields
            .filter(({ name }) => isFieldMapped(preview, name))
            .map(({ name }) => [name, preview.columnMapping[name]]),
    ),
});
