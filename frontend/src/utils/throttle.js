export const MIN_INTERVAL_MS = 1000;
export const BURST_SIZE = 5;

/**
 * Throttles `callback` with a token bucket. A call runs it at once if it can, and otherwise joins
 * one trailing run. After BURST_SIZE runs, it runs once per `refillIntervalMs`.
 * @returns {(refillIntervalMs: number) => void}
 */
export const createBurstThrottle = (callback) => {
    let tokenCount = BURST_SIZE;
    let isCoolingDown = false;
    let requestedRefillMs = null;

    const runIfPermitted = () => {
        if (requestedRefillMs === null || isCoolingDown || tokenCount === 0) {
            return;
        }
        if (tokenCount === BURST_SIZE) {
            scheduleRefill(requestedRefillMs);
        }
        tokenCount -= 1;
        requestedRefillMs = null;
        isCoolingDown = true;
        setTimeout(endCooldown, MIN_INTERVAL_MS);
        callback();
    };

    const endCooldown = () => {
        isCoolingDown = false;
        runIfPermitted();
    };

    const scheduleRefill = (refillIntervalMs) =>
        setTimeout(() => {
            tokenCount += 1;
            if (tokenCount < BURST_SIZE) {
                scheduleRefill(refillIntervalMs);
            }
            runIfPermitted();
        }, refillIntervalMs);

    return (refillIntervalMs) => {
        requestedRefillMs = refillIntervalMs;
        runIfPermitted();
    };
};
