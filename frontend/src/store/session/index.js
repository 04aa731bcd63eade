import { api } from "../../api";
import { requestSettled } from "../../api/baseApi";
import { showInfoToast } from "../../utils/toasts";
import { selectToken, sessionEnded, sessionSlice } from "./slice";
import { endSession } from "./thunks";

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
};

export const sessionFeature = { slices: [sessionSlice], registerListeners };
