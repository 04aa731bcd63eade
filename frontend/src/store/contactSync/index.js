import { isAnyOf } from "@reduxjs/toolkit";
import { api } from "../../api";
import { matchPagesEndpoint } from "../../api/matchPages";
import { campaignSelected, electionSelected } from "../campaigns/slice";
import { appForegrounded } from "../device/slice";
import { endpointResponsesRemoved } from "../savedResponses/slice";
import { sessionStarted } from "../session/slice";
import { syncProgressSlice } from "./progressSlice";
import { contactSyncSlice } from "./slice";
import { syncContactsIfOutdated } from "./thunks";

const SAVED_ENDPOINT_NAMES = [matchPagesEndpoint.name, api.endpoints.getMatchSummary.name];

const registerListeners = (startListening) => {
    // An import's live event is not a trigger: every connected phone would sync at the same time.
    startListening({
        matcher: isAnyOf(sessionStarted, appForegrounded, campaignSelected, electionSelected),
        effect: (action, { dispatch }) => dispatch(syncContactsIfOutdated()),
    });
    startListening({
        matcher: api.endpoints.deleteMatches.matchFulfilled,
        effect: (action, { dispatch }) => dispatch(endpointResponsesRemoved(SAVED_ENDPOINT_NAMES)),
    });
};

export const contactSyncFeature = {
    slices: [syncProgressSlice],
    persistedSlices: [contactSyncSlice],
    registerListeners,
};
