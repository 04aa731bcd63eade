import { isAnyOf } from "@reduxjs/toolkit";
import { appForegrounded, connectionRestored, selectIsInBackground } from "../device/slice";
import { selectUserId, sessionStarted } from "../session/slice";
import { registerRefetchListener } from "./refetch";
import {
    selectFailedAttemptCount,
    selectIsQueueLoaded,
    selectNextSendableEntry,
} from "./selectors";
import { loadOutreachQueue } from "./sender";
import { entriesQueued, entryRetried, holdEnded, outreachQueueSlice } from "./slice";
import { flushOutreachQueue } from "./thunks";
import { registerVoidListeners } from "./voidedEntries";

// The delay keeps the request out of the frame that responds to a tap.
const SEND_DELAY_MS = 50;
const BASE_BACKOFF_MS = 1000;
const MAX_BACKOFF_MS = 60_000;

/** Exponential backoff with jitter, so that phones do not retry together after an outage. */
const getBackoffMs = (failedAttemptCount) =>
    Math.min(BASE_BACKOFF_MS * 2 ** failedAttemptCount, MAX_BACKOFF_MS) * (1 - Math.random() / 2);

const selectIsAttemptNeeded = (state) =>
    Boolean(selectUserId(state) && (selectNextSendableEntry(state) || !selectIsQueueLoaded(state)));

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
    registerRefetchListener(startListening);
    registerVoidListeners(startListening);
};

export const outreachQueueFeature = { slices: [outreachQueueSlice], registerListeners };
