import Toast from "react-native-toast-message";
import ToastMessage from "./ToastMessage";

// The library keeps a hidden toast mounted, where screen readers could still reach it.
const renderToast = ({ isVisible, type, text1, props, hide }) =>
    isVisible ? (
        <ToastMessage
            message={text1}
            isError={type === "error"}
            actionLabel={props?.actionLabel}
            onPressAction={props?.onPressAction}
            onHide={hide}
        />
    ) : null;

const TOAST_CONFIG = { success: renderToast, error: renderToast, info: renderToast };

/**
 * Displays `Toast.show({ type, text1, props: { actionLabel, onPressAction } })` above the focused
 * screen's footer, floating action and tab bar. Mount it once, after the navigator.
 */
const ToastHost = () => (
    <Toast
        config={TOAST_CONFIG}
        position="bottom"
        bottomOffset={0}
        keyboardOffset={0}
        swipeable={false}
    />
);

export default ToastHost;
