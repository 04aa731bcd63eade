import { StyleSheet, View } from "react-native";
import { Text, useTheme } from "react-native-paper";
import { MIN_TOUCH_SIZE, radius, spacing } from "../theme";
import AppIcon from "./AppIcon";
import FieldFooter from "./FieldFooter";
import HeaderAction from "./HeaderAction";
import Touchable from "./Touchable";

/**
 * A button drawn as an outlined field, for dates and long choice lists. Its accessible name is
 * "<label>: <displayValue>". With `onClear`, a clear button replaces `icon` while it has a value.
 */
const PickerField = ({
    label,
    displayValue,
    icon = "menu-down",
    onPress,
    onClear,
    errorMessage,
    helperText,
    disabled,
}) => {
    const { colors } = useTheme();
    const labelColor = errorMessage ? colors.error : colors.onSurfaceVariant;
    const isClearable = Boolean(onClear && displayValue) && !disabled;

    return (
        <View>
            <View style={styles.container}>
                <Touchable
                    aria-label={displayValue ? `${label}: ${displayValue}` : label}
                    onPress={onPress}
                    disabled={disabled}
                    style={[
                        styles.field,
                        isClearable && styles.clearableField,
                        { borderColor: errorMessage ? colors.error : colors.outline },
                    ]}
                >
                    {displayValue ? (
                        <Text
                            variant="bodySmall"
                            numberOfLines={1}
                            maxFontSizeMultiplier={1.5}
                            style={[
                                styles.floatingLabel,
                                { backgroundColor: colors.background, color: labelColor },
                            ]}
                        >
                            {label}
                        </Text>
                    ) : null}
                    <Text
                        variant="bodyLarge"
                        style={[styles.value, !displayValue && { color: labelColor }]}
                    >
                        {displayValue || label}
                    </Text>
                    {isClearable ? null : <AppIcon name={icon} color={labelColor} />}
                </Touchable>
                {isClearable ? (
                    <View style={styles.clearButton}>
                        <HeaderAction
                            icon="close"
                            label={`Clear ${label.toLowerCase()}`}
                            size={20}
                            color={labelColor}
                            onPress={onClear}
                        />
                    </View>
                ) : null}
            </View>
            <FieldFooter errorMessage={errorMessage} helperText={helperText} />
        </View>
    );
};

// The dimensions match Paper's outlined TextInput.
const styles = StyleSheet.create({
    container: { justifyContent: "center", marginTop: 6 },
    field: {
        alignItems: "center",
        borderRadius: radius.sm,
        borderWidth: 1,
        flexDirection: "row",
        gap: spacing.sm,
        minHeight: 50,
        paddingHorizontal: 15,
        paddingVertical: spacing.md,
    },
    clearableField: { paddingRight: MIN_TOUCH_SIZE + spacing.sm },
    floatingLabel: { left: 10, paddingHorizontal: 5, position: "absolute", top: -9 },
    value: { flex: 1, minWidth: 0 },
    clearButton: { position: "absolute", right: 6 },
});

export default PickerField;
