import { isAnyOf } from "@reduxjs/toolkit";
import { selectIsInBackground } from "../device/slice";
import {
    lockSettingChanged,
    lockSlice,
    lockTimerStarted,
    lockTimerStopped,
    unlockSucceeded,
} from "./slice";
import { readClocks } from "./timeout";

const registerListeners = (startListening) => {
    startListening({
        predicate: (action, state, previousState) =>
            selectIsInBackground(state) !== selectIsInBackground(previousState),
        effect: (action, { dispatch, getState }) => {
            const createAction = selectIsInBackground(getState())
                ? lockTimerStarted
                : lockTimerStopped;
            dispatch(createAction(readClocks()));
        },
    });
    // Android's prompt can put the app in the background. The time spent in it does not count.
    startListening({
        matcher: isAnyOf(unlockSucceeded, lockSettingChanged),
        effect: (action, { dispatch, getState }) => {
            if (selectIsInBackground(getState())) {
                dispatch(lockTimerStarted(readClocks()));
            }
        },
    });
};

export const lockFeature = { slices: [lockSlice], registerListeners };
