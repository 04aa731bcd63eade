import { StyleSheet, View } from "react-native";
import { Text, useTheme } from "react-native-paper";
import { MIN_TOUCH_SIZE, radius, spacing } from "../theme";
import AppIcon from "./AppIcon";
import Touchable from "./Touchable";

/**
 * A filter or choice chip. Its role is checkbox if it toggles (`isSelected` is set and it has no
 * caret), and button otherwise.
 */
const ChoiceChip = ({
    label,
    isSelected,
    icon,
    hasCaret = false,
    role = hasCaret || isSelected === undefined ? "button" : "checkbox",
    style,
    ...touchableProps
}) => {
    const { colors } = useTheme();
    const color = isSelected ? colors.onPrimaryContainer : colors.onSurface;
    const leadingIcon = icon ?? (isSelected && !hasCaret ? "check" : null);

    return (
        <Touchable
            role={role}
            aria-checked={role === "button" ? undefined : Boolean(isSelected)}
            style={[styles.touchTarget, style]}
            {...touchableProps}
        >
            <View
                style={[
                    styles.chip,
                    isSelected
                        ? { backgroundColor: colors.primaryContainer, borderColor: colors.primary }
                        : { borderColor: colors.outline },
                ]}
            >
                {leadingIcon ? <AppIcon name={leadingIcon} size={16} color={color} /> : null}
                <Text variant="labelLarge" numberOfLines={1} style={[styles.label, { color }]}>
                    {label}
                </Text>
                {hasCaret ? (
                    <AppIcon name="menu-down" size={18} color={color} style={styles.caret} />
                ) : null}
            </View>
        </Touchable>
    );
};

const styles = StyleSheet.create({
    touchTarget: { maxWidth: "100%", minWidth: MIN_TOUCH_SIZE, paddingVertical: spacing.xs },
    chip: {
        alignItems: "center",
        borderRadius: radius.sm,
        borderWidth: 1,
        flexDirection: "row",
        gap: spacing.xs,
        justifyContent: "center",
        minHeight: 36,
        paddingHorizontal: spacing.md,
    },
    label: { flexShrink: 1 },
    caret: { marginRight: -spacing.xs },
});

export default ChoiceChip;
