import { createSlice, original } from "@reduxjs/toolkit";

/** @typedef {import("../../api/generated/schema").components["schemas"]} Schemas */
/** @typedef {Schemas["OutreachRequest"] & LocalEntryFields} QueuedEntry */

/**
 * @typedef {object} LocalEntryFields
 * @property {"pending" | "synced" | "failed"} syncState A synced entry is no longer stored. It
 *     stays in memory until the cached responses include it.
 * @property {string} userId
 * @property {string} campaignId
 * @property {string} electionId
 * @property {{ firstName: string, lastName: string }} voter
 * @property {number} contactNumber The voter's `contactCount` including this entry.
 * @property {string} [failureMessage] The server's reason for refusing a failed entry.
 * @property {number} [syncedAt] The device's time at the confirmation, in milliseconds.
 */

// Iterating over `original` avoids creating an Immer draft for each entry of a long queue.
const replaceEntry = (state, { payload: newEntry }) => {
    state.entries = original(state).entries.map((entry) =>
        entry.clientId === newEntry.clientId ? newEntry : entry,
    );
    state.failedAttemptCount = 0;
};

export const outreachQueueSlice = createSlice({
    name: "outreachQueue",
    initialState: {
        /** @type {QueuedEntry[]} Oldest first. */
        entries: [],
        /** The entries that are not sent yet because they can still be undone. */
        heldClientIds: [],
        isLoaded: false,
        hasUnreadableEntries: false,
        /** The consecutive attempts that left an entry pending. */
        failedAttemptCount: 0,
        /** See `useDeferredRefetch`. */
        isRefetchDeferred: false,
    },
    reducers: {
        queueLoaded: (state, { payload: { entries, unreadableCount } }) => {
            const knownIds = new Set(state.entries.map((entry) => entry.clientId));
            state.entries.unshift(...entries.filter((entry) => !knownIds.has(entry.clientId)));
            state.isLoaded = true;
            state.hasUnreadableEntries = unreadableCount > 0;
        },
        queueLoadFailed: (state) => {
            state.hasUnreadableEntries = true;
            state.failedAttemptCount += 1;
        },
        entriesQueued: (state, { payload: { entries, holdMs } }) => {
            state.entries.push(...entries);
            if (holdMs > 0) {
                state.heldClientIds.push(...entries.map((entry) => entry.clientId));
            }
        },
        /** The payload lists client IDs. Without it, every hold ends. */
        holdEnded: (state, { payload: clientIds = state.heldClientIds }) => {
            state.heldClientIds = state.heldClientIds.filter((id) => !clientIds.includes(id));
        },
        entrySynced: replaceEntry,
        /** The server had stored the entry, and it was voided before this replay. */
        voidedEntrySynced: (state, { payload: { clientId } }) => {
            state.entries = original(state).entries.filter((entry) => entry.clientId !== clientId);
            state.failedAttemptCount = 0;
        },
        entryRefused: replaceEntry,
        entryRetried: replaceEntry,
        attemptFailed: (state) => {
            state.failedAttemptCount += 1;
        },
        refetchDeferralChanged: (state, { payload: isDeferred }) => {
            state.isRefetchDeferred = isDeferred;
        },
        entriesRemoved: (state, { payload: entries }) => {
            const removedIds = new Set(entries.map((entry) => entry.clientId));
            state.entries = original(state).entries.filter(
                (entry) => !removedIds.has(entry.clientId),
            );
        },
    },
});

export const {
    queueLoaded,
    queueLoadFailed,
    entriesQueued,
    holdEnded,
    entrySynced,
    voidedEntrySynced,
    entryRefused,
    entryRetried,
    attemptFailed,
    refetchDeferralChanged,
    entriesRemoved,
} = outreachQueueSlice.actions;
