import { StyleSheet, View } from "react-native";
import { Text, useTheme } from "react-native-paper";
import { radius, spacing } from "../theme";
import AppIcon from "./AppIcon";

/** A short status label in the colors of `tone`. It keeps its content width in rows and columns. */
const StatusBadge = ({ label, tone = "neutral", icon, style }) => {
    const { foreground, background } = useTheme().tones[tone];

    return (
        <View style={[styles.container, style]}>
            <View style={[styles.badge, { backgroundColor: background }]}>
                {icon ? <AppIcon name={icon} size={14} color={foreground} /> : null}
                <Text variant="labelMedium" style={[styles.label, { color: foreground }]}>
                    {label}
                </Text>
            </View>
        </View>
    );
};

const styles = StyleSheet.create({
    container: { flexDirection: "row", maxWidth: "100%" },
    badge: {
        alignItems: "center",
        borderRadius: radius.sm,
        flexDirection: "row",
        flexShrink: 1,
        gap: spacing.xs,
        paddingHorizontal: spacing.sm,
        paddingVertical: 3,
    },
    label: { flexShrink: 1, minWidth: 0 },
});

export default StatusBadge;
