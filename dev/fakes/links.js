import { createEmitter } from "./emitter";

/** Fake of services/links.js. */
export const createFakeLinks = () => {
    const emitter = createEmitter();
    let initialUrl = null;

    const links = {
        openSettings: async () => {
            links.settingsOpenCount += 1;
        },
        getInitialUrl: async () => initialUrl,
        subscribe: emitter.subscribe,

        settingsOpenCount: 0,
        emitUrl: emitter.emit,
        setInitialUrl: (url) => {
            initialUrl = url;
        },
    };
    return links;
};
