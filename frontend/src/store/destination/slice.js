import { createSlice } from "@reduxjs/toolkit";

/**
 * The screen that a link or a notification asks for. It waits here until the user is signed in and
 * its campaign is selected.
 */
export const destinationSlice = createSlice({
    name: "destination",
    initialState: { pendingDestination: null },
    reducers: {
        /**
         * The payload is `{ name, params?, options?, campaignId?, electionId?, parentRoutes? }`.
         * `parentRoutes` are opened first, so that Back leads through them.
         */
        destinationRequested: (state, { payload }) => {
            state.pendingDestination = payload;
        },
        destinationHandled: (state) => {
            state.pendingDestination = null;
        },
    },
    selectors: { selectPendingDestination: (state) => state.pendingDestination },
});

export const { destinationRequested, destinationHandled } = destinationSlice.actions;
export const { selectPendingDestination } = destinationSlice.selectors;
