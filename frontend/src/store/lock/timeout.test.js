import { hasLockTimeoutElapsed } from "./timeout";

const START = { wallMs: 0, monotonicMs: 0 };

test.each([
    { name: "just under 5 minutes", wallMs: 299_999, monotonicMs: 299_999, expected: false },
    { name: "5 minutes", wallMs: 300_000, monotonicMs: 300_000, expected: true },
    { name: "an hour of device sleep", wallMs: 3_600_000, monotonicMs: 1000, expected: true },
    { name: "a clock set to before the start", wallMs: -60_000, monotonicMs: 0, expected: true },
    { name: "a clock set into the timeout", wallMs: 60_000, monotonicMs: 360_000, expected: true },
    { name: "a clock correction of 1 s", wallMs: 59_000, monotonicMs: 60_000, expected: false },
])("returns $expected for $name", ({ wallMs, monotonicMs, expected }) => {
    expect(hasLockTimeoutElapsed(START, { wallMs, monotonicMs })).toBe(expected);
});
