import { useRef } from "react";
import { StyleSheet, View } from "react-native";
import Swipeable, { SwipeDirection } from "react-native-gesture-handler/ReanimatedSwipeable";
import { Text } from "react-native-paper";
import { IconCircle } from "../../components";
import { spacing } from "../../theme";

const SWIPE_THRESHOLD = 88;

const SwipeHint = ({ icon, label, tone }) => (
    <View aria-hidden style={styles.hint}>
        <IconCircle icon={icon} tone={tone} size={48} />
        <Text variant="labelLarge">{label}</Text>
    </View>
);

const renderConfirmHint = () => <SwipeHint icon="check" label="Confirm" tone="success" />;
const renderDismissHint = () => <SwipeHint icon="close" label="Dismiss" tone="neutral" />;

/** Calls `onConfirm` after a swipe to the right, and `onDismiss` after a swipe to the left. */
const SwipeToReview = ({ onConfirm, onDismiss, isEnabled, children }) => {
    const swipeableRef = useRef(null);

    const runSwipeAction = async (direction) => {
        await (direction === SwipeDirection.RIGHT ? onConfirm() : onDismiss());
        // The card is still mounted only if the action failed.
        swipeableRef.current?.close();
    };

    return (
        <Swipeable
            ref={swipeableRef}
            enabled={isEnabled}
            leftThreshold={SWIPE_THRESHOLD}
            rightThreshold={SWIPE_THRESHOLD}
            renderLeftActions={renderConfirmHint}
            renderRightActions={renderDismissHint}
            onSwipeableWillOpen={runSwipeAction}
            containerStyle={styles.container}
        >
            {children}
        </Swipeable>
    );
};

const styles = StyleSheet.create({
    container: { overflow: "visible" },
    hint: {
        alignItems: "center",
        gap: spacing.xs,
        justifyContent: "center",
        minWidth: SWIPE_THRESHOLD,
    },
});

export default SwipeToReview;
