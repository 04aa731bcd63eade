export const LOCK_TIMEOUT_MINUTES = 5;
const LOCK_TIMEOUT_MS = LOCK_TIMEOUT_MINUTES * 60_000;
// Allows for the system's own clock corrections.
const CLOCK_TOLERANCE_MS = 2000;

/** @typedef {{ wallMs: number, monotonicMs: number }} ClockReading */

/** @returns {ClockReading} */
export const readClocks = () => ({ wallMs: Date.now(), monotonicMs: performance.now() });

/**
 * Uses both clocks, because the user can set the wall clock and the monotonic clock can pause while
 * the device sleeps. A wall clock that was set back counts as a timeout.
 * @param {ClockReading} start
 * @param {ClockReading} end
 */
export const hasLockTimeoutElapsed = (start, end) => {
    const wallElapsedMs = end.wallMs - start.wallMs;
    const monotonicElapsedMs = end.monotonicMs - start.monotonicMs;
    const wasClockSetBack = wallElapsedMs < monotonicElapsedMs - CLOCK_TOLERANCE_MS;
    return wasClockSetBack || wallElapsedMs >= LOCK_TIMEOUT_MS;
};
