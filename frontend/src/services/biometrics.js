import * as LocalAuthentication from "expo-local-authentication";
import { Platform } from "react-native";

/**
 * @typedef {object} BiometricCapability
 * @property {boolean} isAvailable
 * @property {string} methodName Text for users that completes "Unlock with ...".
 * @property {string} icon A Material Design icon name.
 * @property {null | "no_hardware" | "not_enrolled"} unavailableReason The user can resolve
 *     "not_enrolled" in the system settings. It includes a refused Face ID permission.
 */

/** Error codes that are absent here are a "failure". */
const RESULT_BY_ERROR_CODE = {
    app_cancel: "cancel",
    system_cancel: "cancel",
    user_cancel: "cancel",
    lockout: "lockout",
    missing_usage_description: "unavailable",
    not_available: "unavailable",
    not_enrolled: "unavailable",
    passcode_not_set: "unavailable",
};

const describeMethod = (authenticationTypes) => {
    const { FACIAL_RECOGNITION, FINGERPRINT } = LocalAuthentication.AuthenticationType;
    const supportsFace = authenticationTypes.includes(FACIAL_RECOGNITION);
    const supportsFingerprint = authenticationTypes.includes(FINGERPRINT);
    const isIos = Platform.OS === "ios";

    // Android lists the sensors that exist, not those that are enrolled.
    if (supportsFace && supportsFingerprint) {
        return { methodName: "fingerprint or face", icon: "fingerprint" };
    }
    if (supportsFace) {
        return { methodName: isIos ? "Face ID" : "face unlock", icon: "face-recognition" };
    }
    if (supportsFingerprint) {
        return { methodName: isIos ? "Touch ID" : "fingerprint", icon: "fingerprint" };
    }
    return { methodName: "biometrics", icon: "fingerprint" };
};

export const biometrics = {
    /** @returns {Promise<BiometricCapability>} */
    getCapability: async () => {
        const [hasHardware, isEnrolled, authenticationTypes] = await Promise.all([
            LocalAuthentication.hasHardwareAsync(),
            LocalAuthentication.isEnrolledAsync(),
            LocalAuthentication.supportedAuthenticationTypesAsync(),
        ]);
        const method = describeMethod(authenticationTypes);
        if (isEnrolled) {
            return { ...method, isAvailable: true, unavailableReason: null };
        }
        // After a refused Face ID permission, iOS reports hasHardware=false and still lists the type.
        const hasSensor = hasHardware || authenticationTypes.length > 0;
        return {
            ...method,
            isAvailable: false,
            unavailableReason: hasSensor ? "not_enrolled" : "no_hardware",
        };
    },

    /**
     * Shows the system prompt. It never rejects. One prompt covers several scans, and Android keeps
     * it open until "lockout" or "cancel", so wrong scans never give "failure" there.
     *
     * @param {{ promptMessage: string, allowsPasscode?: boolean }} options With `allowsPasscode`,
     *     the prompt also offers the device passcode.
     * @returns {Promise<"success" | "failure" | "cancel" | "lockout" | "unavailable">}
     */
    authenticate: async ({ promptMessage, allowsPasscode = false }) => {
        try {
            const { success, error } = await LocalAuthentication.authenticateAsync({
                promptMessage,
                disableDeviceFallback: !allowsPasscode,
                // An empty label hides the iOS fallback button.
                fallbackLabel: allowsPasscode ? "Use passcode" : "",
                requireConfirmation: false,
            });
            return success ? "success" : (RESULT_BY_ERROR_CODE[error] ?? "failure");
        } catch {
            // Android rejects when the app has no foreground activity to show the prompt in.
            return "cancel";
        }
    },
};
