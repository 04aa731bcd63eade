import { useDispatch } from "react-redux";
import { fetchUncached } from "../api/uncachedQuery";
import { useStableCallback } from "./useStableCallback";

/**
 * Replaces a query hook's `refetch`, which throws once the query is skipped or unmounted. The Retry
 * of a toast can call it then.
 */
export const useRefetch = (endpoint, queryArg) => {
    const dispatch = useDispatch();
    return useStableCallback(() => dispatch(fetchUncached(endpoint, queryArg)));
};
