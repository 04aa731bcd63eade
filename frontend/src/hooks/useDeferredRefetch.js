import { useEffect } from "react";
import { useDispatch } from "react-redux";
import { refetchDeferralChanged } from "../store/outreachQueue/slice";

/**
 * For a screen that records entries in series and shows only saved voters. While it is mounted, the
 * queries of the screens that it covers are refetched periodically instead of after each entry
 * and each live event about voters.
 */
export const useDeferredRefetch = () => {
    const dispatch = useDispatch();

    useEffect(() => {
        dispatch(refetchDeferralChanged(true));
        return () => {
            dispatch(refetchDeferralChanged(false));
        };
    }, [dispatch]);
};
