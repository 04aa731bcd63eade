import { Children } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import { spacing } from "../theme";

/** A wrapping row of equal-width children. `minColumnWidth` grows with the system font scale. */
const EqualColumns = ({ minColumnWidth, style, children }) => {
    const { fontScale } = useWindowDimensions();
    const flexBasis = minColumnWidth * Math.max(fontScale, 1);

    return (
        <View style={[styles.row, style]}>
            {Children.toArray(children).map((child) => (
                <View key={child.key} style={[styles.column, { flexBasis }]}>
                    {child}
                </View>
            ))}
        </View>
    );
};

const styles = StyleSheet.create({
    row: { flexDirection: "row", flexWrap: "wrap", gap: spacing.sm },
    column: { flexGrow: 1, flexShrink: 1, justifyContent: "center" },
});

export default EqualColumns;
