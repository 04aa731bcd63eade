/** The server's voter filter, for saved voters. */
import { getCalendarDate } from "./dates";
import { UNKNOWN_SUPPORT_LEVEL, updateVoterFilter } from "./voterFilter";
import { createSearchPredicate } from "./voterSearch";

const CLAIM_STATUS_PREDICATES = {
    unclaimed: (voter) => !voter.claimedBy,
    claimed: (voter) => Boolean(voter.claimedBy),
    mine: (voter, userId) => voter.claimedBy === userId,
    stale: (voter) => Boolean(voter.isClaimStale),
};

const FIELD_PREDICATES = {
    precinct: (voter, names) => names.includes(voter.precinct),
    supportLevel: (voter, levels) => levels.includes(voter.supportLevel ?? UNKNOWN_SUPPORT_LEVEL),
    claimStatus: (voter, status, { userId }) => CLAIM_STATUS_PREDICATES[status](voter, userId),
    lastResult: (voter, result) => voter.lastResult === result,
    lastContactBefore: ({ lastContactAt }, date, { timeZone }) =>
        Boolean(lastContactAt) && getCalendarDate(new Date(lastContactAt), timeZone) < date,
    isContacted: (voter, expected) => Boolean(voter.contactCount) === expected,
    hasPhone: (voter, expected) => Boolean(voter.phoneE164) === expected,
    isPriority: (voter, expected) => Boolean(voter.isPriority) === expected,
    hasVoted: (voter, expected) => Boolean(voter.hasVoted) === expected,
    isDoNotContact: (voter, expected) => Boolean(voter.doNotContactReason) === expected,
};

/**
 * Returns the voters of `searchIndex` that match `voterFilter`.
 * @param {Array<object>} searchIndex The result of `buildSearchIndex`.
 * @param {{ userId: string, regionCode: string, timeZone: string }} context
 */
export const filterSavedVoters = (searchIndex, voterFilter, context) => {
    const matchesSearch = createSearchPredicate(voterFilter.search ?? "", context.regionCode);
    const fields = Object.entries(updateVoterFilter(voterFilter, { search: null }));

    return searchIndex
        .filter(matchesSearch)
        .map(({ voter }) => voter)
        .filter((voter) =>
            fields.every(([name, value]) => FIELD_PREDICATES[name](voter, value, context)),
        );
};
