import { NavigationContext } from "@react-navigation/native";
import { useContext, useEffect, useSyncExternalStore } from "react";

// Module state, like the toast itself: ToastHost is mounted outside the navigator.
let currentOffset = 0;
const listeners = new Set();

const getOffset = () => currentOffset;

const setOffset = (offset) => {
    currentOffset = offset;
    listeners.forEach((listener) => listener());
};

const addListener = (listener) => {
    listeners.add(listener);
    return () => listeners.delete(listener);
};

/** Returns the height of the focused screen's bottom controls, which a toast must not cover. */
export const useToastOffset = () => useSyncExternalStore(addListener, getOffset);

/** Publishes `offset` while the calling screen is focused. It has no effect outside a navigator. */
export const usePublishToastOffset = (offset) => {
    const navigation = useContext(NavigationContext);

    useEffect(() => {
        if (navigation?.isFocused()) {
            setOffset(offset);
        }
        return navigation?.addListener("focus", () => setOffset(offset));
    }, [navigation, offset]);
};
