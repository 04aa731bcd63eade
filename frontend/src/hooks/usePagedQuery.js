import { useMemo } from "react";
import { usePullToRefresh } from "./usePullToRefresh";
import { useRefetch } from "./useRefetch";
import { useSavedData } from "./useSavedQuery";

/**
 * Reads an endpoint of `definePagedEndpoint`. `data` is the first page with the items of all loaded
 * pages. Pass the result to QueryContent, and its `listProps` to VirtualList.
 * @param {object} [options]
 * @param {boolean} [options.isSaved] Keeps the first page on the device for offline use.
 * @param {boolean} [options.keepsPreviousData] Shows the previous `queryArg`'s data while loading.
 */
export const usePagedQuery = (endpoint, queryArg, { isSaved, keepsPreviousData, skip } = {}) => {
    const query = endpoint.useInfiniteQuery(queryArg, { skip });
    const refetch = useRefetch(endpoint, queryArg);
    const refreshProps = usePullToRefresh(refetch);
    const firstPageToSave = isSaved ? query.currentData?.pages[0] : undefined;
    const savedPage = useSavedData(endpoint, queryArg, firstPageToSave);

    const pages = (keepsPreviousData && query.isFetching ? query.data : query.currentData)?.pages;
    const mergedPages = useMemo(
        () => pages && { ...pages[0], items: pages.flatMap((page) => page.items) },
        [pages],
    );

    return {
        data: mergedPages ?? savedPage,
        error: query.isFetching ? undefined : query.error,
        isFetching: query.isFetching,
        refetch,
        listProps: {
            ...refreshProps,
            isLoadingMore: query.isFetchingNextPage,
            loadMoreError: query.isFetchNextPageError ? query.error : undefined,
            onEndReached: query.hasNextPage ? () => query.fetchNextPage() : undefined,
        },
    };
};
