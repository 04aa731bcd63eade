import { api } from "../../api";
import { notificationPagesEndpoint } from "../../api/notificationPages";
import { fetchUncached } from "../../api/uncachedQuery";
import { getNotificationDestination } from "../../utils/notifications";
import { destinationRequested } from "../destination/slice";
import { recordShownAlert, restoreReminders } from "./alerts";
import { permissionCardDismissed, pushPermissionChanged, selectPushPermission } from "./slice";

const { markNotificationRead, setPushToken } = api.endpoints;

/** Shows the system's prompt if the permission is undetermined, and enables alerts if granted. */
export const registerForPush = () => async (dispatch, getState, services) => {
    // The permission cannot hide the card: after one refusal, Android reports "undetermined".
    dispatch(permissionCardDismissed());
    const pushToken = await services.push.register();
    const permission = await services.push.getPermission();
    dispatch(pushPermissionChanged(permission));
    if (permission === "granted") {
        dispatch(setPushToken.initiate({ pushTokenRequest: { pushToken } }, { track: false }));
        await restoreReminders(services);
        await services.backgroundTask.register();
    }
};

/** Reads the permission, which the user can change in the system settings. It never prompts. */
export const refreshPushPermission =
    ({ isSessionStart = false } = {}) =>
    async (dispatch, getState, services) => {
        const permission = await services.push.getPermission();
        const isChanged = permission !== selectPushPermission(getState());
        if (isChanged) {
            dispatch(pushPermissionChanged(permission));
        }
        if (permission === "granted" && (isChanged || isSessionStart)) {
            await dispatch(registerForPush());
        }
    };

/** If the request fails, the notification stays unread. */
const markRead = (notification) => (dispatch) => {
    if (!notification.readAt) {
        dispatch(
            markNotificationRead.initiate({ notificationId: notification.id }, { track: false }),
        );
    }
};

/** Handles a press on a row of the notification list. */
export const openNotification = (notification) => (dispatch) => {
    dispatch(destinationRequested(getNotificationDestination(notification)));
    dispatch(markRead(notification));
};

/** Handles a tap on a system alert. */
export const openAlert = (alert) => async (dispatch) => {
    if (alert.data.destination) {
        dispatch(destinationRequested(alert.data.destination));
    }
    // A reminder is scheduled before its notification exists, so only the alert ID links them.
    const { data } = await dispatch(fetchUncached(notificationPagesEndpoint));
    const notification = data?.pages[0].items.find(({ alertId }) => alertId === alert.id);
    if (notification) {
        dispatch(markRead(notification));
    }
};

/** Handles an alert that the system delivered while the app is in the foreground. */
export const receiveAlert = (alert) => async (dispatch, getState, services) => {
    await recordShownAlert(services, alert.id);
    dispatch(api.util.invalidateTags(["notifications"]));
};
