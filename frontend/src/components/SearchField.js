import { StyleSheet, TextInput, View } from "react-native";
import { useTheme } from "react-native-paper";
import { radius, spacing } from "../theme";
import AppIcon from "./AppIcon";
import HeaderAction from "./HeaderAction";

const FIELD_HEIGHT = 48;

/** A search input with a clear button. `placeholder` is also its accessible name. */
const SearchField = ({ value, onChangeText, placeholder = "Search", style, ...inputProps }) => {
    const { colors, fonts } = useTheme();

    return (
        <View style={[styles.field, style]}>
            <TextInput
                role="searchbox"
                aria-label={placeholder}
                value={value}
                onChangeText={onChangeText}
                placeholder={placeholder}
                placeholderTextColor={colors.onSurfaceVariant}
                cursorColor={colors.primary}
                autoCapitalize="none"
                autoCorrect={false}
                enterKeyHint="search"
                style={[
                    styles.input,
                    Boolean(value) && styles.clearableInput,
                    {
                        backgroundColor: colors.surfaceVariant,
                        color: colors.onSurface,
                        fontFamily: fonts.bodyLarge.fontFamily,
                    },
                ]}
                {...inputProps}
            />
            <AppIcon name="magnify" color={colors.onSurfaceVariant} style={styles.icon} />
            {value ? (
                <View style={styles.clearButton}>
                    <HeaderAction
                        icon="close"
                        label="Clear search"
                        size={20}
                        color={colors.onSurfaceVariant}
                        onPress={() => onChangeText("")}
                    />
                </View>
            ) : null}
        </View>
    );
};

const styles = StyleSheet.create({
    field: { justifyContent: "center" },
    input: {
        borderRadius: radius.pill,
        fontSize: 16,
        minHeight: FIELD_HEIGHT,
        paddingLeft: FIELD_HEIGHT,
        paddingRight: spacing.lg,
    },
    clearableInput: { paddingRight: FIELD_HEIGHT },
    icon: { left: spacing.lg, pointerEvents: "none", position: "absolute" },
    clearButton: { position: "absolute", right: spacing.xs },
});

export default SearchField;
