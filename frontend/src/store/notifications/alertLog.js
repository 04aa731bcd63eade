/**
 * The record of shown alerts and scheduled reminders. It is in storage and not in the store, because
 * the background task, which has no store, shares it.
 * @typedef {object} AlertLog
 * @property {boolean} hasBaseline Whether this session has received a notification list.
 * @property {string[]} shownIds Oldest first.
 * @property {object[]} taskReminders Reminders whose `triggerAt` is an ISO timestamp.
 * @property {object[]} followUpReminders
 */

const STORAGE_KEY = "alertLog/v1";
// Must exceed the size of a notification page.
const MAX_SHOWN_ID_COUNT = 200;
const EMPTY_LOG = { hasBaseline: false, shownIds: [], taskReminders: [], followUpReminders: [] };

const lastOperationByStorage = new WeakMap();

/** The app and the background task can run at the same time, and must not both show an alert. */
const runInSequence = (storage, operation) => {
    const lastOperation = lastOperationByStorage.get(storage) ?? Promise.resolve();
    const result = lastOperation.then(operation, operation);
    lastOperationByStorage.set(storage, result);
    return result;
};

/** Records `alertIds` as shown, and removes their reminders. */
export const addShownIds = (log, alertIds) => ({
    ...log,
    shownIds: [...new Set([...log.shownIds, ...alertIds])].slice(-MAX_SHOWN_ID_COUNT),
    taskReminders: log.taskReminders.filter(({ id }) => !alertIds.includes(id)),
});

const getElapsedReminderIds = (log) =>
    log.taskReminders
        .filter(({ triggerAt }) => new Date(triggerAt) <= new Date())
        .map(({ id }) => id);

/**
 * Replaces the log with the result of `updateLog`, which sees elapsed reminders as shown.
 * @param {(log: AlertLog) => AlertLog | Promise<AlertLog>} updateLog
 */
export const updateAlertLog = ({ storage }, updateLog) =>
    runInSequence(storage, async () => {
        const storedText = await storage.getItem(STORAGE_KEY);
        const storedLog = JSON.parse(storedText) ?? EMPTY_LOG;
        const log = await updateLog(addShownIds(storedLog, getElapsedReminderIds(storedLog)));
        const text = JSON.stringify(log);
        if (text !== JSON.stringify(storedLog)) {
            await storage.setItem(STORAGE_KEY, text);
        }
    });

export const eraseAlertLog = ({ storage }) =>
    runInSequence(storage, () => storage.removeItem(STORAGE_KEY));
