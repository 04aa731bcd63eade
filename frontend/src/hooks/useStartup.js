import { useEffect, useState } from "react";
import { useDispatch, useSelector } from "react-redux";
import { selectIsCacheLoaded } from "../store/device/slice";
import { subscribeToDevice } from "../store/device/thunks";
import { selectAreResponsesLoaded } from "../store/savedResponses/slice";
import { selectIsSessionRestored, selectToken } from "../store/session/slice";
import { restoreSession } from "../store/session/thunks";

// Without its saved responses, an offline launch would first render the error states.
const selectIsStoredDataLoaded = (state) =>
    selectToken(state) ? selectAreResponsesLoaded(state) : selectIsSessionRestored(state);

/** Restores the session once the cache is loaded. Returns whether screens can be rendered. */
export const useStartup = () => {
    const dispatch = useDispatch();
    const isCacheLoaded = useSelector(selectIsCacheLoaded);
    const isStoredDataLoaded = useSelector(selectIsStoredDataLoaded);
    const [isStarted, setIsStarted] = useState(false);

    useEffect(() => {
        // Loading the cache replaces the whole state, so no action may precede it.
        if (isCacheLoaded) {
            dispatch(restoreSession());
            return dispatch(subscribeToDevice());
        }
    }, [dispatch, isCacheLoaded]);

    // `isStarted` never reverts: a later sign-in loads data too, and must not unmount the app.
    if (isStoredDataLoaded && !isStarted) {
        setIsStarted(true);
    }
    return isStarted;
};
