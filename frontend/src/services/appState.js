import { AppState } from "react-native";

/**
 * The app's foreground state. System prompts cause "inactive" on iOS. On Android, permission
 * prompts, the passcode prompt, the file picker and the share sheet cause "background".
 */
export const appState = {
    /** @returns {import("react-native").AppStateStatus} */
    getCurrentState: () => AppState.currentState,

    /**
     * @param {(state: import("react-native").AppStateStatus) => void} listener Called on changes.
     * @returns {() => void} Removes the listener.
     */
    subscribe: (listener) => {
        const subscription = AppState.addEventListener("change", listener);
        return () => subscription.remove();
    },
};
