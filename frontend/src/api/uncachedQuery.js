/** Returns the thunk that requests `endpoint` whatever is cached, without subscribing to it. */
export const fetchUncached = (endpoint, queryArg) =>
    endpoint.initiate(queryArg, { subscribe: false, forceRefetch: true });
