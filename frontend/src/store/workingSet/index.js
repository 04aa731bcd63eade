import { isAnyOf, isFulfilled } from "@reduxjs/toolkit";
import { campaignAccessEnded } from "../campaigns/actions";
import { selectCampaigns } from "../campaigns/slice";
import { appForegrounded, connectionRestored } from "../device/slice";
import { liveEventReceived, liveUpdatesConnected, VOTER_TOPICS } from "../liveUpdates/actions";
import { entrySynced } from "../outreachQueue/slice";
import { registerRecordPersistence } from "../recordPersistence";
import { sessionStarted } from "../session/slice";
import { selectStoredVoter, selectWorkingSetRecords } from "./selectors";
import {
    downloadFailed,
    votersInvalidated,
    voterUpdateFailed,
    workingSetInvalidated,
    workingSetLoaded,
    workingSetSlice,
    workingSetWriteSettled,
} from "./slice";
import { syncWorkingSet } from "./thunks";

const THROTTLE_MS = 1000;
const RETRY_DELAY_MS = 30_000;
const UNRELATED_TOPICS = ["accounts", "notifications"];
// Any other mutation causes a version check, which downloads nothing if the set is unchanged.
const UNRELATED_MUTATIONS = [
    "setPushToken",
    "markNotificationRead",
    "markAllNotificationsRead",
    "updateNotificationSetting",
];

const isRelatedMutation = (action) =>
    isFulfilled(action) &&
    action.meta.arg?.type === "mutation" &&
    !UNRELATED_MUTATIONS.includes(action.meta.arg.endpointName);

const invalidateForLiveEvent = ({ payload: event }, { dispatch, getState }) => {
    // The response to an entry or a void updates the voter.
    if (event.isOwn && event.topic === "outreach") {
        return;
    }
    const state = getState();
    if (VOTER_TOPICS.includes(event.topic) && event.ids.length > 0) {
        // A manager receives the events of every voter, and a volunteer only those of their own.
        const campaign = selectCampaigns(state)?.find(({ id }) => id === event.campaignId);
        const voterIds = event.ids.filter(
            (voterId) => campaign?.role === "volunteer" || selectStoredVoter(state, voterId),
        );
        if (voterIds.length > 0) {
            dispatch(votersInvalidated(voterIds));
        }
    } else if (!UNRELATED_TOPICS.includes(event.topic)) {
        dispatch(workingSetInvalidated());
    }
};

/** Creates an effect that syncs once after `delayMs`, however often it is triggered meanwhile. */
const createDelayedSync =
    (delayMs) =>
    async (action, { delay, dispatch, subscribe, unsubscribe }) => {
        unsubscribe();
        await delay(delayMs);
        subscribe();
        await dispatch(syncWorkingSet());
    };

const registerListeners = (startListening) => {
    registerRecordPersistence(startListening, {
        name: workingSetSlice.name,
        selectRecords: selectWorkingSetRecords,
        recordsLoaded: workingSetLoaded,
        writeSettled: workingSetWriteSettled,
    });
    startListening({
        matcher: isAnyOf(
            sessionStarted,
            appForegrounded,
            connectionRestored,
            liveUpdatesConnected,
            campaignAccessEnded,
        ),
        effect: async (action, { dispatch }) => {
            dispatch(workingSetInvalidated());
            await dispatch(syncWorkingSet());
        },
    });
    startListening({
        predicate: isRelatedMutation,
        effect: async ({ meta, payload }, { dispatch }) => {
            const voterId = meta.arg.originalArgs?.voterId ?? payload?.voterId;
            dispatch(voterId ? votersInvalidated([voterId]) : workingSetInvalidated());
            await dispatch(syncWorkingSet());
        },
    });
    startListening({ actionCreator: liveEventReceived, effect: invalidateForLiveEvent });
    startListening({
        matcher: isAnyOf(liveEventReceived, entrySynced),
        effect: createDelayedSync(THROTTLE_MS),
    });
    startListening({
        matcher: isAnyOf(downloadFailed, voterUpdateFailed),
        effect: createDelayedSync(RETRY_DELAY_MS),
    });
};

export const workingSetFeature = { slices: [workingSetSlice], registerListeners };
