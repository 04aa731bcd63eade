import { sendSessionRequest } from "../../api/baseApi";
import { selectIsInBackground, selectIsOnline } from "./slice";

const PROBE_INTERVAL_MS = 15_000;

/**
 * Requests /health while the app is offline. The network service reports no change when a weak
 * signal recovers, so only a successful request can end the offline state.
 */
export const registerConnectionProbe = (startListening) =>
    startListening({
        predicate: (action, state, previousState) =>
            selectIsOnline(state) !== selectIsOnline(previousState),
        effect: async (action, listenerApi) => {
            const { cancelActiveListeners, delay, getState } = listenerApi;
            cancelActiveListeners();
            while (!selectIsOnline(getState())) {
                await delay(PROBE_INTERVAL_MS);
                if (!selectIsInBackground(getState())) {
                    await sendSessionRequest({ url: "/health" }, listenerApi);
                }
            }
        },
    });
