import NetInfo from "@react-native-community/netinfo";

/**
 * Reports whether the server is reachable. The value can lag by a minute, so it may trigger a retry
 * or a banner and must never block a send.
 */
export const createNetworkService = ({ serverUrl }) => {
    // By default NetInfo sends HEAD to a Google address and expects 204.
    NetInfo.configure({
        reachabilityUrl: `${serverUrl}/health`,
        reachabilityMethod: "GET",
        reachabilityTest: async (response) => response.status === 200,
        useNativeReachability: false,
    });

    return {
        /**
         * @param {(isConnected: boolean) => void} listener Called with the current value, possibly
         *     before `subscribe` returns, and then on each change.
         * @returns {() => void} Removes the listener.
         */
        subscribe: (listener) => {
            let wasConnected = null;
            return NetInfo.addEventListener((state) => {
                // Each field is null while it is unknown, which counts as connected.
                const isConnected =
                    state.isConnected !== false && state.isInternetReachable !== false;
                if (isConnected !== wasConnected) {
                    wasConnected = isConnected;
                    listener(isConnected);
                }
            });
        },
    };
};
