import { createSlice } from "@reduxjs/toolkit";
import { sessionStarted } from "../session/slice";
import { hasLockTimeoutElapsed } from "./timeout";

const MAX_FAILURE_COUNT = 3;

export const lockSlice = createSlice({
    name: "lock",
    initialState: {
        isEnabled: false,
        isLocked: false,
        isLockedSinceLaunch: false,
        failureCount: 0,
        // A ClockReading while the lock is enabled and the app is in the background.
        timerStart: null,
    },
    reducers: {
        lockSettingChanged: (state, { payload: isEnabled }) => {
            state.isEnabled = isEnabled;
            state.timerStart = null;
        },
        lockTimerStarted: (state, { payload: clockReading }) => {
            state.timerStart = state.isEnabled ? clockReading : null;
        },
        lockTimerStopped: (state, { payload: clockReading }) => {
            if (state.timerStart && hasLockTimeoutElapsed(state.timerStart, clockReading)) {
                state.isLocked = true;
            }
            state.timerStart = null;
        },
        unlockSucceeded: (state) => {
            state.isLocked = false;
            state.isLockedSinceLaunch = false;
            state.failureCount = 0;
        },
        /** "cancel" counts as a failure, because Android reports wrong scans in no other way. */
        unlockFailed: (state, { payload: result }) => {
            const isRetryPossible = result === "failure" || result === "cancel";
            state.failureCount = isRetryPossible ? state.failureCount + 1 : MAX_FAILURE_COUNT;
        },
    },
    extraReducers: (builder) => {
        // The action that restores the session also locks it, so no render can come between.
        builder.addCase(sessionStarted, (state, { payload: { isLockEnabled = false } }) => {
            state.isEnabled = isLockEnabled;
            state.isLocked = isLockEnabled;
            state.isLockedSinceLaunch = isLockEnabled;
        });
    },
    selectors: {
        selectIsLockEnabled: (state) => state.isEnabled,
        selectIsLocked: (state) => state.isLocked,
        selectIsLockedSinceLaunch: (state) => state.isLockedSinceLaunch,
        selectIsFallbackOffered: (state) => state.failureCount >= MAX_FAILURE_COUNT,
        // Also true in the background, so that the first frame after a return shows no data.
        selectIsContentHidden: (state) => state.isLocked || state.timerStart !== null,
    },
});

export const {
    lockSettingChanged,
    lockTimerStarted,
    lockTimerStopped,
    unlockSucceeded,
    unlockFailed,
} = lockSlice.actions;
export const {
    selectIsLockEnabled,
    selectIsLocked,
    selectIsLockedSinceLaunch,
    selectIsFallbackOffered,
    selectIsContentHidden,
} = lockSlice.selectors;
