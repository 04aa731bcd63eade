import { isPhoneTaskType } from "./tasks";

const PHONE_METHODS = ["call", "text"];

/**
 * Finds the one of the user's `tasks` in which an entry made outside a task completes `voter`. A
 * call or text does not complete a door, and a visit does not complete a call.
 */
export const findAttributedTask = (tasks, { voter, method }) => {
    const taskIds = [voter.assignedTaskId, ...(voter.taskSlots ?? []).map(({ taskId }) => taskId)];
    return tasks.find(
        ({ id, type }) =>
            taskIds.includes(id) && isPhoneTaskType(type) === PHONE_METHODS.includes(method),
    );
};
