import { BURST_SIZE, createBurstThrottle, MIN_INTERVAL_MS } from "./throttle";

const REFILL_INTERVAL_MS = 10_000;
const CALL_INTERVAL_MS = 500;

let callback;
let requestRun;

const requestContinuously = (durationMs) => {
    for (let elapsedMs = 0; elapsedMs < durationMs; elapsedMs += CALL_INTERVAL_MS) {
        requestRun(REFILL_INTERVAL_MS);
        jest.advanceTimersByTime(CALL_INTERVAL_MS);
    }
};

beforeEach(() => {
    callback = jest.fn();
    requestRun = createBurstThrottle(callback);
});

test("runs the first call at once", () => {
    requestRun(REFILL_INTERVAL_MS);

    expect(callback).toHaveBeenCalledTimes(1);
});

test("merges the calls within the minimum interval into one trailing run", () => {
    Array.from({ length: 10 }, () => requestRun(REFILL_INTERVAL_MS));

    jest.advanceTimersByTime(3 * MIN_INTERVAL_MS);

    expect(callback).toHaveBeenCalledTimes(2);
});

test("runs once per refill interval after the burst", () => {
    requestContinuously(6 * REFILL_INTERVAL_MS);

    expect(callback).toHaveBeenCalledTimes(BURST_SIZE + 6);
});

test("runs at once again after an idle period", () => {
    requestContinuously(2 * REFILL_INTERVAL_MS);
    jest.runAllTimers();
    callback.mockClear();

    requestRun(REFILL_INTERVAL_MS);

    expect(callback).toHaveBeenCalledTimes(1);
});
