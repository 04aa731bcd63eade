import { createEmitter } from "./emitter";

/** Fake of services/network.js. The device is initially connected. */
export const createFakeNetwork = () => {
    const emitter = createEmitter();
    let isConnected = true;

    return {
        subscribe: (listener) => {
            const unsubscribe = emitter.subscribe(listener);
            listener(isConnected);
            return unsubscribe;
        },

        setConnected: (value) => {
            isConnected = value;
            emitter.emit(value);
        },
    };
};
