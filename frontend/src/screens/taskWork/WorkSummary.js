import { StyleSheet, View } from "react-native";
import { Text } from "react-native-paper";
import { IconCircle, SecondaryText, StatTile, TileRow } from "../../components";
import { spacing } from "../../theme";
import { formatQuantity } from "../../utils/text";
import { summarizeWork } from "../../utils/workList";

const WorkSummary = ({ workList }) => {
    const summary = summarizeWork(workList);
    const isComplete = summary.remainingCount === 0;

    return (
        <>
            <View style={styles.headline}>
                <IconCircle
                    icon={isComplete ? "check-bold" : "flag-checkered"}
                    tone={isComplete ? "success" : "primary"}
                    size={72}
                />
                <Text role="heading" aria-level={2} variant="headlineSmall" style={styles.text}>
                    {isComplete ? "That's everyone" : "End of the list"}
                </Text>
                <SecondaryText style={styles.text}>
                    {isComplete
                        ? "Mark the task done to let your manager know."
                        : `You skipped ${formatQuantity(summary.remainingCount, "voter")}.`}
                </SecondaryText>
            </View>
            <TileRow>
                <StatTile value={summary.reachedCount} label="Reached" />
                <StatTile value={summary.supporterCount} label="Supporters" tone="success" />
                <StatTile value={summary.notReachedCount} label="Not reached" />
                <StatTile value={summary.refusedCount} label="Refused" />
            </TileRow>
        </>
    );
};

const styles = StyleSheet.create({
    headline: { alignItems: "center", gap: spacing.sm, paddingVertical: spacing.lg },
    text: { textAlign: "center" },
});

export default WorkSummary;
