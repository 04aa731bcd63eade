import { createAction } from "@reduxjs/toolkit";

/** The topics whose `ids` are voter IDs. */
export const VOTER_TOPICS = ["outreach", "voters"];

/**
 * The payload is `{ topic, campaignId, ids, isOwn }`. Empty `ids` means any number of rows, and
 * `isOwn` means that this phone's own requests caused the event.
 */
export const liveEventReceived = createAction("liveUpdates/eventReceived");

/** The refetch for a live event is left to the periodic one. See `useDeferredRefetch`. */
export const liveRefetchDeferred = createAction("liveUpdates/refetchDeferred");

/** The WebSocket is ready. Events from before this action may not have been received. */
export const liveUpdatesConnected = createAction("liveUpdates/connected");
