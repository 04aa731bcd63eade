import { formatCount, formatQuantity } from "./text";
import { describeVoterFilter, isVoterFilterEmpty } from "./voterFilter";

/** `formatQuestion` and `formatResult` take a quantity of `noun`, such as "12 voters". */
export const BULK_ACTION_OPTIONS = [
    {
        value: "mark_priority",
        label: "Mark as priority",
        icon: "star-outline",
        formatQuestion: (voters) => `Mark ${voters} as priority?`,
        formatResult: (voters) => `Marked ${voters} as priority`,
        consequence: "They rank first in matches and call lists.",
        noChangeMessage: "These voters are already priority.",
    },
    {
        value: "clear_priority",
        label: "Remove priority",
        icon: "star-off-outline",
        formatQuestion: (voters) => `Remove priority from ${voters}?`,
        formatResult: (voters) => `Removed priority from ${voters}`,
        consequence: "They no longer rank first in matches and call lists.",
        noChangeMessage: "None of these voters is priority.",
    },
    {
        value: "mark_voted",
        label: "Mark as voted",
        icon: "vote-outline",
        formatQuestion: (voters) => `Mark ${voters} as voted?`,
        formatResult: (voters) => `Marked ${voters} as voted`,
        consequence: "They leave every work list.",
        noChangeMessage: "These voters are already marked as voted.",
    },
    {
        value: "clear_voted",
        label: "Mark as not voted",
        icon: "undo-variant",
        formatQuestion: (voters) => `Mark ${voters} as not voted?`,
        formatResult: (voters) => `Marked ${voters} as not voted`,
        consequence: "They return to the work lists.",
        noChangeMessage: "None of these voters is marked as voted.",
    },
    {
        value: "release_claims",
        label: "Release claims",
        icon: "account-arrow-left-outline",
        noun: "claim",
        formatQuestion: (claims) => `Release ${claims}?`,
        formatResult: (claims) => `Released ${claims}`,
        consequence: "Each volunteer is notified once, and anyone can then claim these voters.",
        noChangeMessage: "None of these voters is claimed.",
    },
    {
        value: "delete",
        label: "Delete voters",
        icon: "trash-can-outline",
        isDestructive: true,
        formatQuestion: (voters) => `Delete ${voters}?`,
        formatResult: (voters) => `Deleted ${voters}`,
        consequence:
            "This can't be undone. Voters who are claimed, are in a task or have outreach are kept.",
        noChangeMessage: "These voters are claimed, are in a task or have outreach, so they stay.",
    },
];

const formatActionQuantity = ({ noun = "voter" }, count) => formatQuantity(count, noun);

/** Returns the ConfirmDialog props that state how many voters `option` will change. */
export const buildBulkConfirmation = (option, voterFilter, { matchedCount, affectedCount }) => {
    const share = `${formatCount(affectedCount)} of ${formatQuantity(matchedCount, "voter")}`;
    const scope = isVoterFilterEmpty(voterFilter)
        ? "the whole election"
        : `this list (${describeVoterFilter(voterFilter)})`;
    return {
        title: option.formatQuestion(formatActionQuantity(option, affectedCount)),
        message: `This applies to ${share} in ${scope}.\n\n${option.consequence}`,
        confirmLabel: option.label,
        isDestructive: option.isDestructive,
    };
};

export const formatBulkResult = (option, affectedCount) =>
    option.formatResult(formatActionQuantity(option, affectedCount));
