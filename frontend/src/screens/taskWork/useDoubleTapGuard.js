import { useEffect, useRef, useState } from "react";

/** Longer than the 300 to 350 ms within which Android and iOS detect a double tap. */
export const DOUBLE_TAP_WINDOW_MS = 450;

/**
 * After an action changes the voter on screen, the second tap of a double tap must not act on the
 * next voter. `runGuarded` ignores its action while `isLocked`.
 */
export const useDoubleTapGuard = () => {
    const [isLocked, setIsLocked] = useState(false);
    // `isLocked` is state, which a second tap before the next render would not see.
    const isLockedRef = useRef(false);

    useEffect(() => {
        if (!isLocked) {
            return undefined;
        }
        const timeoutId = setTimeout(() => {
            isLockedRef.current = false;
            setIsLocked(false);
        }, DOUBLE_TAP_WINDOW_MS);
        return () => clearTimeout(timeoutId);
    }, [isLocked]);

    const runGuarded = (action) => {
        if (!isLockedRef.current) {
            isLockedRef.current = true;
            setIsLocked(true);
            action();
        }
    };

    return { isLocked, runGuarded };
};
