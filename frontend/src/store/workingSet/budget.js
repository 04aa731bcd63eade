import {
    countJsonBytes,
    takeWithinBudget,
    WORKING_SET_BUDGET_BYTES,
} from "../../utils/storageBudget";

const omitLatestEntry = ({ latestEntry, ...voter }) => voter;

const countEntryBytes = ({ latestEntry }) => countJsonBytes({ latestEntry });

/** The voter's own fields repeat an entry's result, support level and time, but not its note. */
const sortByEntryPriority = (voters) => [
    ...voters.filter(({ latestEntry }) => latestEntry?.note),
    ...voters.filter(({ latestEntry }) => latestEntry && !latestEntry.note),
];

/**
 * Returns the voters to save. The budget goes to voters, lowest `storageRank` first, and what
 * remains to their latest entries, so an entry never displaces a voter.
 * @param {import("./chunks").SavedVoter[]} voters
 */
export const fitVotersToBudget = (voters) => {
    const rankedVoters = [...voters].sort(
        (first, second) => first.storageRank - second.storageRank,
    );
    if (countJsonBytes(rankedVoters) <= WORKING_SET_BUDGET_BYTES) {
        return rankedVoters;
    }
    const votersWithoutEntries = takeWithinBudget(
        rankedVoters.map(omitLatestEntry),
        WORKING_SET_BUDGET_BYTES,
    );
    const savedVoters = rankedVoters.slice(0, votersWithoutEntries.length);
    const remainingBytes = WORKING_SET_BUDGET_BYTES - countJsonBytes(votersWithoutEntries);
    const votersWithSavedEntry = new Set(
        takeWithinBudget(sortByEntryPriority(savedVoters), remainingBytes, countEntryBytes),
    );
    return savedVoters.map((voter) =>
        votersWithSavedEntry.has(voter) ? voter : omitLatestEntry(voter),
    );
};
