import { StyleSheet, View } from "react-native";
import { Text, useTheme } from "react-native-paper";
import { AppIcon, SecondaryText, Touchable } from "../../components";
import { MIN_TOUCH_SIZE, radius, spacing } from "../../theme";
import { joinDetails } from "../../utils/text";
import { formatAddress, formatVoterName } from "../../utils/voters";

/** The voter's half of a match card, as a button. */
const MatchedVoter = ({ voter, onPress }) => {
    const { colors } = useTheme();
    const name = formatVoterName(voter);
    const address = formatAddress(voter);

    return (
        <Touchable
            aria-label={joinDetails([`Voter ${name}`, voter.isPriority && "Priority", address])}
            onPress={onPress}
            style={[styles.button, { backgroundColor: colors.surfaceVariant }]}
        >
            <AppIcon name="vote-outline" size={18} />
            <View style={styles.details}>
                <View style={styles.nameLine}>
                    <Text variant="titleSmall" style={styles.text}>
                        {name}
                    </Text>
                    {voter.isPriority ? (
                        <AppIcon name="star" size={16} color={colors.secondary} />
                    ) : null}
                </View>
                {address ? <SecondaryText style={styles.text}>{address}</SecondaryText> : null}
            </View>
            <AppIcon name="chevron-right" size={18} color={colors.onSurfaceVariant} />
        </Touchable>
    );
};

const styles = StyleSheet.create({
    button: {
        alignItems: "center",
        borderRadius: radius.sm,
        flexDirection: "row",
        gap: spacing.sm,
        minHeight: MIN_TOUCH_SIZE,
        paddingLeft: spacing.md,
        paddingRight: spacing.sm,
        paddingVertical: spacing.sm,
    },
    details: { columnGap: spacing.sm, flex: 1, flexDirection: "row", flexWrap: "wrap" },
    nameLine: { alignItems: "center", flexDirection: "row", flexShrink: 1, gap: spacing.xs },
    text: { flexShrink: 1, minWidth: 0 },
});

export default MatchedVoter;
