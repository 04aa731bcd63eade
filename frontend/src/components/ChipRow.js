import { ScrollView, StyleSheet, View } from "react-native";
import { spacing } from "../theme";

/** A horizontally scrolling row of chips that extends over the side padding of Screen. */
const ChipRow = ({ style, children, ...viewProps }) => (
    <View style={[styles.row, style]} {...viewProps}>
        <ScrollView
            horizontal
            keyboardShouldPersistTaps="handled"
            showsHorizontalScrollIndicator={false}
            contentContainerStyle={styles.content}
        >
            {children}
        </ScrollView>
    </View>
);

const styles = StyleSheet.create({
    row: { marginHorizontal: -spacing.lg, marginVertical: -spacing.xs },
    content: { gap: spacing.sm, paddingHorizontal: spacing.lg },
});

export default ChipRow;
