import { sendSessionRequest } from "../../api/baseApi";
import { selectUserId } from "../session/slice";
import { createSingleFlightThunk } from "../singleFlight";
import { selectIsQueueLoaded, selectNextSendableEntry } from "./selectors";
import {
    attemptFailed,
    entryRefused,
    entrySynced,
    queueLoaded,
    queueLoadFailed,
    voidedEntrySynced,
} from "./slice";
import { deleteStoredEntries, readStoredQueue, writeStoredEntries } from "./storage";

const TRANSIENT_CLIENT_STATUSES = [401, 408, 429];

// If this write fails, the stored entry is still pending, and is replayed after the next launch.
const ignoreWriteError = () => {};

/** `error.status` is undefined unless the API itself answered. */
const isRefusal = (error) =>
    error?.status >= 400 && error.status < 500 && !TRANSIENT_CLIENT_STATUSES.includes(error.status);

const buildRequestBody = (entry) => ({
    clientId: entry.clientId,
    voterId: entry.voterId,
    taskId: entry.taskId,
    method: entry.method,
    result: entry.result,
    supportLevel: entry.supportLevel,
    note: entry.note,
    followUpDate: entry.followUpDate,
    doNotContactReason: entry.doNotContactReason,
    occurredAt: entry.occurredAt,
    sentAt: new Date().toISOString(),
});

/** Reads the current user's stored entries, unless they are already in the store. */
export const loadOutreachQueue = () => async (dispatch, getState, services) => {
    const userId = selectUserId(getState());
    const isLoadNeeded = () =>
        selectUserId(getState()) === userId && !selectIsQueueLoaded(getState());
    if (!userId || !isLoadNeeded()) {
        return;
    }
    const queue = await readStoredQueue(services, userId).catch(() => null);
    if (isLoadNeeded()) {
        dispatch(queue ? queueLoaded(queue) : queueLoadFailed());
    }
};

/** Resolves to false if `entry` is still pending. */
const sendEntry = (entry) => async (dispatch, getState, services) => {
    const { data, error } = await sendSessionRequest(
        { method: "POST", url: "/outreach", body: buildRequestBody(entry) },
        { dispatch, getState, extra: services },
    );

    if (data?.clientId === entry.clientId) {
        const syncedEntry = { ...entry, ...data, syncState: "synced", syncedAt: Date.now() };
        dispatch(data.voidedAt ? voidedEntrySynced(entry) : entrySynced(syncedEntry));
        await deleteStoredEntries(services, [entry]).catch(ignoreWriteError);
        return true;
    }
    if (isRefusal(error)) {
        const failedEntry = { ...entry, syncState: "failed", failureMessage: error.message };
        dispatch(entryRefused(failedEntry));
        await writeStoredEntries(services, [failedEntry]).catch(ignoreWriteError);
        return true;
    }
    dispatch(attemptFailed());
    return false;
};

/** The one sender. It sends one entry at a time, and stops at the first transient error. */
export const sendPendingEntries = createSingleFlightThunk(async (dispatch, getState) => {
    await dispatch(loadOutreachQueue());
    let entry = selectNextSendableEntry(getState());
    while (entry && (await dispatch(sendEntry(entry)))) {
        entry = selectNextSendableEntry(getState());
    }
});
