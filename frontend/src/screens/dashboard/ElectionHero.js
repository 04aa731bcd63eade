import { StyleSheet, View } from "react-native";
import { Text } from "react-native-paper";
import { AppIcon, HeroCard, ProgressMeter, SecondaryText } from "../../components";
import { useCampaign } from "../../hooks/useCampaign";
import { spacing } from "../../theme";
import { getCountdown } from "../../utils/countdown";
import { formatLongDate } from "../../utils/dates";
import { formatCount } from "../../utils/text";
import { useElectionNavigation } from "./useElectionNavigation";

const ElectionHero = ({ election, counts: { contactedCount, voterCount } }) => {
    const { today } = useCampaign();
    const { openVoters } = useElectionNavigation(election.id);
    const countdown = getCountdown(election.electionDate, today);
    const contactedPercentage =
        voterCount > 0 ? Math.floor((contactedCount * 100) / voterCount) : 0;

    return (
        <HeroCard onPress={() => openVoters("Contacted", { isContacted: true })}>
            <View style={styles.row}>
                <View style={styles.fill}>
                    <Text variant="titleLarge">{election.name}</Text>
                    <SecondaryText>{formatLongDate(election.electionDate)}</SecondaryText>
                </View>
                <View style={styles.countdown}>
                    <Text variant="headlineMedium">{countdown.value}</Text>
                    <SecondaryText>{countdown.caption}</SecondaryText>
                </View>
            </View>
            <ProgressMeter
                value={contactedCount}
                total={voterCount}
                accessibilityLabel="Voters contacted"
                isOnHero
            />
            <View style={styles.row}>
                <Text variant="bodyLarge" style={styles.fill}>
                    <Text style={styles.bold}>{formatCount(contactedCount)}</Text> contacted
                </Text>
                <Text variant="bodyLarge">{contactedPercentage}%</Text>
                <AppIcon name="chevron-right" size={20} />
            </View>
        </HeroCard>
    );
};

const styles = StyleSheet.create({
    row: { alignItems: "center", flexDirection: "row" },
    fill: { flex: 1 },
    countdown: { alignItems: "flex-end", marginLeft: spacing.md },
    bold: { fontWeight: "700" },
});

export default ElectionHero;
