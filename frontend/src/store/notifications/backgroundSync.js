import { sendRequest } from "../../api/httpClient";
import { readStoredSession } from "../session/storage";
import { clearAlerts, presentNewNotifications, setTaskReminders } from "./alerts";

const readToken = async (services) => (await readStoredSession(services))?.token;

/** Shows new notifications and updates the due-date reminders. It runs without the store. */
export const runBackgroundSync = async (services) => {
    const token = await readToken(services);
    if (!token) {
        return;
    }
    const [notifications, reminders] = await Promise.all([
        sendRequest(services, { url: "/notifications", token }),
        sendRequest(services, { url: "/notifications/reminders", token }),
    ]);
    // The user can sign out while the requests are pending.
    if ((await readToken(services)) !== token) {
        return;
    }

    const error = notifications.error ?? reminders.error;
    if (error?.errorCode === "invalid_session") {
        await clearAlerts(services);
    } else if (error) {
        throw new Error(`Background sync request failed with errorCode=${error.errorCode}`);
    } else {
        await presentNewNotifications(services, notifications.data.items);
        await setTaskReminders(services, reminders.data.items);
    }
};
