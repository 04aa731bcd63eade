import { StyleSheet, View } from "react-native";
import { useTheme } from "react-native-paper";
import { spacing } from "../theme";

/** The inset line between two rows of a card. */
const RowDivider = () => {
    const { colors } = useTheme();

    return <View style={[styles.divider, { backgroundColor: colors.outlineVariant }]} />;
};

const styles = StyleSheet.create({
    divider: { height: 1, marginHorizontal: spacing.lg },
});

export default RowDivider;
