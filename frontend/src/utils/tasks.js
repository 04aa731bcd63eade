/** @typedef {import("../api/generated/schema").components["schemas"]["TaskResponse"]} Task */
import { formatRelativeDate } from "./dates";
import { findOption } from "./options";
import { abbreviateName, formatCount } from "./text";

/** `method` is the outreach method of the entries that a task of this type records. */
export const TASK_TYPE_OPTIONS = [
    { value: "calls", label: "Calls", icon: "phone", tone: "tertiary", method: "call" },
    { value: "texts", label: "Texts", icon: "message-text", tone: "secondary", method: "text" },
    { value: "canvass", label: "Canvass", icon: "door", tone: "primary", method: "door" },
    { value: "event", label: "Event", icon: "calendar-star", tone: "warning", method: "in_person" },
    {
        value: "other",
        label: "Other",
        icon: "dots-horizontal",
        tone: "neutral",
        method: "in_person",
    },
];

export const TASK_STATUS_OPTIONS = [
    { value: "open", label: "Open", tone: "neutral" },
    { value: "in_progress", label: "In progress", tone: "primary" },
    { value: "overdue", label: "Overdue", tone: "error" },
    { value: "done", label: "Done", tone: "success" },
    { value: "cancelled", label: "Cancelled", tone: "neutral" },
];

const isUnfinished = (status) => status === "open" || status === "in_progress";

export const isTaskUnfinished = (task) => isUnfinished(task.status);

export const isPhoneTaskType = (type) => type === "calls" || type === "texts";

export const getTaskMethod = (task) => findOption(TASK_TYPE_OPTIONS, task.type).method;

export const findAssignment = (task, userId) =>
    task.assignments.find((assignment) => assignment.userId === userId);

/** Returns the status of `assignment`, or of the whole task if `assignment` is undefined. */
const getTaskStatus = (task, assignment) =>
    assignment && task.status !== "cancelled" ? assignment.status : task.status;

export const hasUnfinishedAssignment = (task, userId) =>
    isTaskUnfinished(task) && isUnfinished(findAssignment(task, userId)?.status);

/** Returns a row of TASK_STATUS_OPTIONS. It ignores `task.isOverdue`, which is stale offline. */
export const getTaskStatusOption = (task, assignment, today) => {
    const status = getTaskStatus(task, assignment);
    const isOverdue = isUnfinished(status) && Boolean(task.dueDate) && task.dueDate < today;
    return findOption(TASK_STATUS_OPTIONS, isOverdue ? "overdue" : status);
};

/** Applies a value of TASK_STATUS_OPTIONS to the user's assignment. Undefined matches any task. */
export const matchesStatusFilter = (task, statusFilter, { userId, today }) => {
    const assignment = findAssignment(task, userId);
    return (
        statusFilter === undefined ||
        statusFilter === getTaskStatus(task, assignment) ||
        statusFilter === getTaskStatusOption(task, assignment, today).value
    );
};

/** "Priya N. +2", or "Unassigned" */
export const describeAssignees = ({ assignments: [firstAssignment, ...otherAssignments] }) => {
    if (!firstAssignment) {
        return "Unassigned";
    }
    const name = abbreviateName(firstAssignment.displayName);
    return otherAssignments.length > 0 ? `${name} +${otherAssignments.length}` : name;
};

/** "due tomorrow", or null */
export const describeDueDate = (task, today) =>
    task.dueDate ? `due ${formatRelativeDate(task.dueDate, today)}` : null;

/** "14 of 40" */
export const formatProgress = ({ completedCount, voterCount }) =>
    `${formatCount(completedCount)} of ${formatCount(voterCount)}`;

/**
 * Adds the progress that the server has not counted yet.
 * @param {Task} task
 * @param {number} localCompletedCount The user's completed voters, queued entries included.
 */
export const applyLocalProgress = (task, userId, localCompletedCount) => {
    const ownAssignment = findAssignment(task, userId);
    if (!hasUnfinishedAssignment(task, userId)) {
        return task;
    }
    const completedCount = Math.min(localCompletedCount, ownAssignment.voterCount);
    const addedCount = completedCount - ownAssignment.completedCount;
    if (addedCount <= 0) {
        return task;
    }
    return {
        ...task,
        status: "in_progress",
        completedCount: task.completedCount + addedCount,
        assignments: task.assignments.map((assignment) =>
            assignment === ownAssignment
                ? { ...assignment, status: "in_progress", completedCount }
                : assignment,
        ),
    };
};
