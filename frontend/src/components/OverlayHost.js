import { createContext, useContext, useId, useLayoutEffect, useMemo, useState } from "react";
import { StyleSheet, View } from "react-native";
import { Portal } from "react-native-paper";

const OverlayStackContext = createContext(null);

/** Screen readers ignore stacking order, so they reach covered content unless it has these props. */
export const getScreenReaderProps = (isCovered) => ({
    accessibilityElementsHidden: isCovered,
    importantForAccessibility: isCovered ? "no-hide-descendants" : "auto",
    collapsable: false,
});

/** Registers the calling overlay while it is mounted. Returns whether a later overlay covers it. */
export const useOverlayRegistration = () => {
    const overlayId = useId();
    const { overlayIds, setOverlayIds } = useContext(OverlayStackContext);

    useLayoutEffect(() => {
        setOverlayIds((ids) => [...ids, overlayId]);
        return () => setOverlayIds((ids) => ids.filter((id) => id !== overlayId));
    }, [overlayId, setOverlayIds]);

    return overlayIds.slice(0, -1).includes(overlayId);
};

/** Draws sheets and dialogs above `children`, and hides `children` from screen readers meanwhile. */
const OverlayHost = ({ children }) => {
    const [overlayIds, setOverlayIds] = useState([]);
    const overlayStack = useMemo(() => ({ overlayIds, setOverlayIds }), [overlayIds]);

    return (
        <OverlayStackContext value={overlayStack}>
            <Portal.Host>
                <View style={styles.content} {...getScreenReaderProps(overlayIds.length > 0)}>
                    {children}
                </View>
            </Portal.Host>
        </OverlayStackContext>
    );
};

const styles = StyleSheet.create({
    content: { flex: 1 },
});

export default OverlayHost;
