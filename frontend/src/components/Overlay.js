import { NavigationContext } from "@react-navigation/native";
import { useContext, useEffect, useEffectEvent, useLayoutEffect } from "react";
import {
    BackHandler,
    Keyboard,
    KeyboardAvoidingView,
    Pressable,
    StyleSheet,
    View,
} from "react-native";
import { Portal, useTheme } from "react-native-paper";
import Animated, { FadeIn } from "react-native-reanimated";
import { TRANSITION_DURATION_MS } from "../theme";
import { getScreenReaderProps, useOverlayRegistration } from "./OverlayHost";

/**
 * The modal layer of BottomSheet and ConfirmDialog. It calls `onDismiss` on a backdrop press, on
 * Android back, on the VoiceOver escape gesture and when its screen loses focus.
 *
 * It uses a Portal because a native Modal would appear above the biometric lock. `children` can
 * therefore read only the contexts that are provided above OverlayHost.
 */
const Overlay = ({ label, onDismiss, keyboardVerticalOffset, style, children }) => {
    const { colors } = useTheme();
    const navigation = useContext(NavigationContext);
    const isCovered = useOverlayRegistration();

    // A layout effect runs before the Portal mounts `children`, so their `autoFocus` still applies.
    useLayoutEffect(() => {
        Keyboard.dismiss();
    }, []);

    const handleBackPress = useEffectEvent(() => {
        onDismiss();
        return true;
    });

    // Subscribe once: the newest listener runs first, so the top overlay must stay the newest.
    useEffect(() => {
        const subscription = BackHandler.addEventListener("hardwareBackPress", handleBackPress);
        return () => subscription.remove();
    }, []);

    // A notification or a link can open another screen, which the overlay would otherwise cover.
    const handleBlur = useEffectEvent(() => onDismiss());
    useEffect(() => navigation?.addListener("blur", handleBlur), [navigation]);

    return (
        // Outlined fields fill themselves with `colors.background`, which must match the overlay.
        <Portal theme={{ colors: { background: colors.surface } }}>
            <View
                role="dialog"
                aria-modal
                aria-label={label}
                onAccessibilityEscape={onDismiss}
                style={StyleSheet.absoluteFill}
                {...getScreenReaderProps(isCovered)}
            >
                <Animated.View
                    entering={FadeIn.duration(TRANSITION_DURATION_MS)}
                    style={[StyleSheet.absoluteFill, { backgroundColor: colors.backdrop }]}
                >
                    <Pressable
                        accessible={false}
                        tabIndex={-1}
                        testID="overlay-backdrop"
                        onPress={() => onDismiss()}
                        style={StyleSheet.absoluteFill}
                    />
                </Animated.View>
                <KeyboardAvoidingView
                    behavior="padding"
                    keyboardVerticalOffset={keyboardVerticalOffset}
                    style={styles.layer}
                >
                    <View style={[styles.layer, style]}>{children}</View>
                </KeyboardAvoidingView>
            </View>
        </Portal>
    );
};

const styles = StyleSheet.create({
    layer: { flex: 1, overflow: "hidden", pointerEvents: "box-none" },
});

export default Overlay;
