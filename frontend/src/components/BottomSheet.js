import { ScrollView, StyleSheet, View } from "react-native";
import { Text, useTheme } from "react-native-paper";
import Animated, { FadeInDown } from "react-native-reanimated";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { radius, spacing, TRANSITION_DURATION_MS } from "../theme";
import HeaderAction from "./HeaderAction";
import Overlay from "./Overlay";

/**
 * A modal sheet at the bottom of the window. Its content is unmounted while it is hidden.
 * @param {object} props
 * @param {boolean} [props.isScrollable] Pass false if `children` contain their own list.
 * @param {boolean} [props.isPadded] Pass false for rows, which have their own padding.
 * @param {boolean} [props.isFullHeight] Keeps the height constant while the content changes.
 */
const BottomSheet = ({
    isVisible,
    title,
    onDismiss,
    children,
    footer,
    isScrollable = true,
    isPadded = true,
    isFullHeight = false,
}) => {
    const { colors } = useTheme();
    const insets = useSafeAreaInsets();

    if (!isVisible) {
        return null;
    }

    return (
        <Overlay
            label={title}
            onDismiss={onDismiss}
            keyboardVerticalOffset={-insets.bottom}
            style={[styles.overlay, { paddingTop: insets.top + spacing.xxl }]}
        >
            <Animated.View
                entering={FadeInDown.duration(TRANSITION_DURATION_MS)}
                style={[
                    styles.sheet,
                    isFullHeight && styles.fullHeight,
                    { backgroundColor: colors.surface, paddingBottom: insets.bottom + spacing.md },
                ]}
            >
                <View style={styles.header}>
                    <Text role="heading" aria-level={2} variant="titleLarge" style={styles.title}>
                        {title}
                    </Text>
                    <HeaderAction
                        icon="close"
                        label="Close"
                        color={colors.onSurfaceVariant}
                        onPress={() => onDismiss()}
                    />
                </View>
                {isScrollable ? (
                    <ScrollView
                        keyboardShouldPersistTaps="handled"
                        contentContainerStyle={isPadded && styles.padded}
                    >
                        {children}
                    </ScrollView>
                ) : (
                    <View style={[styles.body, isPadded && styles.padded]}>{children}</View>
                )}
                {footer ? (
                    <View style={[styles.footer, { borderTopColor: colors.outlineVariant }]}>
                        {footer}
                    </View>
                ) : null}
            </Animated.View>
        </Overlay>
    );
};

const styles = StyleSheet.create({
    overlay: { alignItems: "center", justifyContent: "flex-end" },
    sheet: {
        borderTopLeftRadius: radius.xl,
        borderTopRightRadius: radius.xl,
        flexShrink: 1,
        maxWidth: 640,
        width: "100%",
    },
    fullHeight: { flex: 1 },
    header: {
        alignItems: "center",
        flexDirection: "row",
        paddingBottom: spacing.xs,
        paddingLeft: spacing.lg,
        paddingRight: 6,
        paddingTop: spacing.md,
    },
    title: { flex: 1, minWidth: 0 },
    body: { flexGrow: 1, flexShrink: 1 },
    padded: {
        gap: spacing.md,
        paddingBottom: spacing.lg,
        paddingHorizontal: spacing.lg,
        paddingTop: spacing.xs,
    },
    footer: {
        borderTopWidth: 1,
        gap: spacing.sm,
        paddingHorizontal: spacing.lg,
        paddingTop: spacing.md,
    },
});

export default BottomSheet;
