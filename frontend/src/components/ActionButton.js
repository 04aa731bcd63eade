import { ActivityIndicator, StyleSheet } from "react-native";
import { Text, useTheme } from "react-native-paper";
import { MIN_TOUCH_SIZE, radius, spacing } from "../theme";
import AppIcon from "./AppIcon";
import Touchable from "./Touchable";

const getVariantStyles = (colors) => ({
    primary: { color: colors.onPrimary, backgroundColor: colors.primary },
    tonal: { color: colors.onPrimaryContainer, backgroundColor: colors.primaryContainer },
    outlined: { color: colors.primary, borderColor: colors.outline, borderWidth: 1 },
    text: { color: colors.primary },
    destructive: { color: colors.onError, backgroundColor: colors.error },
    onHero: { color: colors.hero, backgroundColor: colors.onHero },
});

/**
 * A labeled button. Unlike Paper's Button, it wraps a long label instead of truncating it.
 * @param {object} props
 * @param {"primary" | "tonal" | "outlined" | "text" | "destructive" | "onHero"} [props.variant]
 * @param {boolean} [props.isLoading] Shows a spinner and blocks presses.
 */
const ActionButton = ({
    variant = "primary",
    icon,
    isLoading = false,
    disabled = false,
    isCompact = false,
    style,
    children,
    ...touchableProps
}) => {
    const { colors } = useTheme();
    const { color, ...variantStyle } = getVariantStyles(colors)[variant];

    return (
        <Touchable
            aria-busy={isLoading}
            disabled={disabled || isLoading}
            style={[
                styles.button,
                isCompact && styles.compact,
                isLoading && styles.loading,
                variantStyle,
                style,
            ]}
            {...touchableProps}
        >
            {isLoading ? <ActivityIndicator aria-hidden color={color} /> : null}
            {icon && !isLoading ? <AppIcon name={icon} size={20} color={color} /> : null}
            <Text
                variant={isCompact ? "labelLarge" : "titleMedium"}
                style={[styles.label, { color }]}
            >
                {children}
            </Text>
        </Touchable>
    );
};

const styles = StyleSheet.create({
    button: {
        alignItems: "center",
        borderRadius: radius.md,
        flexDirection: "row",
        gap: spacing.sm,
        justifyContent: "center",
        minHeight: 50,
        paddingHorizontal: spacing.lg,
        paddingVertical: spacing.sm,
    },
    compact: {
        minHeight: MIN_TOUCH_SIZE,
        paddingHorizontal: spacing.md,
        paddingVertical: spacing.xs,
    },
    loading: { opacity: 0.85 },
    label: { flexShrink: 1, minWidth: 0, textAlign: "center" },
});

export default ActionButton;
