import { useNavigation } from "@react-navigation/native";
import { StyleSheet } from "react-native";
import { Text } from "react-native-paper";
import {
    InitialsAvatar,
    ListRow,
    ProgressMeter,
    RowGroup,
    SecondaryText,
    SectionHeader,
} from "../../components";
import { spacing } from "../../theme";
import { formatCount } from "../../utils/text";

const Leaderboard = ({ activity: { days, leaderboard } }) => {
    const navigation = useNavigation();
    if (leaderboard.length === 0) {
        return null;
    }

    const openMemberActivity = ({ userId, displayName }) =>
        navigation.navigate("TeamActivity", { title: displayName, userId, since: days[0].day });

    return (
        <>
            <SectionHeader title="Leaderboard" actionLabel="Last 7 days" />
            <RowGroup>
                {leaderboard.map((member, index) => (
                    <ListRow
                        key={member.userId}
                        title={member.displayName}
                        titleLineCount={1}
                        leading={
                            <>
                                <SecondaryText variant="labelLarge" style={styles.rank}>
                                    {index + 1}
                                </SecondaryText>
                                <InitialsAvatar name={member.displayName} />
                            </>
                        }
                        trailing={
                            <Text variant="titleMedium" style={styles.count}>
                                {formatCount(member.outreachCount)}
                            </Text>
                        }
                        onPress={() => openMemberActivity(member)}
                    >
                        <ProgressMeter
                            value={member.outreachCount}
                            total={leaderboard[0].outreachCount}
                            accessibilityLabel="Outreach compared with the leader"
                            style={styles.meter}
                        />
                    </ListRow>
                ))}
            </RowGroup>
        </>
    );
};

const styles = StyleSheet.create({
    rank: { minWidth: 16, textAlign: "center" },
    count: { minWidth: 32, textAlign: "right" },
    meter: { marginTop: spacing.xs },
});

export default Leaderboard;
