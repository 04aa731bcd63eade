/** Text for the `issues` of an import response. */
import { formatCount, formatQuantity } from "./text";

const SUMMARY_ROW_COUNT = 3;

/** `titles` follow a count of one and of several. Reasons that skip a row have a `label`. */
export const ISSUE_TYPES = {
    missing_name: {
        icon: "account-question-outline",
        label: "missing name",
        titles: ["row has no last name", "rows have no last name"],
        advice: "Add the last names and import the file again. Nobody is added twice.",
    },
    duplicate: {
        icon: "account-multiple-outline",
        label: "duplicate",
        titles: ["row is a duplicate", "rows are duplicates"],
        advice: "Each of these voters is also on another row, which was used instead.",
    },
    id_conflict: {
        icon: "card-account-details-outline",
        label: "ID in use",
        titles: ["ID belongs to someone else", "IDs belong to someone else"],
        advice: "Your list has a different person under each of these IDs. If the file is from another county or vendor, import it with Voter ID set to Not imported.",
    },
    ambiguous_match: {
        icon: "account-search-outline",
        label: "several matches",
        titles: ["row matches several voters", "rows match several voters"],
        advice: "More than one voter has this name and address. Add the voter ID to say which.",
    },
    extra_cells: {
        icon: "table-alert",
        label: "extra values",
        titles: ["row has too many values", "rows have too many values"],
        advice: "These rows have more values than the header has columns, usually because of a stray comma. Fix them and import the file again.",
    },
    value_too_long: {
        icon: "text-long",
        label: "value too long",
        titles: ["row has a very long value", "rows have a very long value"],
        advice: "A value can have up to 200 characters. Check that the right columns are chosen.",
    },
    missing_id: {
        icon: "card-account-details-outline",
        label: "missing ID",
        titles: ["row has no voter ID", "rows have no voter ID"],
        advice: "You can mark these voters by hand from their own screen.",
    },
    unknown_id: {
        icon: "account-search-outline",
        label: "not on your list",
        titles: ["ID isn't on your list", "IDs aren't on your list"],
        advice: "That's normal when the file covers more than your district. If nobody matched, check that the column has the same kind of ID as your voter list.",
    },
    unusable_phone: {
        icon: "phone-alert-outline",
        titles: ["phone number can't be used", "phone numbers can't be used"],
        summary: "Those voters came in without one",
        advice: "A number needs all its digits, area code included. Fix these and import the file again to add them.",
    },
    unusable_support_level: {
        icon: "thumbs-up-down-outline",
        titles: ["support level can't be used", "support levels can't be used"],
        summary: "Those voters came in without one",
        advice: "Use a number from 1 to 5, or a label such as Lean support.",
    },
    unusable_do_not_contact: {
        icon: "phone-off-outline",
        titles: ["do-not-contact value is unclear", "do-not-contact values are unclear"],
        summary: "Those values were ignored",
        advice: "Use yes, no, asked, moved or deceased, and import the file again.",
    },
};

export const formatIssueTitle = ({ reason, rowCount }) =>
    formatQuantity(rowCount, ...ISSUE_TYPES[reason].titles);

/** "Row 3", "Rows 3 and 9" or "Rows 18, 204, 377 and 9 more" */
export const formatIssueRows = ({ rows, rowCount }) => {
    const parts = rows.slice(0, SUMMARY_ROW_COUNT).map((row) => row.rowNumber);
    if (rowCount > parts.length) {
        parts.push(`${formatCount(rowCount - parts.length)} more`);
    }
    const lastPart = parts.pop();
    return parts.length > 0 ? `Rows ${parts.join(", ")} and ${lastPart}` : `Row ${lastPart}`;
};

/** "(missing name)", "(12 missing name, 3 duplicate)", or "" if no row was skipped. */
export const formatSkipReasons = (issues) => {
    const skipIssues = issues.filter((issue) => issue.isSkipped);
    const labels = skipIssues.map(({ reason, rowCount }) => {
        const { label } = ISSUE_TYPES[reason];
        return skipIssues.length > 1 ? `${formatCount(rowCount)} ${label}` : label;
    });
    return labels.length > 0 ? `(${labels.join(", ")})` : "";
};
