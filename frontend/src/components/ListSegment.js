import { StyleSheet, View } from "react-native";
import { useTheme } from "react-native-paper";
import { radius } from "../theme";
import RowDivider from "./RowDivider";

/** One row's part of the continuous card that VirtualList draws for `variant="rows"`. */
const ListSegment = ({ isFirst, isLast, children }) => {
    const { colors } = useTheme();

    return (
        <View
            style={[
                styles.segment,
                isFirst && styles.first,
                isLast && styles.last,
                { backgroundColor: colors.surface, borderColor: colors.outlineVariant },
            ]}
        >
            {children}
            {isLast ? null : <RowDivider />}
        </View>
    );
};

const styles = StyleSheet.create({
    segment: { borderLeftWidth: 1, borderRightWidth: 1, overflow: "hidden" },
    first: { borderTopLeftRadius: radius.lg, borderTopRightRadius: radius.lg, borderTopWidth: 1 },
    last: {
        borderBottomLeftRadius: radius.lg,
        borderBottomRightRadius: radius.lg,
        borderBottomWidth: 1,
    },
});

export default ListSegment;
