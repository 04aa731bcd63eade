import * as Haptics from "expo-haptics";

// Haptic feedback is optional: a device without a vibrator must not fail the caller's action.
const ignoreError = () => {};

/** The methods return nothing and never throw. */
export const haptics = {
    signalSuccess: () => {
        Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success).catch(ignoreError);
    },

    signalSelection: () => {
        Haptics.selectionAsync().catch(ignoreError);
    },
};
