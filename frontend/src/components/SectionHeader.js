import { StyleSheet, View } from "react-native";
import { Text } from "react-native-paper";
import { spacing } from "../theme";
import SecondaryText from "./SecondaryText";
import TextLink from "./TextLink";

/** A section title. `actionLabel` is a button if `onPressAction` is set, and a caption otherwise. */
const SectionHeader = ({ title, actionLabel, onPressAction, style }) => (
    <View style={[styles.header, style]}>
        <Text role="heading" aria-level={2} variant="titleLarge" style={styles.title}>
            {title}
        </Text>
        {actionLabel && onPressAction ? (
            <TextLink onPress={onPressAction} style={styles.action}>
                {actionLabel}
            </TextLink>
        ) : null}
        {actionLabel && !onPressAction ? <SecondaryText>{actionLabel}</SecondaryText> : null}
    </View>
);

const styles = StyleSheet.create({
    header: {
        alignItems: "center",
        columnGap: spacing.md,
        flexDirection: "row",
        flexWrap: "wrap",
        justifyContent: "space-between",
    },
    title: { flexShrink: 1, minWidth: 0 },
    action: { marginVertical: -10 },
});

export default SectionHeader;
