import { KeyboardAvoidingView, StyleSheet, View } from "react-native";
import Toast from "react-native-toast-message";
import ToastMessage from "./ToastMessage";

/**
 * Displays `Toast.show({ type, text1, props: { actionLabel, onPressAction } })` above the keyboard
 * and the focused screen's footer, floating action and tab bar. Mount it once, after the navigator.
 * @param {object} props
 * @param {boolean} [props.isHidden] While set, no toast is rendered or announced.
 */
const ToastHost = ({ isHidden = false }) => {
    // The library keeps a hidden toast mounted, where screen readers could still reach it.
    const renderToast = ({ isVisible, type, text1, props, hide }) =>
        isVisible && !isHidden ? (
            <ToastMessage
                message={text1}
                isError={type === "error"}
                actionLabel={props?.actionLabel}
                onPressAction={props?.onPressAction}
                onHide={hide}
            />
        ) : null;

    // `avoidKeyboard` works on iOS only, and an edge-to-edge Android window does not resize.
    return (
        <KeyboardAvoidingView behavior="padding" style={[StyleSheet.absoluteFill, styles.layer]}>
            <View style={styles.layer}>
                <Toast
                    config={{ success: renderToast, error: renderToast, info: renderToast }}
                    position="bottom"
                    bottomOffset={0}
                    avoidKeyboard={false}
                    swipeable={false}
                />
            </View>
        </KeyboardAvoidingView>
    );
};

const styles = StyleSheet.create({
    layer: { flex: 1, pointerEvents: "box-none" },
});

export default ToastHost;
