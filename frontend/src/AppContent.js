import { Portal } from "react-native-paper";
import { ScreenBannerContext, ToastHost } from "./components";
import { useStartup } from "./hooks/useStartup";
import NavigationRoot from "./navigation/NavigationRoot";
import { useDeepLinks } from "./navigation/useDeepLinks";
import LockGate from "./screens/lock/LockGate";
import SyncBanner from "./screens/outreach/SyncBanner";

const SCREEN_BANNER = <SyncBanner />;

const AppContent = () => {
    const isStarted = useStartup();
    useDeepLinks(isStarted);
    if (!isStarted) {
        return null;
    }

    // Dialogs, sheets and toasts render inside LockGate, so that the lock covers them.
    return (
        <LockGate>
            <Portal.Host>
                <ScreenBannerContext value={SCREEN_BANNER}>
                    <NavigationRoot />
                </ScreenBannerContext>
            </Portal.Host>
            <ToastHost />
        </LockGate>
    );
};

export default AppContent;
