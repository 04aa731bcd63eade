import { useState } from "react";
import { showErrorToast } from "../utils/toasts";

/** Returns the refresh props of Screen and VirtualList. Background refetches show no spinner. */
export const usePullToRefresh = (refetch) => {
    const [isRefreshing, setIsRefreshing] = useState(false);

    const onRefresh = async () => {
        setIsRefreshing(true);
        const result = await refetch();
        setIsRefreshing(false);
        if (result?.error) {
            showErrorToast(result.error, onRefresh);
        }
    };

    return { isRefreshing, onRefresh };
};
