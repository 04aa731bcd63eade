import { api } from "../../api";
import { createBurstThrottle } from "../../utils/throttle";
import { registerConnectionProbe } from "./connectionProbe";
import {
    appForegrounded,
    connectionRestored,
    deviceSlice,
    selectIsInBackground,
    selectIsOnline,
} from "./slice";

const SUSTAINED_RESTORATION_INTERVAL_MS = 15_000;

const announceRestoredConnection = (dispatch) => {
    dispatch(connectionRestored());
    dispatch(api.internalActions.onOnline());
};

const registerListeners = (startListening) => {
    // While only some requests fail, each refetch loses and restores the connection again.
    let announceThrottled;
    startListening({
        predicate: (action, state, previousState) =>
            selectIsOnline(state) && !selectIsOnline(previousState),
        effect: (action, { dispatch }) => {
            announceThrottled ??= createBurstThrottle(() => announceRestoredConnection(dispatch));
            announceThrottled(SUSTAINED_RESTORATION_INTERVAL_MS);
        },
    });
    startListening({
        predicate: (action, state, previousState) =>
            !selectIsInBackground(state) && selectIsInBackground(previousState),
        effect: (action, { dispatch }) => {
            dispatch(appForegrounded());
            dispatch(api.internalActions.onFocus());
        },
    });

    registerConnectionProbe(startListening);
};

export const deviceFeature = { slices: [deviceSlice], registerListeners };
