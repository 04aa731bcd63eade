/** Fake of services/sharing.js. */
export const createFakeSharing = () => {
    const sharedTexts = [];

    return {
        shareText: async (message) => {
            sharedTexts.push(message);
        },

        sharedTexts,
    };
};
