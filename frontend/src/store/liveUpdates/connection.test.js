import { createFakeSockets } from "@kinvass/dev/fakes/socket";
import {
    HEARTBEAT_TIMEOUT_MS,
    INITIAL_RECONNECT_DELAY_MS,
    MAX_RECONNECT_DELAY_MS,
    openEventConnection,
} from "./connection";

const HEARTBEAT = { type: "events", events: [] };

let sockets;
let connection;

/** Closes the latest socket, and returns the time until the next one is opened. */
const measureReconnectDelay = () => {
    const startTime = Date.now();
    sockets.at(-1).close(1006);
    jest.advanceTimersToNextTimer();
    return Date.now() - startTime;
};

beforeEach(() => {
    jest.spyOn(Math, "random").mockReturnValue(1);
    const { openSocket, openedSockets } = createFakeSockets();
    sockets = openedSockets;
    connection = openEventConnection(
        { serverUrl: "https://api.example.org", openSocket },
        { token: "token-1", onMessage: jest.fn(), onTokenRejected: jest.fn() },
    );
});

afterEach(() => jest.restoreAllMocks());

test("sends the token in the first message and not in the URL", () => {
    sockets[0].emitOpen();

    expect(sockets[0].url).toBe("wss://api.example.org/events");
    expect(sockets[0].sentMessages).toEqual([{ token: "token-1" }]);
});

test("doubles the reconnect delay up to the maximum", () => {
    const delays = Array.from({ length: 7 }, measureReconnectDelay);

    expect(delays).toEqual([3000, 6000, 12_000, 24_000, 48_000, 60_000, 60_000]);
});

test("applies jitter to the reconnect delay", () => {
    Math.random.mockReturnValue(0);

    expect(measureReconnectDelay()).toBe(INITIAL_RECONNECT_DELAY_MS / 4);
});

test("resets the reconnect delay after a message", () => {
    measureReconnectDelay();

    sockets.at(-1).emitMessage(HEARTBEAT);

    expect(measureReconnectDelay()).toBe(INITIAL_RECONNECT_DELAY_MS);
});

test("replaces a socket that receives no heartbeat", () => {
    sockets[0].emitOpen();

    jest.advanceTimersByTime(HEARTBEAT_TIMEOUT_MS + INITIAL_RECONNECT_DELAY_MS);

    expect(sockets.map(({ isClosed }) => isClosed)).toEqual([true, false]);
});

test("replaces a socket that never opens", () => {
    jest.advanceTimersToNextTimer(2);

    expect(sockets.map(({ isClosed }) => isClosed)).toEqual([true, false]);
});

test("retains a socket that receives heartbeats", () => {
    for (let heartbeatIndex = 0; heartbeatIndex < 3; heartbeatIndex += 1) {
        sockets[0].emitMessage(HEARTBEAT);
        jest.advanceTimersByTime(HEARTBEAT_TIMEOUT_MS - 1);
    }

    expect(sockets.map(({ isClosed }) => isClosed)).toEqual([false]);
});

test("skipReconnectDelay opens one socket at once", () => {
    sockets[0].close(1006);

    connection.skipReconnectDelay();
    connection.skipReconnectDelay();

    expect(sockets).toHaveLength(2);
});

test("does not reconnect after disconnect", () => {
    connection.disconnect();

    jest.advanceTimersByTime(2 * MAX_RECONNECT_DELAY_MS);

    expect(sockets.map(({ isClosed }) => isClosed)).toEqual([true]);
});
