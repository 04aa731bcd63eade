import { StyleSheet, View } from "react-native";
import { useTheme } from "react-native-paper";
import { radius, spacing } from "../theme";
import FittedText from "./FittedText";
import Touchable from "./Touchable";

/** One tab of BottomTabs. `renderIcon` has the signature of the `tabBarIcon` option. */
const BottomTab = ({ label, renderIcon, isSelected, onPress }) => {
    const { colors } = useTheme();
    const color = isSelected ? colors.onPrimaryContainer : colors.onSurfaceVariant;

    return (
        <Touchable
            role="tab"
            aria-label={label}
            aria-selected={isSelected}
            onPress={onPress}
            style={styles.tab}
        >
            <View
                aria-hidden
                style={[
                    styles.indicator,
                    { backgroundColor: isSelected ? colors.primaryContainer : colors.surface },
                ]}
            >
                {renderIcon?.({ focused: isSelected, color, size: 24 })}
            </View>
            <FittedText
                variant="bodySmall"
                maxFontSizeMultiplier={1.3}
                style={[isSelected && styles.selectedLabel, { color }]}
            >
                {label}
            </FittedText>
        </Touchable>
    );
};

const styles = StyleSheet.create({
    tab: { alignItems: "center", flex: 1, gap: 2, paddingVertical: spacing.sm },
    indicator: {
        alignItems: "center",
        borderRadius: radius.lg,
        height: 32,
        justifyContent: "center",
        width: 56,
    },
    selectedLabel: { fontWeight: "700" },
});

export default BottomTab;
