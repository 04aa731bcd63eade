import Toast from "react-native-toast-message";

const ERROR_VISIBILITY_MS = 8000;
const UNEXPECTED_ERROR_MESSAGE = "Something went wrong. Try again.";

export const showSuccessToast = (message) => Toast.show({ type: "success", text1: message });

export const showInfoToast = (message) => Toast.show({ type: "info", text1: message });

/** A success toast with a button. `options` are those of `Toast.show`, such as `visibilityTime`. */
export const showActionToast = (message, { actionLabel, onPressAction, ...options }) =>
    Toast.show({
        type: "success",
        text1: message,
        props: { actionLabel, onPressAction },
        ...options,
    });

/** Shows `error.message` if `error` has an `errorCode`; other messages are not text for users. */
export const showErrorToast = (error, onRetry) =>
    Toast.show({
        type: "error",
        text1: error.errorCode ? error.message : UNEXPECTED_ERROR_MESSAGE,
        visibilityTime: ERROR_VISIBILITY_MS,
        props: onRetry && { actionLabel: "Retry", onPressAction: onRetry },
    });

export const hideToast = () => Toast.hide();
