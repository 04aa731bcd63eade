import { StyleSheet, View } from "react-native";
import { spacing } from "../../theme";

/** Dims `children` and blocks their touches while `isLocked`, without re-rendering them. */
const TapLock = ({ isLocked, children }) => (
    <View
        role="group"
        aria-disabled={isLocked}
        collapsable={false}
        style={[styles.group, isLocked && styles.locked]}
    >
        {children}
    </View>
);

const styles = StyleSheet.create({
    group: { gap: spacing.sm },
    locked: { opacity: 0.6, pointerEvents: "none" },
});

export default TapLock;
