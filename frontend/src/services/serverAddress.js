import Constants from "expo-constants";

/** @returns {string} The API's base URL, which app.config.js reads from KINVASS_SERVER_URL. */
export const getConfiguredServerUrl = () => {
    const serverUrl = Constants.expoConfig?.extra?.serverUrl;
    if (!serverUrl) {
        throw new Error("The app config has no extra.serverUrl: build with KINVASS_SERVER_URL set");
    }
    return serverUrl;
};
