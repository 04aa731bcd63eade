import { StyleSheet, View } from "react-native";
import { Text } from "react-native-paper";
import { InitialsAvatar, StatusBadge } from "../../components";
import { useCampaign } from "../../hooks/useCampaign";
import { spacing } from "../../theme";
import { abbreviateName } from "../../utils/text";
import { formatVoterName } from "../../utils/voters";
import SupportBadge from "./SupportBadge";

const MAX_HEADLINE_NAME_LENGTH = 30;

const getClaimBadgeProps = ({ claimedBy, claimedByName }, userId) => {
    if (claimedBy === userId) {
        return { label: "Claimed by you", tone: "primary" };
    }
    return { label: claimedBy ? `Claimed by ${abbreviateName(claimedByName)}` : "Unclaimed" };
};

/** The voter's name and status badges. */
const VoterHeading = ({ voter }) => {
    const { user } = useCampaign();
    const name = formatVoterName(voter);

    return (
        <View style={styles.heading}>
            <InitialsAvatar name={name} size={64} tone="primary" />
            <View style={styles.lines}>
                <Text
                    role="heading"
                    variant={
                        name.length > MAX_HEADLINE_NAME_LENGTH ? "titleLarge" : "headlineSmall"
                    }
                >
                    {name}
                </Text>
                <View style={styles.badges}>
                    <SupportBadge supportLevel={voter.supportLevel} hasNumber />
                    {voter.supportLevel ? null : <StatusBadge label="Support unknown" />}
                    <StatusBadge {...getClaimBadgeProps(voter, user.id)} />
                    {voter.isClaimStale ? (
                        <StatusBadge label="Stale" tone="warning" icon="clock-outline" />
                    ) : null}
                    {voter.assignedTaskId ? (
                        <StatusBadge label="In your task" tone="tertiary" />
                    ) : null}
                    {voter.isPriority ? (
                        <StatusBadge label="Priority" tone="secondary" icon="star" />
                    ) : null}
                    {voter.hasVoted ? (
                        <StatusBadge label="Voted" tone="success" icon="vote" />
                    ) : null}
                </View>
            </View>
        </View>
    );
};

const styles = StyleSheet.create({
    heading: { alignItems: "center", flexDirection: "row", gap: spacing.md },
    lines: { flex: 1, gap: spacing.xs },
    badges: { columnGap: spacing.sm, flexDirection: "row", flexWrap: "wrap", rowGap: spacing.xs },
});

export default VoterHeading;
