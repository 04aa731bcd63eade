import * as Linking from "expo-linking";

export const links = {
    /** Opens the app's page in the system settings. */
    openSettings: () => Linking.openSettings(),

    /** @returns {Promise<string | null>} The URL that launched the app, the same on every call. */
    getInitialUrl: () => Linking.getInitialURL(),

    /**
     * @param {(url: string) => void} listener Called with each URL that opens the running app.
     * @returns {() => void} Removes the listener.
     */
    subscribe: (listener) => {
        const subscription = Linking.addEventListener("url", ({ url }) => listener(url));
        return () => subscription.remove();
    },
};
