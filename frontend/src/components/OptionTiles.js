import { StyleSheet, useWindowDimensions, View } from "react-native";
import { Text, useTheme } from "react-native-paper";
import { radius, spacing } from "../theme";
import AppIcon from "./AppIcon";
import Touchable from "./Touchable";

const MIN_TILE_WIDTH = 50;

/**
 * A radio group of tiles. A tile with a headline has an accessible name such as "4 Lean support".
 * @param {object} props
 * @param {Array<{ value: *, label: string, icon?: string, headline?: string }>} props.options
 * @param {string} props.label Accessible name of the group. Use FieldLabel for a visible label.
 */
const OptionTiles = ({ options, value, onChange, label, disabled }) => {
    const { colors } = useTheme();
    const { fontScale } = useWindowDimensions();

    const renderTile = (option) => {
        const isSelected = option.value === value;
        const color = isSelected ? colors.onPrimaryContainer : colors.onSurface;

        return (
            <Touchable
                key={String(option.value)}
                role="radio"
                aria-label={option.headline ? `${option.headline} ${option.label}` : option.label}
                aria-checked={isSelected}
                disabled={disabled}
                onPress={() => onChange(option.value)}
                style={[
                    styles.tile,
                    {
                        backgroundColor: isSelected ? colors.primaryContainer : colors.surface,
                        borderColor: isSelected ? colors.primary : colors.outline,
                        flexBasis: MIN_TILE_WIDTH * fontScale,
                    },
                ]}
            >
                {option.icon ? <AppIcon name={option.icon} size={22} color={color} /> : null}
                {option.headline ? (
                    <Text variant="titleLarge" style={{ color }}>
                        {option.headline}
                    </Text>
                ) : null}
                <Text variant="labelMedium" style={[styles.label, { color }]}>
                    {option.label}
                </Text>
            </Touchable>
        );
    };

    return (
        <View role="radiogroup" aria-label={label} style={styles.group}>
            {options.map(renderTile)}
        </View>
    );
};

const styles = StyleSheet.create({
    group: { flexDirection: "row", flexWrap: "wrap", gap: 6 },
    tile: {
        alignItems: "center",
        borderRadius: radius.md,
        borderWidth: 1,
        flexGrow: 1,
        gap: spacing.xs,
        paddingVertical: 10,
    },
    label: { textAlign: "center" },
});

export default OptionTiles;
