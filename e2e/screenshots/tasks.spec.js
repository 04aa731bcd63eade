const { addDays, format } = require("date-fns");
const { test, expect } = require("../support/fixtures");
const { getButton, getField, getText, openTab } = require("../support/locators");
const { captureScreen } = require("../support/screenshots");
const { createTask, getTaskCard, openTask, startWork } = require("../support/tasks");

const TASK_LIST_URL = /\/tasks\?/;
const SCRIPT =
    "Hi {firstName}, I'm {volunteerName}, a neighbor volunteering with {campaignName}. What matters most to you in this election? Can we count on your vote?";
const FIRST_NAMES = ["Ida", "Peter", "Ruth", "Samuel", "Elena", "Marcus", "Grace", "Victor"];
const LAST_NAMES = ["Becker", "Barlow", "Okonkwo", "Ruiz", "Lindqvist", "Abbott", "Tran"];
const STREETS = ["Alder St", "Birch Ave", "Cedar Ct"];

const getDueDate = (dayCount) => format(addDays(new Date(), dayCount), "yyyy-MM-dd");

/** Each street is one precinct with four doors of two voters. */
const buildVoterRow = (index) => ({
    firstName: FIRST_NAMES[index % 8],
    lastName: LAST_NAMES[Math.floor(index / 2) % LAST_NAMES.length],
    addressLine: `${21 + 2 * Math.floor(index / 2)} ${STREETS[Math.floor(index / 8)]}`,
    precinct: `4-${"ABC"[Math.floor(index / 8)]}`,
    phone: `202-555-0${110 + index}`,
});

const importVoters = (team) =>
    team.importVoters(Array.from({ length: 24 }, (_, index) => buildVoterRow(index)));

const createTasks = async (team) => {
    const tom = await team.addVolunteer("Tom Okafor");
    const assigneeIds = [team.volunteer.user.id, tom.user.id];
    await importVoters(team);
    const createPrecinctTask = (precinct, fields) =>
        createTask(team, { voterFilter: { precinct: [precinct] }, script: SCRIPT, ...fields });

    await createPrecinctTask("4-A", {
        dueDate: getDueDate(1),
        description: "Meet at the library at 10.",
    });
    await createPrecinctTask("4-C", {
        title: "Text early voting hours",
        type: "texts",
        dueDate: getDueDate(-2),
    });
    await createTask(team, {
        title: "Farmers' market table",
        type: "event",
        assigneeIds,
        voterFilter: null,
        dueDate: getDueDate(9),
    });
    const { id: taskId } = await createPrecinctTask("4-B", {
        title: "Call unsure voters",
        type: "calls",
        assigneeIds,
        dueDate: getDueDate(3),
    });
    const { items } = await tom.sendRequest("GET", `/tasks/${taskId}/voters`);
    const outcomes = [
        { result: "reached", supportLevel: 5 },
        { result: "left_message" },
        { result: "refused" },
    ];
    for (const [index, outcome] of outcomes.entries()) {
        const voterId = items[index].voter.id;
        await tom.sendRequest("POST", "/outreach", {
            clientId: voterId,
            voterId,
            taskId,
            method: "call",
            ...outcome,
        });
    }
};

const closeSheet = (page) => getButton(page.getByRole("dialog").last(), "Close").click();

test("manager's task list and detail", async ({ team, openApp }) => {
    await createTasks(team);
    const page = await openApp({ account: team.manager, campaign: team.campaign });
    await openTab(page, "Tasks");
    await expect(getTaskCard(page, "Call unsure voters")).toBeVisible();
    await captureScreen(page, "tasks-list-manager");
    await getButton(page, "Filter tasks").click();
    await captureScreen(page, "tasks-list-filter");
    await closeSheet(page);

    await openTask(page, "Call unsure voters");
    await captureScreen(page, "tasks-detail-manager");
    await getText(page, "Victor Becker").scrollIntoViewIfNeeded();
    await captureScreen(page, "tasks-detail-voters");
    await getButton(page, "Options for Priya Nair").click();
    await page.getByRole("button", { name: "Hand over" }).click();
    await captureScreen(page, "tasks-detail-handover");
});

