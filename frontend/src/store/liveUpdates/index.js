import { isAnyOf } from "@reduxjs/toolkit";
import { api } from "../../api";
import { appForegrounded, connectionRestored } from "../device/slice";
import { selectToken } from "../session/slice";
import { liveEventReceived, liveUpdatesConnected } from "./actions";
import { openEventConnection } from "./connection";
import { registerInvalidationListeners } from "./invalidation";

const connectStore = (token, { dispatch, extra: services }) =>
    openEventConnection(services, {
        token,
        onMessage: (message) => {
            if (message.type === "ready") {
                dispatch(liveUpdatesConnected());
            } else if (message.type === "events") {
                message.events.forEach((event) => dispatch(liveEventReceived(event)));
            }
        },
        // The refetch receives a 401, which ends the session.
        onTokenRejected: () => dispatch(api.util.invalidateTags(["campaigns"])),
    });

const registerListeners = (startListening) => {
    let connection = null;

    startListening({
        predicate: (action, state, previousState) =>
            selectToken(state) !== selectToken(previousState),
        effect: (action, listenerApi) => {
            const token = selectToken(listenerApi.getState());
            connection?.disconnect();
            connection = token ? connectStore(token, listenerApi) : null;
        },
    });
    startListening({
        matcher: isAnyOf(appForegrounded, connectionRestored),
        effect: () => connection?.skipReconnectDelay(),
    });
    registerInvalidationListeners(startListening);
};

export const liveUpdatesFeature = { registerListeners };
