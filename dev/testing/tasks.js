/** Task responses for Jest. */
import { hasUnfinishedAssignment } from "@kinvass/frontend/src/utils/tasks";
import { buildPage } from "./builders";

export const buildAssignment = (overrides) => ({
    userId: "user-1",
    displayName: "Priya Nair",
    status: "open",
    completedAt: null,
    voterCount: 0,
    completedCount: 0,
    ...overrides,
});

/** By default the signed-in user is the only assignee, with the task's counts. */
export const buildTask = ({ voterCount = 0, completedCount = 0, ...overrides } = {}) => ({
    id: "task-1",
    campaignId: "campaign-1",
    electionId: "election-1",
    title: "Knock Alder Street",
    type: "canvass",
    description: null,
    script: null,
    dueDate: null,
    status: "open",
    isOverdue: false,
    isSplit: true,
    createdBy: "user-2",
    createdAt: "2027-10-01T12:00:00Z",
    voterCount,
    completedCount,
    assignments: [buildAssignment({ voterCount, completedCount })],
    ...overrides,
});

export const setTasks = (fakeApi, tasks) => {
    fakeApi.setResponse("listTasks", buildPage(tasks));
    fakeApi.setResponse("listMyTasks", {
        items: tasks.filter((task) => hasUnfinishedAssignment(task, "user-1")),
    });
    fakeApi.setResponse("getTask", ({ pathParams }) =>
        tasks.find((task) => task.id === pathParams.taskId),
    );
    fakeApi.setResponse("listTaskVoters", buildPage([]));
};
