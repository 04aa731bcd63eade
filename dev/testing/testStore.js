import { createStore } from "@kinvass/frontend/src/store/createStore";
import { enqueueOutreach } from "@kinvass/frontend/src/store/outreachQueue/thunks";
import { sessionStarted } from "@kinvass/frontend/src/store/session/slice";
import { listStorageKeys } from "@kinvass/frontend/src/store/storageKeys";
import { buildUser } from "./builders";
import { buildSavedVoter, setWorkingSet } from "./outreach";
import { createTestDevice } from "./testDevice";

const SETTLE_TIMEOUT_MS = 100;

/** Creates a test device that runs the store without screens. Its working set holds voter-1. */
export const createStoreDevice = () => {
    const { services, fakeApi } = createTestDevice();
    setWorkingSet(fakeApi, [buildSavedVoter()]);
    let store;

    const dispatchAction = async (action) => {
        const result = await store.dispatch(action);
        await jest.advanceTimersByTimeAsync(SETTLE_TIMEOUT_MS);
        return result;
    };

    const signIn = (user = buildUser()) =>
        dispatchAction(sessionStarted({ token: `token-of-${user.id}`, user }));

    /** Terminates the previous store, if any, and starts a new one on the same storage. */
    const launchStore = async () => {
        // Clearing the timers also resets the fake clock.
        const now = Date.now();
        jest.clearAllTimers();
        jest.setSystemTime(now);
        store = createStore(services);
        await jest.advanceTimersByTimeAsync(SETTLE_TIMEOUT_MS);
        await signIn();
    };

    const logOutreach = (fields, options) => {
        const draft = { voter: buildSavedVoter(), method: "door", result: "reached", ...fields };
        return dispatchAction(enqueueOutreach([draft], options));
    };

    return {
        services,
        fakeApi,
        dispatchAction,
        signIn,
        launchStore,
        logOutreach,
        subscribeToStore: (listener) => store.subscribe(listener),
        selectState: (selector, ...selectorArgs) => selector(store.getState(), ...selectorArgs),
        listStorageKeys: (prefix) => listStorageKeys(services.storage, prefix),
    };
};
