import { api } from "../../api";
import { notificationPagesEndpoint } from "../../api/notificationPages";
import { appForegrounded } from "../device/slice";
import { selectToken, sessionEnded, sessionStarted } from "../session/slice";
import { clearAlerts, presentNewNotifications, setTaskReminders } from "./alerts";
import { registerFollowUpListener } from "./followUpReminders";
import { notificationsSlice } from "./slice";
import { openAlert, receiveAlert, refreshPushPermission } from "./thunks";

const { listReminders } = api.endpoints;

/** Keeps the notifications and reminders subscribed for the session, whichever screen is open. */
const subscribeForSession = async (action, listenerApi) => {
    const { dispatch, extra: services } = listenerApi;
    listenerApi.cancelActiveListeners();
    const unsubscribeFunctions = [
        dispatch(notificationPagesEndpoint.initiate()).unsubscribe,
        dispatch(listReminders.initiate()).unsubscribe,
        services.push.onOpen((alert) => dispatch(openAlert(alert))),
        services.push.onReceive((alert) => dispatch(receiveAlert(alert))),
    ];
    try {
        await listenerApi.condition(sessionEnded.match);
    } finally {
        unsubscribeFunctions.forEach((unsubscribe) => unsubscribe());
    }
};

const registerListeners = (startListening) => {
    startListening({ actionCreator: sessionStarted, effect: subscribeForSession });
    startListening({
        actionCreator: sessionStarted,
        effect: (action, { dispatch }) => dispatch(refreshPushPermission({ isSessionStart: true })),
    });
    startListening({
        predicate: (action, state) => appForegrounded.match(action) && selectToken(state) !== null,
        effect: (action, { dispatch }) => dispatch(refreshPushPermission()),
    });
    startListening({
        matcher: notificationPagesEndpoint.matchFulfilled,
        effect: ({ payload }, { extra: services }) =>
            presentNewNotifications(services, payload.pages[0].items),
    });
    startListening({
        matcher: listReminders.matchFulfilled,
        effect: ({ payload }, { extra: services }) => setTaskReminders(services, payload.items),
    });
    startListening({
        actionCreator: sessionEnded,
        effect: (action, { extra: services }) =>
            Promise.all([
                clearAlerts(services),
                services.push.unregister(),
                services.backgroundTask.unregister(),
            ]),
    });
    registerFollowUpListener(startListening);
};

export const notificationsFeature = { persistedSlices: [notificationsSlice], registerListeners };
