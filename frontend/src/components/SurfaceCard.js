import { StyleSheet, View } from "react-native";
import { useTheme } from "react-native-paper";
import { radius, spacing } from "../theme";
import Touchable from "./Touchable";

/** A padded card that spaces its children. With `onPress` it is a button and must contain no control. */
const SurfaceCard = ({ onPress, style, ...viewProps }) => {
    const { colors, shadows } = useTheme();
    const cardStyle = [
        styles.card,
        {
            backgroundColor: colors.surface,
            borderColor: colors.outlineVariant,
            boxShadow: shadows.card,
        },
        style,
    ];

    return onPress ? (
        <Touchable onPress={onPress} style={cardStyle} {...viewProps} />
    ) : (
        <View style={cardStyle} {...viewProps} />
    );
};

const styles = StyleSheet.create({
    card: { borderRadius: radius.lg, borderWidth: 1, gap: spacing.md, padding: spacing.lg },
});

export default SurfaceCard;
