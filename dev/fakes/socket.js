/** Fake of `services.openSocket`. A socket stays in the connecting state until `emitOpen`. */
export const createFakeSockets = () => {
    const openedSockets = [];

    const openSocket = (url) => {
        const socket = {
            send: (text) => socket.sentMessages.push(JSON.parse(text)),
            close: (code = 1000) => {
                socket.isClosed = true;
                socket.onclose?.({ code });
            },

            url,
            isClosed: false,
            sentMessages: [],
            emitOpen: () => socket.onopen?.(),
            emitMessage: (message) => socket.onmessage?.({ data: JSON.stringify(message) }),
        };
        openedSockets.push(socket);
        return socket;
    };

    return { openSocket, openedSockets };
};
