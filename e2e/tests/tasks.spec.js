const { test, expect } = require("../support/fixtures");
const { getButton, getField, getText, openTab } = require("../support/locators");
const { enableAlerts, getPresentedAlerts } = require("../support/notifications");
const {
    buildStreetRows,
    createTask,
    getTaskCard,
    openTask,
    startWork,
} = require("../support/tasks");
const { postOutreach } = require("../support/voters");

const DOOR_COUNT = 20;
const RESULT_CONTROLS = [
    { role: "button", name: "No answer", result: "no_answer", supportLevel: null },
    { role: "radio", name: "5 Strong support", result: "reached", supportLevel: 5 },
    { role: "button", name: "Refused", result: "refused", supportLevel: null },
    { role: "radio", name: "2 Lean oppose", result: "reached", supportLevel: 2 },
];

const getHeading = (page, name) => page.getByRole("heading", { name, exact: true });

/** Returns what the server has stored for each voter of `task`, in walking order. */
const fetchResults = async (team, task) => {
    const { items } = await team.manager.sendRequest("GET", `/tasks/${task.id}/voters`);
    return items.map(({ result, voter: { addressLine, supportLevel, contactCount } }) => ({
        addressLine,
        result,
        supportLevel,
        contactCount,
    }));
};

test("acceptance 4: an assigned task reaches the volunteer as a push and as an open task", async ({
    team,
    openApp,
}) => {
    await team.importVoters([
        { firstName: "Grace", lastName: "Abbott", phone: "202-555-0143" },
        { firstName: "Elena", lastName: "Ruiz", phone: "202-555-0144" },
    ]);
    const volunteerPage = await openApp({ account: team.volunteer, campaign: team.campaign });
    await enableAlerts(volunteerPage);
    await openTab(volunteerPage, "Tasks");
    await expect(getText(volunteerPage, "No tasks yet")).toBeVisible();

    const page = await openApp({ account: team.manager, campaign: team.campaign });
    await openTab(page, "Tasks");
    await getButton(page, "New task").click();
    await getField(page, "Title").fill("Call new voters");
    await page.getByRole("radio", { name: "Calls" }).click();
    await page.getByRole("button", { name: "Add volunteers" }).click();
    await page.getByRole("checkbox", { name: "Priya Nair" }).click();
    await getButton(page, "Done").click();
    await page.getByRole("button", { name: "Add voters" }).click();
    await page.getByRole("button", { name: /^By hand/ }).click();
    await page.getByRole("checkbox", { name: "Grace Abbott" }).click();
    await page.getByRole("checkbox", { name: "Elena Ruiz" }).click();
    await getButton(page, "Use 2 voters").click();
    await getButton(page, "Assign task").click();

    await expect
        .poll(() => getPresentedAlerts(volunteerPage))
        .toMatchObject([{ title: "New task", body: "Call new voters" }]);
    await expect(getTaskCard(volunteerPage, "Call new voters")).toContainText(
        /Calls.*Open.*0 of 2/,
    );
});

test("acceptance 7: a task is done when all assignees are, and the dashboard counts it", async ({
    team,
    openApp,
}) => {
    const assignees = [team.volunteer, await team.addVolunteer("Tom Okafor")];
    const task = await createTask(team, {
        assigneeIds: assignees.map(({ user }) => user.id),
        voterFilter: null,
    });
    const managerPage = await openApp({ account: team.manager, campaign: team.campaign });
    await expect(getButton(managerPage, "0 Done")).toBeVisible();

    for (const account of assignees) {
        const page = await openApp({ account, campaign: team.campaign });
        await openTask(page, task.title);
        await getButton(page, "Mark done").click();
        await expect(getText(page, "Marked done. Thank you!")).toBeVisible();
    }

    await getButton(managerPage, "1 Done").click();
    await expect(getTaskCard(managerPage, task.title)).toContainText("Done");
});

test("records 20 doors offline in 20 taps, and the server has each result after reconnecting", async ({
    team,
    openApp,
}) => {
    const rows = buildStreetRows(DOOR_COUNT);
    await team.importVoters(rows);
    const task = await createTask(team);
    const page = await openApp({ account: team.volunteer, campaign: team.campaign });
    await page.setViewportSize({ width: 320, height: 640 });
    await startWork(page, task.title);
    await page.context().setOffline(true);

    const expectedResults = [];
    for (const [index, { addressLine }] of rows.entries()) {
        const { role, name, result, supportLevel } =
            RESULT_CONTROLS[index % RESULT_CONTROLS.length];
        const control = page.getByRole(role, { name, exact: true });
        await expect(getHeading(page, addressLine)).toBeInViewport({ ratio: 1 });
        await expect(control).toBeInViewport({ ratio: 1 });
        await control.click();
        expectedResults.push({ addressLine, result, supportLevel, contactCount: 1 });
    }
    await expect(getHeading(page, "That's everyone")).toBeVisible();
    expect((await fetchResults(team, task)).filter(({ result }) => result)).toEqual([]);

    await page.context().setOffline(false);

    await expect.poll(() => fetchResults(team, task), { timeout: 45_000 }).toEqual(expectedResults);
});

test("do not contact removes the current voter from an open work list", async ({
    team,
    openApp,
}) => {
    const [voter] = await team.importVoters(buildStreetRows(2));
    const task = await createTask(team);
    const page = await openApp({ account: team.volunteer, campaign: team.campaign });
    await startWork(page, task.title);

    await team.manager.sendRequest("PUT", `/voters/${voter.id}/do-not-contact`, {
        reason: "asked",
    });

    await expect(getHeading(page, "3 Alder St")).toBeVisible();
    await expect(getText(page, "0 of 1")).toBeVisible();
});

test("Mark done sends the last result although its Undo time has not ended", async ({
    team,
    openApp,
}) => {
    await team.importVoters(buildStreetRows(1));
    const task = await createTask(team);
    const page = await openApp({ account: team.volunteer, campaign: team.campaign });
    await startWork(page, task.title);

    await getButton(page, "No answer").click();
    const completion = page.waitForResponse(
        (response) => response.url().endsWith("/done") && response.request().method() === "POST",
    );
    await getButton(page, "Mark done").click();

    expect(await (await completion).json()).toMatchObject({ status: "done", completedCount: 1 });
});

test("a handover moves the remaining voters to the recipient's phone", async ({
    team,
    openApp,
}) => {
    const recipient = await team.addVolunteer("Tom Okafor");
    await team.importVoters(buildStreetRows(3));
    const task = await createTask(team);
    const recipientPage = await openApp({ account: recipient, campaign: team.campaign });
    const page = await openApp({ account: team.manager, campaign: team.campaign });

    await openTask(page, task.title);
    await getButton(page, "Options for Priya Nair").click();
    await getButton(page, "Hand over 3 remaining voters").click();
    await page.getByRole("radio", { name: "Tom Okafor" }).click();

    await startWork(recipientPage, task.title);
    await expect(getHeading(recipientPage, "1 Alder St")).toBeVisible();
});

test("the voter list of a long task opens at the current door", async ({ team, openApp }) => {
    const voters = await team.importVoters(buildStreetRows(200));
    const { id: taskId, title } = await createTask(team);
    const voter = voters.find(({ firstName }) => firstName === "Voter169");
    await postOutreach(team.volunteer, voter, { taskId });
    const page = await openApp({ account: team.volunteer, campaign: team.campaign });
    await startWork(page, title);

    await getButton(page, "Show all voters").click();

    await expect(page.getByRole("dialog").getByText("Voter170 Barlow")).toBeInViewport();
});
