import { createAction, createSlice } from "@reduxjs/toolkit";
import { REMEMBER_REHYDRATED } from "redux-remember";
import { requestSettled } from "../../api/baseApi";
import { isConnectionError } from "../../api/httpClient";

/** The app returned from the background. */
export const appForegrounded = createAction("device/appForegrounded");
/** `isOnline` changed from false to true. */
export const connectionRestored = createAction("device/connectionRestored");

export const deviceSlice = createSlice({
    name: "device",
    initialState: { isCacheLoaded: false, isOnline: true, isInBackground: false },
    reducers: {
        networkChanged: (state, { payload: isConnected }) => {
            state.isOnline = isConnected;
        },
        /** "inactive" is a transition on iOS, and changes nothing. */
        appStateChanged: (state, { payload: appState }) => {
            if (appState !== "inactive") {
                state.isInBackground = appState === "background";
            }
        },
    },
    extraReducers: (builder) => {
        builder
            .addCase(REMEMBER_REHYDRATED, (state) => {
                state.isCacheLoaded = true;
            })
            // Request outcomes detect a weak signal, which the network service reports as connected.
            .addCase(requestSettled, (state, { payload: { error } }) => {
                state.isOnline = !isConnectionError(error);
            });
    },
    selectors: {
        selectIsCacheLoaded: (state) => state.isCacheLoaded,
        selectIsInBackground: (state) => state.isInBackground,
        selectIsOnline: (state) => state.isOnline,
    },
});

export const { networkChanged, appStateChanged } = deviceSlice.actions;
export const { selectIsCacheLoaded, selectIsInBackground, selectIsOnline } = deviceSlice.selectors;
