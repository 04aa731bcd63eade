import { useEffect } from "react";
import Animated, {
    cancelAnimation,
    useAnimatedStyle,
    useSharedValue,
    withRepeat,
    withTiming,
} from "react-native-reanimated";

const PULSE_DURATION_MS = 800;

/** Pulses placeholder shapes, and exposes them as one progress bar named "Loading". */
const SkeletonPulse = ({ style, children }) => {
    const opacity = useSharedValue(1);
    const pulseStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));

    useEffect(() => {
        opacity.set(withRepeat(withTiming(0.55, { duration: PULSE_DURATION_MS }), -1, true));
        return () => cancelAnimation(opacity);
    }, [opacity]);

    return (
        <Animated.View
            accessible
            role="progressbar"
            aria-label="Loading"
            style={[style, pulseStyle]}
        >
            {children}
        </Animated.View>
    );
};

export default SkeletonPulse;
