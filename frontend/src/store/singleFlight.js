/** Wraps an async `thunk` so that a dispatch during its run, in the same store, joins that run. */
export const createSingleFlightThunk = (thunk) => {
    // `getState` identifies the store.
    const runningPromises = new WeakMap();

    return (dispatch, getState) => {
        if (!runningPromises.has(getState)) {
            const promise = dispatch(thunk).finally(() => runningPromises.delete(getState));
            runningPromises.set(getState, promise);
        }
        return runningPromises.get(getState);
    };
};
