import { configureStore, createListenerMiddleware } from "@reduxjs/toolkit";
import { rememberEnhancer, rememberReducer } from "redux-remember";
import { api } from "../api";
import { FEATURES } from "./features";
import { rootReducer } from "./rootReducer";

// Change the version when the shape of a persisted slice changes. They are all caches.
const PERSISTED_SLICE_PREFIX = "cache/v1/";

const PERSISTED_SLICE_NAMES = FEATURES.flatMap((feature) => feature.persistedSlices ?? []).map(
    (slice) => slice.name,
);

/** Creates the store. Thunks and listeners receive `services` as `extra`. */
export const createStore = (services) => {
    const listeners = createListenerMiddleware({ extra: services });
    FEATURES.forEach((feature) => feature.registerListeners?.(listeners.startListening));

    return configureStore({
        reducer: rememberReducer(rootReducer),
        middleware: (getDefaultMiddleware) =>
            getDefaultMiddleware({
                thunk: { extraArgument: services },
                // Both checks traverse the whole working set after every action.
                immutableCheck: false,
                serializableCheck: false,
            })
                .prepend(listeners.middleware)
                .concat(api.middleware),
        enhancers: (getDefaultEnhancers) =>
            getDefaultEnhancers().concat(
                rememberEnhancer(services.storage, PERSISTED_SLICE_NAMES, {
                    prefix: PERSISTED_SLICE_PREFIX,
                }),
            ),
    });
};
