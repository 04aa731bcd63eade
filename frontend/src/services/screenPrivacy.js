import * as ScreenCapture from "expo-screen-capture";
import { Platform } from "react-native";

const MAX_BLUR_INTENSITY = 1;

const setIosProtection = (isEnabled) =>
    isEnabled
        ? ScreenCapture.enableAppSwitcherProtectionAsync(MAX_BLUR_INTENSITY)
        : ScreenCapture.disableAppSwitcherProtectionAsync();

const setAndroidProtection = async (isEnabled) => {
    // Reset first: the library ignores a repeated request, and a recreated activity has lost
    // FLAG_SECURE.
    await ScreenCapture.allowScreenCaptureAsync();
    if (isEnabled) {
        await ScreenCapture.preventScreenCaptureAsync();
    }
};

export const screenPrivacy = {
    /**
     * Hides the app's content in the app switcher. On Android this also blocks screenshots, and it
     * rejects in a background task. The setting does not survive a restart.
     *
     * @param {boolean} isEnabled
     * @returns {Promise<void>}
     */
    setProtectionEnabled: (isEnabled) =>
        Platform.OS === "ios" ? setIosProtection(isEnabled) : setAndroidProtection(isEnabled),
};
