import { isAnyOf } from "@reduxjs/toolkit";
import { api } from "../../api";
import { requestSettled } from "../../api/baseApi";
import { hideToast, showInfoToast } from "../../utils/toasts";
import { appForegrounded, connectionRestored } from "../device/slice";
import { flushRevocations } from "./revocations";
import {
    selectToken,
    selectUser,
    sessionEnded,
    sessionSlice,
    sessionStarted,
    userUpdated,
} from "./slice";
import { endSession, saveSession } from "./thunks";

const { getAccount, updateAccount } = api.endpoints;

const registerListeners = (startListening) => {
    startListening({
        actionCreator: requestSettled,
        effect: async ({ payload: { error } }, { dispatch, getState }) => {
            if (error?.errorCode === "invalid_session" && selectToken(getState())) {
                await dispatch(endSession());
                showInfoToast(error.message);
            }
        },
    });
    startListening({
        actionCreator: sessionEnded,
        effect: (action, { dispatch, extra: services }) => {
            dispatch(api.util.resetApiState());
            // A toast can name a voter, and its action would run in the next session.
            hideToast();
            services.files.clearCache();
        },
    });
    startListening({
        matcher: isAnyOf(sessionStarted, sessionEnded, appForegrounded, connectionRestored),
        effect: (action, { extra: services }) => flushRevocations(services),
    });
    startListening({
        matcher: isAnyOf(getAccount.matchFulfilled, updateAccount.matchFulfilled),
        effect: async ({ payload: user }, { dispatch, getState }) => {
            const currentUser = selectUser(getState());
            if (user.id === currentUser?.id && user.displayName !== currentUser.displayName) {
                dispatch(userUpdated(user));
                await dispatch(saveSession());
            }
        },
    });
};

export const sessionFeature = { slices: [sessionSlice], registerListeners };
