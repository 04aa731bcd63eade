import { createSelector } from "@reduxjs/toolkit";

/** The pending, failed and recently synced entries of all campaigns, oldest first. */
export const selectLocalEntries = (state) => state.outreachQueue.entries;

/** The entries that the server has not confirmed: those whose `syncState` is pending or failed. */
export const selectQueuedEntries = createSelector([selectLocalEntries], (entries) =>
    entries.filter((entry) => entry.syncState !== "synced"),
);

/** Maps a voter ID to the `entries` argument of `applyQueuedEntries`. */
export const selectQueuedEntriesByVoterId = createSelector([selectLocalEntries], (entries) => {
    const entriesByVoterId = {};
    for (const entry of entries) {
        entriesByVoterId[entry.voterId] ??= [];
        entriesByVoterId[entry.voterId].push(entry);
    }
    return entriesByVoterId;
});

/** `(state, receivedAtMs)`: the entries that a server count received at that time lacks. */
export const selectUncountedEntries = createSelector(
    [selectLocalEntries, (state, receivedAtMs = 0) => receivedAtMs],
    (entries, receivedAtMs) =>
        entries.filter((entry) => entry.syncState === "pending" || entry.syncedAt > receivedAtMs),
);

export const selectHeldClientIds = (state) => state.outreachQueue.heldClientIds;

export const selectNextSendableEntry = (state) =>
    selectLocalEntries(state).find(
        ({ syncState, clientId }) =>
            syncState === "pending" && !selectHeldClientIds(state).includes(clientId),
    );

export const selectIsQueueLoaded = (state) => state.outreachQueue.isLoaded;

export const selectFailedAttemptCount = (state) => state.outreachQueue.failedAttemptCount;
