const INVALID_SESSION_CLOSE_CODE = 4401;
const OPEN_TIMEOUT_MS = 15_000;
// The server sends a heartbeat every 20 s.
export const HEARTBEAT_TIMEOUT_MS = 45_000;
export const INITIAL_RECONNECT_DELAY_MS = 3000;
export const MAX_RECONNECT_DELAY_MS = 60_000;

/** The jitter keeps the clients of a restarted server from reconnecting at the same moment. */
const getReconnectDelay = (failureCount) =>
    Math.min(INITIAL_RECONNECT_DELAY_MS * 2 ** failureCount, MAX_RECONNECT_DELAY_MS) *
    (0.25 + 0.75 * Math.random());

/**
 * Keeps one authenticated WebSocket open until `disconnect` is called.
 * @param {{ serverUrl: string, openSocket: (url: string) => WebSocket }} services
 * @param {{ token: string, onMessage: Function, onTokenRejected: Function }} options
 */
export const openEventConnection = (services, { token, onMessage, onTokenRejected }) => {
    let socket = null;
    let failureCount = 0;
    // With a socket, the timer is its timeout. Without one, it is the reconnect delay.
    let timerId;

    const restartTimer = (callback, delayMs) => {
        clearTimeout(timerId);
        timerId = setTimeout(callback, delayMs);
    };

    const disconnect = () => {
        clearTimeout(timerId);
        if (socket) {
            // A dead socket can report its close minutes later, when another has replaced it.
            Object.assign(socket, { onopen: null, onmessage: null, onclose: null });
            socket.close();
            socket = null;
        }
    };

    const scheduleReconnect = () => {
        disconnect();
        restartTimer(connect, getReconnectDelay(failureCount));
        failureCount += 1;
    };

    const connect = () => {
        socket = services.openSocket(`${services.serverUrl.replace(/^http/, "ws")}/events`);
        restartTimer(scheduleReconnect, OPEN_TIMEOUT_MS);
        socket.onopen = () => {
            restartTimer(scheduleReconnect, HEARTBEAT_TIMEOUT_MS);
            // The token is not in the URL, because proxies log URLs.
            socket.send(JSON.stringify({ token }));
        };
        socket.onmessage = ({ data }) => {
            failureCount = 0;
            restartTimer(scheduleReconnect, HEARTBEAT_TIMEOUT_MS);
            onMessage(JSON.parse(data));
        };
        socket.onclose = ({ code }) => {
            scheduleReconnect();
            if (code === INVALID_SESSION_CLOSE_CODE) {
                onTokenRejected();
            }
        };
    };

    const skipReconnectDelay = () => {
        if (!socket) {
            connect();
        }
    };

    connect();
    return { disconnect, skipReconnectDelay };
};
