import { createSelector } from "@reduxjs/toolkit";
import { groupBy } from "../../utils/collections";

const groupByVoterId = (entries) => groupBy(entries, (entry) => entry.voterId);

/** The pending, failed and recently synced entries of all campaigns, oldest first. */
export const selectLocalEntries = (state) => state.outreachQueue.entries;

/** The entries that the server has not confirmed: those whose `syncState` is pending or failed. */
export const selectQueuedEntries = createSelector([selectLocalEntries], (entries) =>
    entries.filter((entry) => entry.syncState !== "synced"),
);

/** Maps a voter ID to the `entries` argument of `applyQueuedEntries`. */
export const selectQueuedEntriesByVoterId = createSelector([selectLocalEntries], groupByVoterId);

/** `(state, receivedAtMs)`: the entries that a server count received at that time lacks. */
export const selectUncountedEntries = createSelector(
    [selectLocalEntries, (state, receivedAtMs = 0) => receivedAtMs],
    (entries, receivedAtMs) =>
        entries.filter((entry) => entry.syncState === "pending" || entry.syncedAt > receivedAtMs),
);

export const selectIsRefetchDeferred = (state) => state.outreachQueue.isRefetchDeferred;

export const selectHeldClientIds = (state) => state.outreachQueue.heldClientIds;

/** The pending entries that can no longer be undone. */
export const selectSendableEntries = createSelector(
    [selectLocalEntries, selectHeldClientIds],
    (entries, heldClientIds) =>
        entries.filter(
            ({ syncState, clientId }) =>
                syncState === "pending" && !heldClientIds.includes(clientId),
        ),
);

export const selectSyncedEntries = createSelector([selectLocalEntries], (entries) =>
    entries.filter((entry) => entry.syncState === "synced"),
);

export const selectIsQueueLoaded = (state) => state.outreachQueue.isLoaded;

export const selectFailedAttemptCount = (state) => state.outreachQueue.failedAttemptCount;

/** One voter's entries are sent in order, because `contactNumber` counts the earlier ones. */
const selectOldestEntryPerVoter = createSelector([selectSendableEntries], (entries) =>
    Object.values(groupByVoterId(entries)).map(([oldestEntry]) => oldestEntry),
);

/**
 * The oldest sendable entry, and another voter's after each failed attempt: an entry that a server
 * or proxy can never process must not block the queue.
 */
export const selectNextSendableEntry = (state) => {
    const entries = selectOldestEntryPerVoter(state);
    return entries.length > 0
        ? entries[selectFailedAttemptCount(state) % entries.length]
        : undefined;
};
