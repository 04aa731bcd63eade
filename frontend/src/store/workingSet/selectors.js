/**
 * Each exported voter selector has two stages. The first depends only on the stored voters, so a
 * new entry repeats only the second, which applies the queued entries.
 */
import { createSelector } from "@reduxjs/toolkit";
import { applyPhoneOptOut, isPhoneShared } from "../../utils/contactRestrictions";
import { isElectionUnclosed } from "../../utils/elections";
import { applyQueuedEntries } from "../../utils/outreach";
import { selectCurrentCampaign } from "../campaigns/slice";
import { selectQueuedEntries, selectQueuedEntriesByVoterId } from "../outreachQueue/selectors";
import { findVoter, listVoters } from "./chunks";

const buildTaskVoter = (voter, taskId) => {
    const slot = voter.taskSlots.find((taskSlot) => taskSlot.taskId === taskId);
    return slot && { ...slot, voter };
};

const selectChunks = (state) => state.workingSet.chunks;
const selectMetadata = (state) => state.workingSet.metadata;
const selectArgument = (state, argument) => argument;

const selectStoredVoters = createSelector([selectChunks], listVoters);

/** The voter without queued entries applied. */
export const selectStoredVoter = (state, voterId) => findVoter(selectChunks(state), voterId);

export const selectIsVoterStale = (state, voterId) =>
    state.workingSet.staleVoterIds.includes(voterId);

const selectStoredElectionVoters = createSelector(
    [selectStoredVoters, selectArgument],
    (voters, electionId) => voters.filter((voter) => voter.electionId === electionId),
);

const selectStoredTaskVoters = createSelector(
    [selectStoredVoters, selectArgument],
    (voters, taskId) =>
        voters
            .map((voter) => buildTaskVoter(voter, taskId))
            .filter(Boolean)
            .sort((first, second) => first.sortIndex - second.sortIndex),
);

/** Returns a function that applies the queue to a voter. An unaffected voter keeps its identity. */
const selectQueueOverlay = createSelector(
    [selectChunks, selectQueuedEntries, selectQueuedEntriesByVoterId],
    (chunks, entries, entriesByVoterId) => {
        const optedOutVoters = entries
            .filter((entry) => entry.doNotContactReason === "asked")
            .map((entry) => findVoter(chunks, entry.voterId))
            .filter(Boolean);
        return (storedVoter) => {
            const voterEntries = entriesByVoterId[storedVoter.id];
            const voter = voterEntries
                ? applyQueuedEntries(storedVoter, voterEntries)
                : storedVoter;
            return optedOutVoters.some((optedOutVoter) => isPhoneShared(voter, optedOutVoter))
                ? applyPhoneOptOut(voter)
                : voter;
        };
    },
);

/** `(state, voterId)`: the saved voter, or undefined. */
export const selectSavedVoter = createSelector(
    [selectStoredVoter, selectQueueOverlay],
    (voter, applyQueue) => voter && applyQueue(voter),
);

/** `(state, electionId)`: the election's saved voters, unsorted. */
export const selectSavedVoters = createSelector(
    [selectStoredElectionVoters, selectQueueOverlay],
    (voters, applyQueue) => voters.map(applyQueue),
);

const selectStoredCampaignVoters = createSelector(
    [selectStoredVoters, selectCurrentCampaign],
    (voters, campaign) => {
        const electionIds = (campaign?.elections ?? [])
            .filter(isElectionUnclosed)
            .map(({ id }) => id);
        return voters.filter((voter) => electionIds.includes(voter.electionId));
    },
);

/** The saved voters of the selected campaign's unclosed elections, unsorted. */
export const selectSavedCampaignVoters = createSelector(
    [selectStoredCampaignVoters, selectQueueOverlay],
    (voters, applyQueue) => voters.map(applyQueue),
);

/** `(state, taskId)`: `{ voter, sortIndex, doorIndex, streetSide, isCompleted }` by `sortIndex`. */
export const selectTaskVoters = createSelector(
    [selectStoredTaskVoters, selectQueueOverlay],
    (taskVoters, applyQueue) =>
        taskVoters.map((taskVoter) => {
            const voter = applyQueue(taskVoter.voter);
            return voter === taskVoter.voter ? taskVoter : buildTaskVoter(voter, taskVoter.taskId);
        }),
);

/** `isLoaded` is true once a copy from storage or from the server is in the store. */
export const selectWorkingSetStatus = createSelector(
    [selectMetadata, (state) => state.workingSet.isRefreshing, (state) => state.workingSet.error],
    (metadata, isRefreshing, error) => ({
        isLoaded: metadata !== null,
        isRefreshing,
        savedAt: metadata?.savedAt ?? null,
        omittedVoterCount: metadata?.omittedVoterCount ?? 0,
        error,
    }),
);

export const selectHasWorkingSetWriteFailed = (state) => state.workingSet.hasWriteFailed;

/** The values to persist, by storage key. */
export const selectWorkingSetRecords = createSelector(
    [selectChunks, selectMetadata],
    (chunks, metadata) => (metadata ? { ...chunks, metadata } : {}),
);
