import { StyleSheet, View } from "react-native";
import { Text, useTheme } from "react-native-paper";
import { SectionHeader, SurfaceCard, Touchable } from "../../components";
import { MIN_TOUCH_SIZE, radius, spacing } from "../../theme";
import { formatCount } from "../../utils/text";
import { SUPPORT_LEVEL_OPTIONS } from "../../utils/voters";
import { useElectionNavigation } from "./useElectionNavigation";

const SupportBreakdown = ({ counts }) => {
    const { supportColors } = useTheme();
    const { openVoters } = useElectionNavigation(counts.electionId);

    const levels = SUPPORT_LEVEL_OPTIONS.map(({ value, label }) => ({
        value,
        label,
        backgroundColor: supportColors[value],
        voterCount: counts.voterCountBySupportLevel[value] ?? 0,
    })).reverse();
    const ratedCount = levels.reduce((sum, level) => sum + level.voterCount, 0);
    if (ratedCount === 0) {
        return null;
    }

    return (
        <SurfaceCard style={styles.card}>
            <SectionHeader
                title="Support"
                actionLabel={`${formatCount(ratedCount)} rated`}
                onPressAction={() =>
                    openVoters("Rated voters", { supportLevel: levels.map(({ value }) => value) })
                }
            />
            <View aria-hidden style={styles.bar}>
                {levels
                    .filter((level) => level.voterCount > 0)
                    .map(({ value, backgroundColor, voterCount }) => (
                        <View key={value} style={{ backgroundColor, flex: voterCount }} />
                    ))}
            </View>
            {levels.map(({ value, label, backgroundColor, voterCount }) => (
                <Touchable
                    key={value}
                    onPress={() => openVoters(label, { supportLevel: [value] })}
                    style={styles.legendRow}
                >
                    <View style={[styles.swatch, { backgroundColor }]} />
                    <Text variant="bodyLarge" style={styles.label}>
                        {label}
                    </Text>
                    <Text variant="titleMedium">{formatCount(voterCount)}</Text>
                </Touchable>
            ))}
        </SurfaceCard>
    );
};

const styles = StyleSheet.create({
    card: { gap: 0, paddingBottom: spacing.sm },
    bar: {
        borderRadius: radius.pill,
        flexDirection: "row",
        gap: 2,
        height: 14,
        marginBottom: spacing.xs,
        marginTop: spacing.md,
        overflow: "hidden",
    },
    legendRow: {
        alignItems: "center",
        flexDirection: "row",
        gap: spacing.sm,
        minHeight: MIN_TOUCH_SIZE,
    },
    swatch: { borderRadius: radius.pill, height: 12, width: 12 },
    label: { flex: 1 },
});

export default SupportBreakdown;
