import { SESSION_CHANGED_ERROR } from "../../api/baseApi";
import { applyQueuedEntries } from "../../utils/outreach";
import { selectUserId } from "../session/slice";
import { selectHeldClientIds, selectLocalEntries, selectQueuedEntriesByVoterId } from "./selectors";
import { sendPendingEntries } from "./sender";
import { entriesQueued, entriesRemoved, entryRetried } from "./slice";
import { deleteStoredEntries, deleteStoredQueue, writeStoredEntries } from "./storage";

const STORAGE_ERROR = {
    errorCode: "storage_error",
    message: "This wasn't saved. Free up some space on your phone and try again.",
};

const rejectWithStorageError = () => Promise.reject(STORAGE_ERROR);

/** @returns {import("./slice").QueuedEntry} */
const buildEntry = ({ voter, ...fields }, state, services) => {
    const earlierEntries = selectQueuedEntriesByVoterId(state)[voter.id];
    return {
        ...fields,
        clientId: services.crypto.createUuid(),
        syncState: "pending",
        userId: selectUserId(state),
        campaignId: voter.campaignId,
        electionId: voter.electionId,
        voterId: voter.id,
        voter: { firstName: voter.firstName, lastName: voter.lastName },
        contactNumber: applyQueuedEntries(voter, earlierEntries).contactCount + 1,
        occurredAt: fields.occurredAt ?? new Date().toISOString(),
    };
};

/**
 * Stores the entries, and only then shows them. Resolves to their client IDs, or rejects with
 * `{ errorCode, message }` if they were not stored.
 * @param {object[]} drafts Each has `voter` (a VoterDetail) and the fields of OutreachRequest.
 * @param {{ holdMs?: number }} [options] How long `undoEntries` can withdraw the entries.
 */
export const enqueueOutreach =
    (drafts, { holdMs = 0 } = {}) =>
    async (dispatch, getState, services) => {
        const state = getState();
        if (!selectUserId(state)) {
            return Promise.reject(SESSION_CHANGED_ERROR);
        }
        const entries = drafts.map((draft) => buildEntry(draft, state, services));
        await writeStoredEntries(services, entries).catch(rejectWithStorageError);
        if (selectUserId(getState()) === selectUserId(state)) {
            dispatch(entriesQueued({ entries, holdMs }));
        }
        return entries.map((entry) => entry.clientId);
    };

/** Deletes unsent `entries`. If storage fails, it restores them and rejects. */
export const discardEntries = (entries) => async (dispatch, getState, services) => {
    // Remove them from the store first, so that the sender cannot take one during the deletion.
    dispatch(entriesRemoved(entries));
    try {
        await deleteStoredEntries(services, entries);
    } catch {
        const userId = selectUserId(getState());
        dispatch(entriesQueued({ entries: entries.filter((entry) => entry.userId === userId) }));
        await rejectWithStorageError();
    }
};

/** Withdraws the entries if all of them are still held. Resolves to whether it did. */
export const undoEntries = (clientIds) => async (dispatch, getState) => {
    const state = getState();
    if (!clientIds.every((clientId) => selectHeldClientIds(state).includes(clientId))) {
        return false;
    }
    const entries = selectLocalEntries(state).filter(({ clientId }) =>
        clientIds.includes(clientId),
    );
    return dispatch(discardEntries(entries)).then(
        () => true,
        () => false,
    );
};

/** Makes failed `entries` pending again. */
export const retryEntries = (entries) => async (dispatch, getState, services) => {
    const pendingEntries = entries.map((entry) => ({
        ...entry,
        syncState: "pending",
        failureMessage: undefined,
    }));
    await writeStoredEntries(services, pendingEntries).catch(rejectWithStorageError);
    pendingEntries.forEach((entry) => dispatch(entryRetried(entry)));
};

/** Sends the pending entries that are not held. Resolves when the attempt has ended. */
export const flushOutreachQueue = () => sendPendingEntries;

/** Erases the queue of `userId`, during that user's session or after it. */
export const eraseOutreachQueue = (userId) => async (dispatch, getState, services) => {
    const entries = selectLocalEntries(getState()).filter((entry) => entry.userId === userId);
    dispatch(entriesRemoved(entries));
    await deleteStoredQueue(services, userId);
};
