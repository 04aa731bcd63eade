import { isAnyOf } from "@reduxjs/toolkit";
import { campaignSelected, electionSelected } from "../campaigns/slice";
import { appForegrounded } from "../device/slice";
import { sessionStarted } from "../session/slice";
import { syncProgressSlice } from "./progressSlice";
import { contactSyncSlice } from "./slice";
import { syncContactsIfOutdated } from "./thunks";

const registerListeners = (startListening) => {
    // An import's live event is not a trigger: every connected phone would sync at the same time.
    startListening({
        matcher: isAnyOf(sessionStarted, appForegrounded, campaignSelected, electionSelected),
        effect: (action, { dispatch }) => dispatch(syncContactsIfOutdated()),
    });
};

export const contactSyncFeature = {
    slices: [syncProgressSlice],
    persistedSlices: [contactSyncSlice],
    registerListeners,
};
