import * as BackgroundTask from "expo-background-task";
import * as TaskManager from "expo-task-manager";

const TASK_NAME = "kinvass-background-sync";
// Android's minimum. Both systems treat it as a lower bound, and iOS often waits for hours.
const MINIMUM_INTERVAL_MINUTES = 15;

/**
 * Defines the periodic task. Call it at the top level of the entry file: the system runs the task
 * without mounting the React tree.
 *
 * @param {() => Promise<unknown>} runTask A rejection is reported to the system as a failed run.
 */
export const defineBackgroundTask = (runTask) => {
    TaskManager.defineTask(TASK_NAME, async () => {
        try {
            await runTask();
            return BackgroundTask.BackgroundTaskResult.Success;
        } catch (error) {
            console.warn(`Background task ${TASK_NAME} failed`, error);
            return BackgroundTask.BackgroundTaskResult.Failed;
        }
    });
};

const checkAvailability = async () =>
    (await BackgroundTask.getStatusAsync()) === BackgroundTask.BackgroundTaskStatus.Available;

/** Both methods are idempotent, and do nothing in Expo Go and the iOS simulator. */
export const backgroundTask = {
    /** Schedules the task across restarts. Rejects unless `defineBackgroundTask` was called. */
    register: async () => {
        if (await checkAvailability()) {
            await BackgroundTask.registerTaskAsync(TASK_NAME, {
                minimumInterval: MINIMUM_INTERVAL_MINUTES,
            });
        }
    },

    unregister: async () => {
        if (await checkAvailability()) {
            await BackgroundTask.unregisterTaskAsync(TASK_NAME);
        }
    },
};
