/** Refetches after synced entries and deferred live events, and then removes those entries. */
import { isAnyOf } from "@reduxjs/toolkit";
import { api } from "../../api";
import { getAffectedTags } from "../../api/cacheTags";
import { connectionRestored, selectIsOnline } from "../device/slice";
import { liveRefetchDeferred } from "../liveUpdates/actions";
import {
    selectFailedAttemptCount,
    selectIsRefetchDeferred,
    selectNextSendableEntry,
    selectSyncedEntries,
} from "./selectors";
import { entriesRemoved, entrySynced } from "./slice";

// This bounds the age of the responses that are saved for offline use.
export const MAX_REFETCH_DEFERRAL_MS = 120_000;
// Longer than a request in flight plus its refetch can take.
const SYNCED_ENTRY_RETENTION_MS = 30_000;

const selectIsRefetchAllowed = (state) => !selectIsRefetchDeferred(state);

const selectIsSenderIdle = (state) =>
    !selectNextSendableEntry(state) || selectFailedAttemptCount(state) > 0;

const waitForState = async ({ condition, getState }, predicate, timeoutMs) => {
    if (!predicate(getState())) {
        await condition((action, state) => predicate(state), timeoutMs);
    }
};

const refetchWhenAllowed = async (action, listenerApi) => {
    const { condition, delay, dispatch, getState, subscribe, unsubscribe } = listenerApi;
    // One refetch covers every entry that is synced, and every event that is deferred, during the wait.
    unsubscribe();
    await waitForState(listenerApi, selectIsRefetchAllowed, MAX_REFETCH_DEFERRAL_MS);
    await waitForState(listenerApi, selectIsSenderIdle);
    subscribe();

    const syncedEntries = selectSyncedEntries(getState());
    dispatch(api.util.invalidateTags(getAffectedTags(["outreach"])));
    await delay(SYNCED_ENTRY_RETENTION_MS);
    while (!selectIsOnline(getState())) {
        await condition(connectionRestored.match);
        await delay(SYNCED_ENTRY_RETENTION_MS);
    }
    dispatch(entriesRemoved(syncedEntries));
};

export const registerRefetchListener = (startListening) =>
    startListening({
        matcher: isAnyOf(entrySynced, liveRefetchDeferred),
        effect: refetchWhenAllowed,
    });
