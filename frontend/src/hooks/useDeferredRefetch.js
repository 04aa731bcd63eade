import { useIsFocused } from "@react-navigation/native";
import { useEffect } from "react";
import { useDispatch } from "react-redux";
import { refetchDeferralChanged } from "../store/outreachQueue/slice";

/**
 * For a screen that records entries in series and shows only saved voters. While it is focused, the
 * queries of the screens that it covers are refetched periodically instead of after each entry
 * and each live event about voters.
 */
export const useDeferredRefetch = () => {
    const dispatch = useDispatch();
    const isFocused = useIsFocused();

    useEffect(() => {
        dispatch(refetchDeferralChanged(isFocused));
        return () => {
            dispatch(refetchDeferralChanged(false));
        };
    }, [dispatch, isFocused]);
};
