import { addTagTypes as ALL_TAGS, api } from "../../api";
import { getAffectedTags } from "../../api/cacheTags";
import { createBurstThrottle } from "../../utils/throttle";
import { selectCurrentCampaign } from "../campaigns/slice";
import { selectIsInBackground } from "../device/slice";
import { selectIsRefetchDeferred } from "../outreachQueue/selectors";
import {
    liveEventReceived,
    liveRefetchDeferred,
    liveUpdatesConnected,
    VOTER_TOPICS,
} from "./actions";

// The refetch intervals during a continuous stream of events.
export const DEFAULT_REFETCH_INTERVAL_MS = 5000;
export const VOTER_EVENT_REFETCH_INTERVAL_MS = 30_000;

const VOTER_EVENT_LIST_TAGS = getAffectedTags(VOTER_TOPICS).filter((tag) => tag !== "dashboard");
// The working set delivers what these topics change on a screen that shows only saved voters.
const DEFERRABLE_TOPICS = [...VOTER_TOPICS, "imports"];

/** Mutations, a change of campaign and a return to the foreground each refetch by themselves. */
const isRefetchRedundant = (state, { campaignId, isOwn }) =>
    isOwn || campaignId !== selectCurrentCampaign(state)?.id || selectIsInBackground(state);

/** @returns {Array<{ tags: string[], intervalMs: number }>} */
const listInvalidations = (state, event) => {
    if (!VOTER_TOPICS.includes(event.topic)) {
        return [{ tags: getAffectedTags([event.topic]), intervalMs: DEFAULT_REFETCH_INTERVAL_MS }];
    }
    if (isRefetchRedundant(state, event)) {
        return [];
    }
    // Every claim and entry in the campaign is an event. Only a manager's dashboard keeps up.
    const dashboardIntervalMs =
        selectCurrentCampaign(state).role === "manager"
            ? DEFAULT_REFETCH_INTERVAL_MS
            : VOTER_EVENT_REFETCH_INTERVAL_MS;
    return [
        { tags: ["dashboard"], intervalMs: dashboardIntervalMs },
        { tags: VOTER_EVENT_LIST_TAGS, intervalMs: VOTER_EVENT_REFETCH_INTERVAL_MS },
    ];
};

export const registerInvalidationListeners = (startListening) => {
    // One throttle per list of tags: a stream of outreach must not delay a new task.
    const throttlesByKey = {};

    startListening({
        actionCreator: liveEventReceived,
        effect: ({ payload: event }, { dispatch, getState }) => {
            const state = getState();
            const invalidations = listInvalidations(state, event);
            const isDeferred =
                selectIsRefetchDeferred(state) && DEFERRABLE_TOPICS.includes(event.topic);
            if (isDeferred && invalidations.length > 0) {
                dispatch(liveRefetchDeferred());
                return;
            }
            for (const { tags, intervalMs } of invalidations) {
                const key = tags.join();
                throttlesByKey[key] ??= createBurstThrottle(() =>
                    dispatch(api.util.invalidateTags(tags)),
                );
                throttlesByKey[key](intervalMs);
            }
        },
    });

    startListening({
        actionCreator: liveUpdatesConnected,
        effect: (action, { dispatch }) => {
            dispatch(api.util.invalidateTags(ALL_TAGS));
        },
    });
};
