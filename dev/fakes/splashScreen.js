/** Fake of services/splashScreen.js. */
export const createFakeSplashScreen = () => {
    const splashScreen = {
        hide: () => {
            splashScreen.isVisible = false;
        },

        isVisible: true,
    };
    return splashScreen;
};
