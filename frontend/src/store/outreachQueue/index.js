import { isAnyOf } from "@reduxjs/toolkit";
import { api } from "../../api";
import { getAffectedTags } from "../../api/cacheTags";
import {
    appForegrounded,
    connectionRestored,
    selectIsInBackground,
    selectIsOnline,
} from "../device/slice";
import { selectUserId, sessionStarted } from "../session/slice";
import { registerConnectionProbe } from "./connectionProbe";
import {
    selectFailedAttemptCount,
    selectIsQueueLoaded,
    selectLocalEntries,
    selectNextSendableEntry,
} from "./selectors";
import { loadOutreachQueue } from "./sender";
import {
    attemptFailed,
    entriesQueued,
    entriesRemoved,
    entryRetried,
    entrySynced,
    holdEnded,
    outreachQueueSlice,
} from "./slice";
import { flushOutreachQueue } from "./thunks";

// The delay keeps the request out of the frame that responds to a tap.
const SEND_DELAY_MS = 50;
const BASE_BACKOFF_MS = 1000;
const MAX_BACKOFF_MS = 60_000;
// Longer than a request in flight plus its refetch can take.
const SYNCED_ENTRY_RETENTION_MS = 30_000;

/** Exponential backoff with jitter, so that phones do not retry together after an outage. */
const getBackoffMs = (failedAttemptCount) =>
    Math.min(BASE_BACKOFF_MS * 2 ** failedAttemptCount, MAX_BACKOFF_MS) * (1 - Math.random() / 2);

const selectIsAttemptNeeded = (state) =>
    Boolean(selectUserId(state) && (selectNextSendableEntry(state) || !selectIsQueueLoaded(state)));

const selectHasPendingEntries = (state) =>
    selectLocalEntries(state).some((entry) => entry.syncState === "pending");

const selectSyncedEntries = (state) =>
    selectLocalEntries(state).filter((entry) => entry.syncState === "synced");

const sendWithBackoff = async (action, { cancelActiveListeners, delay, dispatch, getState }) => {
    cancelActiveListeners();
    await delay(SEND_DELAY_MS);
    while (selectIsAttemptNeeded(getState())) {
        await dispatch(flushOutreachQueue());
        await delay(getBackoffMs(selectFailedAttemptCount(getState())));
    }
};

/** A hold also ends in the background, where timers stop. */
const endHoldAfterTimeout = async ({ payload: { entries, holdMs } }, { condition, dispatch }) => {
    if (holdMs > 0) {
        await condition((action, state) => selectIsInBackground(state), holdMs);
        dispatch(holdEnded(entries.map((entry) => entry.clientId)));
    }
};

/**
 * Refetches when no entry is pending or an attempt fails, so that a backlog or a quick series of
 * taps causes one refetch. Removes the synced entries after that refetch.
 */
const refetchAfterSync = async (action, listenerApi) => {
    const { cancelActiveListeners, condition, delay, dispatch, getState } = listenerApi;
    cancelActiveListeners();
    if (selectHasPendingEntries(getState())) {
        await condition(
            (nextAction, state) =>
                attemptFailed.match(nextAction) || !selectHasPendingEntries(state),
        );
    }
    dispatch(api.util.invalidateTags(getAffectedTags(["outreach"])));

    await delay(SYNCED_ENTRY_RETENTION_MS);
    while (!selectIsOnline(getState())) {
        await condition(connectionRestored.match);
        await delay(SYNCED_ENTRY_RETENTION_MS);
    }
    dispatch(entriesRemoved(selectSyncedEntries(getState())));
};

/** A void lowers the voter's figures, which a synced entry of that voter would raise again. */
const removeSyncedEntriesOfVoter = ({ payload: { voterId } }, { dispatch, getState }) => {
    const entries = selectSyncedEntries(getState()).filter((entry) => entry.voterId === voterId);
    dispatch(entriesRemoved(entries));
};

const registerListeners = (startListening) => {
    startListening({
        actionCreator: sessionStarted,
        effect: (action, { dispatch }) => dispatch(loadOutreachQueue()),
    });
    startListening({
        matcher: isAnyOf(
            sessionStarted,
            appForegrounded,
            connectionRestored,
            entriesQueued,
            holdEnded,
            entryRetried,
        ),
        effect: sendWithBackoff,
    });
    startListening({ actionCreator: entriesQueued, effect: endHoldAfterTimeout });
    startListening({ actionCreator: entrySynced, effect: refetchAfterSync });
    startListening({
        matcher: api.endpoints.voidOutreach.matchFulfilled,
        effect: removeSyncedEntriesOfVoter,
    });
    registerConnectionProbe(startListening);
};

export const outreachQueueFeature = { slices: [outreachQueueSlice], registerListeners };
