import * as SplashScreen from "expo-splash-screen";

/** Keeps the splash screen visible until `hide` is called. Create it before the first render. */
export const createSplashScreenService = () => {
    SplashScreen.preventAutoHideAsync();
    return { hide: () => SplashScreen.hide() };
};
