import { takeWithinBudget, WORKING_SET_BUDGET_BYTES } from "../../utils/storageBudget";

/** A positive rank means that the voter is in the working set only because of tasks. */
const omitEntryIfCompleted = (voter) =>
    voter.storageRank > 0 && voter.taskSlots.every((slot) => slot.isCompleted)
        ? { ...voter, latestEntry: undefined }
        : voter;

/**
 * Returns the voters to save. Above the budget, completed task voters lose their latest entry
 * first, so that finished work never displaces remaining work. Then the highest ranks are omitted.
 */
export const fitVotersToBudget = (voters) => {
    const rankedVoters = [...voters].sort(
        (first, second) => first.storageRank - second.storageRank,
    );
    const fittingVoters = takeWithinBudget(rankedVoters, WORKING_SET_BUDGET_BYTES);
    return fittingVoters.length === voters.length
        ? fittingVoters
        : takeWithinBudget(rankedVoters.map(omitEntryIfCompleted), WORKING_SET_BUDGET_BYTES);
};
