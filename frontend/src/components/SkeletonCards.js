import { StyleSheet, View } from "react-native";
import { useTheme } from "react-native-paper";
import { radius, spacing } from "../theme";
import SkeletonPulse from "./SkeletonPulse";
import SkeletonRow from "./SkeletonRow";
import SurfaceCard from "./SurfaceCard";

/** The loading state of a stack of cards. */
const SkeletonCards = ({ cardCount = 4 }) => {
    const { colors } = useTheme();

    return (
        <SkeletonPulse style={styles.cards}>
            {Array.from({ length: cardCount }, (_, index) => (
                <SurfaceCard key={index}>
                    <SkeletonRow index={index} />
                    <View style={[styles.bar, { backgroundColor: colors.surfaceVariant }]} />
                </SurfaceCard>
            ))}
        </SkeletonPulse>
    );
};

const styles = StyleSheet.create({
    cards: { flexShrink: 1, gap: spacing.md, overflow: "hidden" },
    bar: { borderRadius: radius.pill, height: 8 },
});

export default SkeletonCards;
