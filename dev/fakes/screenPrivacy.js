/** Fake of services/screenPrivacy.js. */
export const createFakeScreenPrivacy = () => {
    const screenPrivacy = {
        setProtectionEnabled: async (isEnabled) => {
            screenPrivacy.isProtectionEnabled = isEnabled;
        },

        isProtectionEnabled: false,
    };
    return screenPrivacy;
};
