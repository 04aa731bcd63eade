import { useEffect } from "react";
import { AccessibilityInfo, StyleSheet, View } from "react-native";
import { Text, useTheme } from "react-native-paper";
import { radius, spacing } from "../theme";
import AppIcon from "./AppIcon";
import TextLink from "./TextLink";
import { useToastOffset } from "./toastOffset";

/** The snackbar of ToastHost. Only its action takes touches; others reach the content behind it. */
const ToastMessage = ({ message, isError, actionLabel, onPressAction, onHide }) => {
    const { colors, shadows } = useTheme();
    const offset = useToastOffset();

    useEffect(() => {
        AccessibilityInfo.announceForAccessibility(message);
    }, [message]);

    const runAction = () => {
        // Hide first: `onPressAction` may show another toast.
        onHide();
        onPressAction();
    };

    return (
        <View
            style={[
                styles.toast,
                {
                    backgroundColor: colors.inverseSurface,
                    boxShadow: shadows.floating,
                    marginBottom: offset + spacing.md,
                },
            ]}
        >
            <View style={styles.content}>
                {isError ? (
                    <AppIcon name="alert-circle-outline" size={20} color={colors.inverseError} />
                ) : null}
                <Text
                    role="alert"
                    variant="bodyMedium"
                    style={[styles.message, { color: colors.inverseOnSurface }]}
                >
                    {message}
                </Text>
            </View>
            {actionLabel && onPressAction ? (
                <TextLink color={colors.inversePrimary} onPress={runAction}>
                    {actionLabel}
                </TextLink>
            ) : null}
        </View>
    );
};

const styles = StyleSheet.create({
    toast: {
        alignItems: "center",
        alignSelf: "stretch",
        borderRadius: radius.sm,
        flexDirection: "row",
        gap: spacing.md,
        marginHorizontal: spacing.lg,
        paddingHorizontal: spacing.lg,
        pointerEvents: "box-none",
    },
    content: {
        alignItems: "center",
        flex: 1,
        flexDirection: "row",
        gap: spacing.sm,
        paddingVertical: 14,
        pointerEvents: "none",
    },
    message: { flex: 1, minWidth: 0 },
});

export default ToastMessage;
