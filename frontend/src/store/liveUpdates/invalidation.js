import { addTagTypes as ALL_TAGS, api } from "../../api";
import { getAffectedTags } from "../../api/cacheTags";
import { selectCurrentCampaign } from "../campaigns/slice";
import { selectIsInBackground } from "../device/slice";
import { liveEventReceived, liveUpdatesConnected } from "./actions";
import { createBurstThrottle } from "./throttle";

// Every claim and every outreach entry in the campaign publishes one of these.
const FREQUENT_TOPICS = ["outreach", "voters"];
// The refetch intervals during a continuous stream of events. Volunteers far outnumber managers.
export const DEFAULT_REFETCH_INTERVAL_MS = 5000;
export const VOLUNTEER_REFETCH_INTERVAL_MS = 30_000;

/** Mutations, a change of campaign and a return to the foreground each refetch by themselves. */
const isRefetchRedundant = (state, { topic, campaignId, isOwn }) =>
    FREQUENT_TOPICS.includes(topic) &&
    (isOwn || campaignId !== selectCurrentCampaign(state)?.id || selectIsInBackground(state));

const getRefetchInterval = (state, { topic }) =>
    FREQUENT_TOPICS.includes(topic) && selectCurrentCampaign(state).role === "volunteer"
        ? VOLUNTEER_REFETCH_INTERVAL_MS
        : DEFAULT_REFETCH_INTERVAL_MS;

export const registerInvalidationListeners = (startListening) => {
    // One throttle per topic: a stream of outreach must not delay a new task.
    const throttlesByTopic = {};

    startListening({
        actionCreator: liveEventReceived,
        effect: ({ payload: event }, { dispatch, getState }) => {
            if (isRefetchRedundant(getState(), event)) {
                return;
            }
            throttlesByTopic[event.topic] ??= createBurstThrottle(() =>
                dispatch(api.util.invalidateTags(getAffectedTags([event.topic]))),
            );
            throttlesByTopic[event.topic](getRefetchInterval(getState(), event));
        },
    });
    startListening({
        actionCreator: liveUpdatesConnected,
        effect: (action, { dispatch }) => {
            dispatch(api.util.invalidateTags(ALL_TAGS));
        },
    });
};
