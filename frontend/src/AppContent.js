import { useEffect } from "react";
import { ErrorBoundary } from "react-error-boundary";
import { useSelector } from "react-redux";
import { OverlayHost, RenderErrorScreen, ScreenBannerContext, ToastHost } from "./components";
import { useServices } from "./hooks/useServices";
import { useStartup } from "./hooks/useStartup";
import NavigationRoot from "./navigation/NavigationRoot";
import { useDeepLinks } from "./navigation/useDeepLinks";
import LockGate from "./screens/lock/LockGate";
import SyncBanner from "./screens/outreach/SyncBanner";
import { selectIsContentHidden } from "./store/lock/slice";

const SCREEN_BANNER = <SyncBanner />;

const AppContent = () => {
    const { splashScreen } = useServices();
    const isContentHidden = useSelector(selectIsContentHidden);
    const isStarted = useStartup();
    useDeepLinks(isStarted);

    useEffect(() => {
        if (isStarted) {
            splashScreen.hide();
        }
    }, [splashScreen, isStarted]);

    if (!isStarted) {
        return null;
    }

    // Dialogs, sheets and toasts render inside LockGate, so that the lock covers them. The outer
    // host is for the lock screen's own dialog.
    return (
        <OverlayHost>
            <LockGate>
                <OverlayHost>
                    <ErrorBoundary FallbackComponent={RenderErrorScreen}>
                        <ScreenBannerContext value={SCREEN_BANNER}>
                            <NavigationRoot />
                        </ScreenBannerContext>
                    </ErrorBoundary>
                </OverlayHost>
                <ToastHost isHidden={isContentHidden} />
            </LockGate>
        </OverlayHost>
    );
};

export default AppContent;
