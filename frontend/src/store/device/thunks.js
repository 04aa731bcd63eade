import { appStateChanged, networkChanged } from "./slice";

/** Mirrors the device's network and foreground state in the store. Returns the cleanup function. */
export const subscribeToDevice = () => (dispatch, getState, services) => {
    dispatch(appStateChanged(services.appState.getCurrentState()));
    const unsubscribeFunctions = [
        services.appState.subscribe((appState) => dispatch(appStateChanged(appState))),
        services.network.subscribe((isConnected) => dispatch(networkChanged(isConnected))),
    ];
    return () => unsubscribeFunctions.forEach((unsubscribe) => unsubscribe());
};
