import { StyleSheet, View } from "react-native";
import { useTheme } from "react-native-paper";
import { radius, spacing } from "../theme";
import SecondaryText from "./SecondaryText";

/** A bar filled to `value / total`, followed by the optional text `label`. */
const ProgressMeter = ({
    value,
    total,
    label,
    accessibilityLabel = "Progress",
    isOnHero = false,
    style,
}) => {
    const { colors } = useTheme();
    const percentage = total > 0 ? Math.min(Math.max(value / total, 0), 1) * 100 : 0;

    return (
        <View style={[styles.meter, style]}>
            <View
                accessible
                role="progressbar"
                aria-label={accessibilityLabel}
                aria-valuemin={0}
                aria-valuemax={100}
                aria-valuenow={Math.round(percentage)}
                style={[
                    styles.track,
                    { backgroundColor: isOnHero ? colors.heroTrack : colors.primaryContainer },
                ]}
            >
                <View
                    style={[
                        styles.fill,
                        {
                            backgroundColor: isOnHero ? colors.heroProgress : colors.primary,
                            width: `${percentage}%`,
                        },
                    ]}
                />
            </View>
            {label ? <SecondaryText>{label}</SecondaryText> : null}
        </View>
    );
};

const styles = StyleSheet.create({
    meter: { alignItems: "center", flexDirection: "row", gap: spacing.md },
    track: { borderRadius: radius.pill, flex: 1, overflow: "hidden" },
    fill: { borderRadius: radius.pill, height: 8 },
});

export default ProgressMeter;
