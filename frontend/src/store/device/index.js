import { api } from "../../api";
import {
    appForegrounded,
    connectionRestored,
    deviceSlice,
    selectIsInBackground,
    selectIsOnline,
} from "./slice";

const registerListeners = (startListening) => {
    startListening({
        predicate: (action, state, previousState) =>
            selectIsOnline(state) && !selectIsOnline(previousState),
        effect: (action, { dispatch }) => {
            dispatch(connectionRestored());
            dispatch(api.internalActions.onOnline());
        },
    });
    startListening({
        predicate: (action, state, previousState) =>
            !selectIsInBackground(state) && selectIsInBackground(previousState),
        effect: (action, { dispatch }) => {
            dispatch(appForegrounded());
            dispatch(api.internalActions.onFocus());
        },
    });
};

export const deviceFeature = { slices: [deviceSlice], registerListeners };
