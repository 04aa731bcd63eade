/** @typedef {import("../api/generated/schema").components["schemas"]["VoterFilter"]} VoterFilter */
import { formatShortDate } from "./dates";
import { findOption } from "./options";
import { OUTREACH_RESULT_OPTIONS } from "./outreach";
import { formatQuantity, joinDetails } from "./text";
import { SUPPORT_LEVEL_OPTIONS, SUPPORTER_LEVELS } from "./voters";

export const UNKNOWN_SUPPORT_LEVEL = 0;

export const SUPPORT_FILTER_OPTIONS = [
    ...[...SUPPORT_LEVEL_OPTIONS].reverse(),
    { value: UNKNOWN_SUPPORT_LEVEL, label: "Support unknown" },
];

export const CLAIM_STATUS_OPTIONS = [
    { value: "unclaimed", label: "Unclaimed" },
    { value: "mine", label: "Claimed by you" },
    { value: "claimed", label: "Claimed by anyone" },
    { value: "stale", label: "Stale claim", description: "No outreach for 14 days" },
];

/** The yes-or-no fields of a filter. */
export const BOOLEAN_FILTER_FIELDS = [
    { name: "isContacted", title: "Outreach", trueLabel: "Contacted", falseLabel: "Not contacted" },
    { name: "hasVoted", title: "Turnout", trueLabel: "Voted", falseLabel: "Not voted" },
    { name: "hasPhone", title: "Phone", trueLabel: "Has phone", falseLabel: "No phone" },
    { name: "isPriority", title: "Focus", trueLabel: "Priority", falseLabel: "Not priority" },
    {
        name: "isDoNotContact",
        title: "Permission",
        trueLabel: "Do not contact",
        falseLabel: "OK to contact",
    },
];

const isValueSet = (value) => value !== undefined && value !== null && value.length !== 0;

/** Applies `changes` and drops the empty fields, so that equal filters share a cache entry. */
export const updateVoterFilter = (voterFilter, changes) =>
    Object.fromEntries(
        Object.entries({ ...voterFilter, ...changes }).filter(([, value]) => isValueSet(value)),
    );

export const isVoterFilterEmpty = (voterFilter) => !Object.values(voterFilter).some(isValueSet);

const describeSupportLevels = (levels) => {
    if (levels.length === 1) {
        return findOption(SUPPORT_FILTER_OPTIONS, levels[0]).label;
    }
    return levels.every((level) => SUPPORTER_LEVELS.includes(level))
        ? "Supporters"
        : formatQuantity(levels.length, "support level");
};

const FORMATTERS_BY_FIELD = {
    search: (search) => `“${search}”`,
    precinct: (names) =>
        names.length === 1 ? `Precinct ${names[0]}` : formatQuantity(names.length, "precinct"),
    claimStatus: (status) => findOption(CLAIM_STATUS_OPTIONS, status).label,
    supportLevel: describeSupportLevels,
    lastResult: (result) =>
        `Last result: ${findOption(OUTREACH_RESULT_OPTIONS, result).label.toLowerCase()}`,
    lastContactBefore: (date) => `Last contact before ${formatShortDate(date)}`,
    ...Object.fromEntries(
        BOOLEAN_FILTER_FIELDS.map(({ name, trueLabel, falseLabel }) => [
            name,
            (value) => (value ? trueLabel : falseLabel),
        ]),
    ),
};

/** Returns a label for each field that `voterFilter` sets, keyed by the field's name. */
export const getVoterFilterLabels = (voterFilter) =>
    Object.fromEntries(
        Object.entries(FORMATTERS_BY_FIELD)
            .filter(([name]) => isValueSet(voterFilter[name]))
            .map(([name, formatValue]) => [name, formatValue(voterFilter[name])]),
    );

/**
 * "Precinct 4-A · Supporters · Not voted", or "All voters" for an empty filter.
 * @param {VoterFilter} [voterFilter]
 */
export const describeVoterFilter = (voterFilter) =>
    joinDetails(Object.values(getVoterFilterLabels(voterFilter ?? {}))) || "All voters";
