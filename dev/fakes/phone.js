/**
 * Fake of services/phone.js. `calls` records E.164 numbers and `texts` records
 * `{ phoneE164, body }`.
 */
export const createFakePhone = () => {
    const calls = [];
    const texts = [];
    let isAvailable = true;
    let textResult = "sent";

    const assertAvailable = () => {
        if (!isAvailable) {
            throw new Error("Telephony is unavailable on this device");
        }
    };

    return {
        startCall: async (phoneE164) => {
            assertAvailable();
            calls.push(phoneE164);
        },
        composeText: async ({ phoneE164, body }) => {
            assertAvailable();
            texts.push({ phoneE164, body });
            return textResult;
        },

        calls,
        texts,
        setAvailable: (value) => {
            isAvailable = value;
        },
        /** A pending promise as `value` keeps the composer open until it resolves. */
        setTextResult: (value) => {
            textResult = value;
        },
    };
};
