import { StyleSheet, useWindowDimensions } from "react-native";
import { useTheme } from "react-native-paper";
import { NARROW_WINDOW_WIDTH, spacing } from "../theme";
import { formatCount } from "../utils/text";
import FittedText from "./FittedText";
import SecondaryText from "./SecondaryText";
import SurfaceCard from "./SurfaceCard";

/** A figure over its label, named "12,480 Voters". A numeric `value` gets group separators. */
const StatTile = ({ value, label, tone, onPress }) => {
    const { tones } = useTheme();
    const isNarrow = useWindowDimensions().width < NARROW_WINDOW_WIDTH;
    const displayValue = typeof value === "number" ? formatCount(value) : value;

    return (
        <SurfaceCard
            accessible
            role={onPress ? "button" : "group"}
            aria-label={`${displayValue} ${label}`}
            onPress={onPress}
            style={[styles.tile, isNarrow && styles.narrowTile]}
        >
            <FittedText
                variant="titleLarge"
                style={[!isNarrow && styles.value, tone && { color: tones[tone].foreground }]}
            >
                {displayValue}
            </FittedText>
            <SecondaryText variant={isNarrow ? "bodySmall" : "bodyMedium"}>{label}</SecondaryText>
        </SurfaceCard>
    );
};

const styles = StyleSheet.create({
    tile: { flexGrow: 1, gap: 0, paddingHorizontal: spacing.md, paddingVertical: 10 },
    narrowTile: { paddingHorizontal: spacing.sm },
    value: { fontSize: 22, minHeight: 26 },
});

export default StatTile;
