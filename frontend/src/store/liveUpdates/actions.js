import { createAction } from "@reduxjs/toolkit";

/** The payload is `{ topic, campaignId, ids }`. Empty `ids` means any number of rows. */
export const liveEventReceived = createAction("liveUpdates/eventReceived");

/** The WebSocket was authenticated. Events from before this action were not received. */
export const liveUpdatesConnected = createAction("liveUpdates/connected");
