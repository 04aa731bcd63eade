import { createSlice } from "@reduxjs/toolkit";

/** The running sync. It is separate from `contactSyncSlice`, which is persisted on every change. */
export const syncProgressSlice = createSlice({
    name: "contactSyncProgress",
    initialState: { isRunning: false, readCount: 0, totalCount: 0 },
    reducers: {
        syncStarted: () => ({ isRunning: true, readCount: 0, totalCount: 0 }),
        syncProgressed: (state, { payload: { readCount, totalCount } }) => {
            state.readCount = readCount;
            state.totalCount = totalCount;
        },
        syncEnded: (state) => {
            state.isRunning = false;
        },
    },
    selectors: {
        selectIsSyncRunning: (state) => state.isRunning,
        selectReadContactCount: (state) => state.readCount,
        selectTotalContactCount: (state) => state.totalCount,
    },
});

export const { syncStarted, syncProgressed, syncEnded } = syncProgressSlice.actions;
export const { selectIsSyncRunning, selectReadContactCount, selectTotalContactCount } =
    syncProgressSlice.selectors;
