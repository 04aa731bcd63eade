import { createEmitter } from "./emitter";

/** Fake of services/appState.js. The initial state is "active". */
export const createFakeAppState = () => {
    const emitter = createEmitter();
    let currentState = "active";

    return {
        getCurrentState: () => currentState,
        subscribe: emitter.subscribe,

        setState: (state) => {
            currentState = state;
            emitter.emit(state);
        },
    };
};
