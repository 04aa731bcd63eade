import { useEffect } from "react";
import { useDispatch, useSelector } from "react-redux";
import { selectIsCacheLoaded } from "../store/device/slice";
import { subscribeToDevice } from "../store/device/thunks";
import { selectIsSessionRestored } from "../store/session/slice";
import { restoreSession } from "../store/session/thunks";

/** Restores the session once the cache is loaded. Returns whether screens can be rendered. */
export const useStartup = () => {
    const dispatch = useDispatch();
    const isCacheLoaded = useSelector(selectIsCacheLoaded);

    useEffect(() => {
        // Loading the cache replaces the whole state, so no action may precede it.
        if (isCacheLoaded) {
            dispatch(restoreSession());
            return dispatch(subscribeToDevice());
        }
    }, [dispatch, isCacheLoaded]);

    return useSelector(selectIsSessionRestored);
};
