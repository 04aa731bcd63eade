import { StyleSheet, View } from "react-native";
import { useTheme } from "react-native-paper";
import { radius, spacing } from "../theme";

const TITLE_WIDTH_PERCENTAGES = [60, 45, 55, 40, 62, 48];

/** The placeholder of a ListRow. `index` varies the widths of its lines. */
const SkeletonRow = ({ index, style }) => {
    const backgroundColor = useTheme().colors.surfaceVariant;
    const titleWidth = TITLE_WIDTH_PERCENTAGES[index % TITLE_WIDTH_PERCENTAGES.length];

    return (
        <View style={[styles.row, style]}>
            <View style={[styles.avatar, { backgroundColor }]} />
            <View style={styles.lines}>
                <View style={[styles.title, { backgroundColor, width: `${titleWidth}%` }]} />
                <View
                    style={[styles.subtitle, { backgroundColor, width: `${titleWidth + 20}%` }]}
                />
            </View>
        </View>
    );
};

const styles = StyleSheet.create({
    row: { alignItems: "center", flexDirection: "row", gap: spacing.md },
    avatar: { borderRadius: radius.pill, height: 40, width: 40 },
    lines: { flex: 1, gap: 10 },
    title: { borderRadius: radius.pill, height: 12 },
    subtitle: { borderRadius: radius.pill, height: 9 },
});

export default SkeletonRow;
