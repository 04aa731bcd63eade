import { StyleSheet, View } from "react-native";
import { Text, useTheme } from "react-native-paper";
import { AppIcon, FieldError, ListRow } from "../../components";
import { radius, spacing } from "../../theme";

/** A row that shows a chosen `value` and opens its choices. It is named "<title>: <value>". */
const DropdownRow = ({ title, value, isEmpty = false, errorMessage, ...rowProps }) => {
    const { colors } = useTheme();
    const color = isEmpty ? colors.onSurfaceVariant : colors.onSurface;
    const borderColor = errorMessage ? colors.error : colors.outline;

    return (
        <ListRow
            title={title}
            aria-label={`${title}: ${value}`}
            accessibilityHint={rowProps.subtitle}
            subtitleLineCount={1}
            trailing={
                <View style={[styles.dropdown, { borderColor }]}>
                    <Text variant="labelLarge" numberOfLines={1} style={[styles.value, { color }]}>
                        {value}
                    </Text>
                    <AppIcon name="menu-down" size={18} color={color} />
                </View>
            }
            {...rowProps}
        >
            <FieldError message={errorMessage} />
        </ListRow>
    );
};

const styles = StyleSheet.create({
    dropdown: {
        alignItems: "center",
        borderRadius: radius.sm,
        borderWidth: 1,
        flexDirection: "row",
        maxWidth: "100%",
        minHeight: 36,
        paddingLeft: spacing.sm,
        paddingRight: 2,
    },
    value: { flexShrink: 1, minWidth: 0 },
});

export default DropdownRow;
