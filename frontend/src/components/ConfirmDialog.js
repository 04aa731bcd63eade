import { ScrollView, StyleSheet, View } from "react-native";
import { Text, useTheme } from "react-native-paper";
import Animated, { FadeIn } from "react-native-reanimated";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { radius, spacing, TRANSITION_DURATION_MS } from "../theme";
import ActionButton from "./ActionButton";
import Overlay from "./Overlay";
import SecondaryText from "./SecondaryText";

/** Asks before an action. `children` follow the message. It cannot be dismissed while `isLoading`. */
const ConfirmDialog = ({
    isVisible,
    title,
    message,
    confirmLabel = "Confirm",
    cancelLabel = "Cancel",
    isDestructive = false,
    isLoading = false,
    isConfirmDisabled = false,
    onConfirm,
    onDismiss,
    children,
}) => {
    const { colors } = useTheme();
    const insets = useSafeAreaInsets();

    if (!isVisible) {
        return null;
    }

    const dismissDialog = () => {
        if (!isLoading) {
            onDismiss();
        }
    };

    return (
        <Overlay
            label={title}
            onDismiss={dismissDialog}
            style={[styles.overlay, { marginBottom: insets.bottom, marginTop: insets.top }]}
        >
            <Animated.View
                entering={FadeIn.duration(TRANSITION_DURATION_MS)}
                style={[styles.dialog, { backgroundColor: colors.surface }]}
            >
                <ScrollView
                    alwaysBounceVertical={false}
                    keyboardShouldPersistTaps="handled"
                    contentContainerStyle={styles.content}
                >
                    <Text role="heading" aria-level={2} variant="titleLarge">
                        {title}
                    </Text>
                    {message ? <SecondaryText variant="bodyLarge">{message}</SecondaryText> : null}
                    {children}
                </ScrollView>
                <View style={styles.actions}>
                    <ActionButton
                        variant="outlined"
                        isCompact
                        disabled={isLoading}
                        onPress={dismissDialog}
                        style={styles.action}
                    >
                        {cancelLabel}
                    </ActionButton>
                    <ActionButton
                        variant={isDestructive ? "destructive" : "primary"}
                        isCompact
                        isLoading={isLoading}
                        disabled={isConfirmDisabled}
                        onPress={() => onConfirm()}
                        style={styles.action}
                    >
                        {confirmLabel}
                    </ActionButton>
                </View>
            </Animated.View>
        </Overlay>
    );
};

const styles = StyleSheet.create({
    overlay: { alignItems: "center", justifyContent: "center", padding: spacing.xl },
    dialog: { borderRadius: radius.xl, flexShrink: 1, maxWidth: 420, width: "100%" },
    content: { gap: spacing.md, padding: spacing.xl },
    actions: {
        flexDirection: "row",
        flexWrap: "wrap",
        gap: spacing.sm,
        paddingBottom: spacing.xl,
        paddingHorizontal: spacing.xl,
    },
    action: { flexGrow: 1, maxWidth: "100%" },
});

export default ConfirmDialog;
