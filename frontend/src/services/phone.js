import * as Linking from "expo-linking";
import * as SMS from "expo-sms";

export const phone = {
    /**
     * Opens the dialer, and resolves before the call ends. Rejects on a device without a dialer. iOS
     * asks for confirmation first, and can also reject when the user declines.
     *
     * @param {string} phoneE164
     */
    startCall: async (phoneE164) => {
        await Linking.openURL(`tel:${phoneE164}`);
    },

    /**
     * Opens the message composer, and resolves when the user returns from it. The iOS composer is
     * in-app, so the app state does not signal the return. Rejects when the device cannot text.
     *
     * @param {{ phoneE164: string, body?: string }} message
     * @returns {Promise<"sent" | "cancelled" | "unknown">} Always "unknown" on Android.
     */
    composeText: async ({ phoneE164, body }) => {
        if (!(await SMS.isAvailableAsync())) {
            throw new Error("SMS is unavailable on this device");
        }
        const { result } = await SMS.sendSMSAsync([phoneE164], body ?? "");
        return result;
    },
};
