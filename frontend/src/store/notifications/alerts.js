/** Shows each notification and each reminder once, through the push service. */
import { convertToAlert } from "../../utils/notifications";
import { addShownIds, eraseAlertLog, updateAlertLog } from "./alertLog";

export const MAX_SEPARATE_ALERT_COUNT = 3;

const getReminders = (log) => [...log.taskReminders, ...log.followUpReminders];

const scheduleReminders = ({ push }, log) =>
    push.replaceReminders(
        getReminders(log).map((reminder) => ({
            ...reminder,
            triggerAt: new Date(reminder.triggerAt),
        })),
    );

/** Like `updateAlertLog`, and reschedules the reminders if the update changed them. */
const updateAlerts = (services, updateLog) =>
    updateAlertLog(services, async (previousLog) => {
        const log = await updateLog(previousLog);
        if (JSON.stringify(getReminders(log)) !== JSON.stringify(getReminders(previousLog))) {
            await scheduleReminders(services, log);
        }
        return log;
    });

/** @param {object[]} notifications Newest first. */
const buildAlerts = (notifications) => {
    if (notifications.length <= MAX_SEPARATE_ALERT_COUNT) {
        return notifications.map(convertToAlert).reverse();
    }
    const [{ alertId, title, campaignId }] = notifications;
    const summary = {
        id: `summary:${alertId}`,
        title: `${notifications.length} new notifications`,
        body: `Latest: ${title}`,
        data: { destination: { name: "NotificationList", campaignId } },
    };
    return [summary];
};

/**
 * Alerts for those of `notifications` that this phone has not shown. The first list after a sign-in
 * is only recorded, because its notifications predate the session.
 */
export const presentNewNotifications = (services, notifications) =>
    updateAlerts(services, async (log) => {
        const newNotifications = notifications.filter(
            ({ alertId, shouldAlert }) => shouldAlert && !log.shownIds.includes(alertId),
        );
        if (log.hasBaseline) {
            for (const alert of buildAlerts(newNotifications)) {
                await services.push.presentNotification(alert);
            }
        }
        const alertIds = newNotifications.map(({ alertId }) => alertId);
        return { ...addShownIds(log, alertIds), hasBaseline: true };
    });

/** Records an alert that the system has shown by itself. */
export const recordShownAlert = (services, alertId) =>
    updateAlerts(services, (log) => addShownIds(log, [alertId]));

/** @param {object[]} reminders The items of GET /notifications/reminders. */
export const setTaskReminders = (services, reminders) =>
    updateAlerts(services, (log) => ({
        ...log,
        taskReminders: reminders
            .filter(({ alertId }) => !log.shownIds.includes(alertId))
            .map((reminder) => ({ ...convertToAlert(reminder), triggerAt: reminder.triggerAt })),
    }));

export const setFollowUpReminders = (services, followUpReminders) =>
    updateAlerts(services, (log) => ({ ...log, followUpReminders }));

/** Schedules the recorded reminders again: none is scheduled while the permission is missing. */
export const restoreReminders = (services) =>
    updateAlertLog(services, async (log) => {
        await scheduleReminders(services, log);
        return log;
    });

export const clearAlerts = async (services) => {
    await eraseAlertLog(services);
    await services.push.clearNotifications();
};
