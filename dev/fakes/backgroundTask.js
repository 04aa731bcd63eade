/** Fake of services/backgroundTask.js. */
export const createFakeBackgroundTask = () => {
    const backgroundTask = {
        register: async () => {
            backgroundTask.isRegistered = true;
        },
        unregister: async () => {
            backgroundTask.isRegistered = false;
        },

        isRegistered: false,
    };
    return backgroundTask;
};