test("task form", async ({ team, openApp }) => {
    await team.addVolunteer("Tom Okafor");
    const [claimedVoter] = await importVoters(team);
    await team.manager.sendRequest("POST", `/voters/${claimedVoter.id}/claim`);
    const page = await openApp({ account: team.manager, campaign: team.campaign });
    await openTab(page, "Tasks");
    await getButton(page, "New task").click();
    await captureScreen(page, "tasks-form-empty");

    await getField(page, "Title").fill("Knock Alder Street");
    await page.getByRole("radio", { name: "Canvass" }).click();
    await page.getByRole("button", { name: "Add volunteers" }).click();
    await page.getByRole("checkbox", { name: "Priya Nair" }).click();
    await page.getByRole("checkbox", { name: "Tom Okafor" }).click();
    await closeSheet(page);
    await page.getByRole("button", { name: "Add voters" }).click();
    await page.getByRole("button", { name: /^By hand/ }).click();
    await page.getByRole("checkbox", { name: "Alder St" }).first().click();
    await captureScreen(page, "tasks-form-picker");
    await closeSheet(page);
    await page.getByRole("button", { name: "Chosen by hand" }).click();
    await page.getByRole("button", { name: "By precinct or filter" }).click();
    await expect(getText(page, "23 voters in this task")).toBeVisible();
    await captureScreen(page, "tasks-form-filter");
    await closeSheet(page);
    await page.getByRole("button", { name: "Add a script" }).click();
    await getButton(page, "Start from a sample").click();
    await captureScreen(page, "tasks-form-script");
    await closeSheet(page);
    await captureScreen(page, "tasks-form-content");
});

test("working a canvass", async ({ team, openApp }) => {
    await createTasks(team);
    const page = await openApp({ account: team.volunteer, campaign: team.campaign });
    await openTask(page, "Knock Alder Street");
    await captureScreen(page, "tasks-detail-volunteer");
    await getButton(page, "Start").click();
    await getButton(page, "No answer").click();
    await captureScreen(page, "tasks-work-canvass");
    await getButton(page, "Show all voters").click();
    await captureScreen(page, "tasks-work-list");
    await closeSheet(page);

    await page.getByRole("radio", { name: "5 Strong support" }).click();
    for (const name of ["Refused", "No answer", "Skip"]) {
        await getButton(page, name).click();
    }
    await captureScreen(page, "tasks-work-summary");
});

test("working calls and texts", async ({ team, openApp }) => {
    await createTasks(team);
    const page = await openApp({ account: team.volunteer, campaign: team.campaign });
    await openTab(page, "Tasks");
    await captureScreen(page, "tasks-list-volunteer");
    await startWork(page, "Text early voting hours");
    await captureScreen(page, "tasks-work-texts");
    await getButton(page, "Close").click();
    await getButton(page, "Back").click();

    await startWork(page, "Call unsure voters");
    await captureScreen(page, "tasks-work-calls");
    await page.context().setOffline(true);
    await getButton(page, "Left message").click();
    await captureScreen(page, "tasks-work-offline");
});

test("working a door with long names", async ({ team, openApp }) => {
    const lastName = "Featherstonehaugh-Cholmondeley de la Cruz";
    const addressLine = "12045 North Martin Luther King Jr Boulevard, Apt 1204";
    await team.importVoters(
        ["Maria Guadalupe Ana", "Peter"].map((firstName) => ({ firstName, lastName, addressLine })),
    );
    const task = await createTask(team, {
        title: "Knock the apartment buildings north of the river before early voting ends",
    });
    const page = await openApp({ account: team.volunteer, campaign: team.campaign });
    await startWork(page, task.title);
    await captureScreen(page, "tasks-work-long-names");
});

test("task list states", async ({ team, openApp }) => {
    const page = await openApp({ account: team.volunteer, campaign: team.campaign });
    const pendingRoutes = [];
    await page.route(TASK_LIST_URL, (route) => pendingRoutes.push(route));
    await openTab(page, "Tasks");
    await captureScreen(page, "tasks-list-loading");

    await page.route(TASK_LIST_URL, (route) => route.abort());
    await Promise.allSettled(pendingRoutes.map((route) => route.abort()));
    await expect(getText(page, "Couldn't load tasks")).toBeVisible();
    await captureScreen(page, "tasks-list-error");

    await page.unrouteAll();
    await page.reload();
    await openTab(page, "Tasks");
    await expect(getText(page, "No tasks yet")).toBeVisible();
    await captureScreen(page, "tasks-list-empty");
});

test("task of a closed election", async ({ team, openApp }) => {
    await createTasks(team);
    await team.manager.sendRequest("PUT", `/elections/${team.election.id}`, {
        ...team.election,
        status: "closed",
    });
    const page = await openApp({ account: team.manager, campaign: team.campaign });
    await openTask(page, "Call unsure voters");
    await captureScreen(page, "tasks-detail-read-only");
});
