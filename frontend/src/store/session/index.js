import { isAnyOf } from "@reduxjs/toolkit";
import { api } from "../../api";
import { requestSettled } from "../../api/baseApi";
import { showInfoToast } from "../../utils/toasts";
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
                showInfoToast(error.message);
                await dispatch(endSession());
            }
        },
    });
    startListening({
        actionCreator: sessionEnded,
        effect: (action, { dispatch, extra: services }) => {
            dispatch(api.util.resetApiState());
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
