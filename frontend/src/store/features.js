import { campaignsFeature } from "./campaigns";
import { contactSyncFeature } from "./contactSync";
import { destinationFeature } from "./destination";
import { deviceFeature } from "./device";
import { liveUpdatesFeature } from "./liveUpdates";
import { lockFeature } from "./lock";
import { notificationsFeature } from "./notifications";
import { outreachQueueFeature } from "./outreachQueue";
import { savedResponsesFeature } from "./savedResponses";
import { sessionFeature } from "./session";
import { workingSetFeature } from "./workingSet";

/**
 * @typedef {object} Feature
 * @property {object[]} [slices] Slices that the store does not persist.
 * @property {object[]} [persistedSlices] Slices that the store writes to AsyncStorage on change.
 * @property {(startListening: Function) => void} [registerListeners]
 */

/** @type {Feature[]} */
export const FEATURES = [
    campaignsFeature,
    contactSyncFeature,
    destinationFeature,
    deviceFeature,
    liveUpdatesFeature,
    lockFeature,
    notificationsFeature,
    outreachQueueFeature,
    savedResponsesFeature,
    sessionFeature,
    workingSetFeature,
];
