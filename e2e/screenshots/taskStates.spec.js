const { pressRow } = require("../support/campaigns");
const { test, expect } = require("../support/fixtures");
const { getButton, getText, openTab } = require("../support/locators");
const { updateElection } = require("../support/notifications");
const { captureScreen } = require("../support/screenshots");
const {
    buildStreetRows,
    createTask,
    getTaskCard,
    openTask,
    startWork,
} = require("../support/tasks");

const createCanvass = async (team) => {
    await team.importVoters(buildStreetRows(4));
    return createTask(team);
};

test("task lists behind the manager's tiles", async ({ team, openApp }) => {
    const task = await createCanvass(team);
    const page = await openApp({ account: team.manager, campaign: team.campaign });
    await pressRow(page, "Open tasks");
    await expect(getTaskCard(page, task.title)).toBeVisible();
    await captureScreen(page, "tasks-results-content");
    await getButton(page, "Back").click();
    await pressRow(page, "Overdue");
    await expect(getText(page, "Nothing is overdue")).toBeVisible();
    await captureScreen(page, "tasks-results-empty");

    await getButton(page, "Go to tasks").click();
    await page.getByRole("radio", { name: "In progress" }).click();
    await expect(getText(page, "No tasks match")).toBeVisible();
    await captureScreen(page, "tasks-list-no-results");
});

test("manager without tasks", async ({ team, openApp }) => {
    const page = await openApp({ account: team.manager, campaign: team.campaign });
    await openTab(page, "Tasks");
    await expect(getText(page, "No tasks yet")).toBeVisible();
    await captureScreen(page, "tasks-list-manager-empty");
    await getButton(page, "New task").click();
    await getButton(page, "Create task").click();
    await captureScreen(page, "tasks-form-errors");
    await getButton(page, "Close").click();

    await updateElection(team, { status: "closed" });
    await expect(getText(page, "This election had no tasks")).toBeVisible();
    await captureScreen(page, "tasks-list-read-only");
});

test("task that is cancelled during work", async ({ team, openApp }) => {
    const task = await createCanvass(team);
    const page = await openApp({ account: team.volunteer, campaign: team.campaign });
    await pressRow(page, "Open tasks");
    await captureScreen(page, "tasks-open-content");
    await getButton(page, "Back").click();

    await startWork(page, task.title);
    await team.manager.sendRequest("POST", `/tasks/${task.id}/cancel`);
    await expect(getText(page, "This task was cancelled")).toBeVisible();
    await captureScreen(page, "tasks-work-ended");
    await getButton(page, "Back to the task").click();
    await captureScreen(page, "tasks-detail-cancelled");
});

test("task that is reassigned", async ({ team, openApp }) => {
    const task = await createCanvass(team);
    const page = await openApp({ account: team.volunteer, campaign: team.campaign });
    await openTask(page, task.title);
    await team.manager.sendRequest("PUT", `/tasks/${task.id}`, {
        ...task,
        assigneeIds: [team.manager.user.id],
    });
    await expect(getText(page, "This task isn't available")).toBeVisible();
    await captureScreen(page, "tasks-detail-unavailable");

    await getButton(page, "Go to tasks").click();
    await openTab(page, "Dashboard");
    await pressRow(page, "Open tasks");
    await expect(getText(page, "You're all caught up")).toBeVisible();
    await captureScreen(page, "tasks-open-empty");
});
