const { expect } = require("@playwright/test");
const { getButton } = require("./locators");
const { createTask } = require("./tasks");

const getBell = (page) => page.getByRole("button", { name: /^Notifications/ });

/** Returns the alerts that the fake push service has presented. */
const getPresentedAlerts = (page) =>
    page.evaluate(() => window.devServices.push.presentedNotifications);

/** Grants the permission, and waits for the first notification list, which raises no alert. */
const enableAlerts = async (page) => {
    await getButton(page, "Turn on alerts").click();
    const readAlertLog = async () =>
        JSON.parse(await page.evaluate(() => window.devServices.storage.getItem("alertLog/v1")));
    await expect.poll(async () => (await readAlertLog())?.hasBaseline).toBe(true);
};

/** Assigns a task without voters to the team's volunteer. */
const assignTask = (team, overrides) =>
    createTask(team, {
        title: "Staff the farmers market table",
        type: "event",
        voterFilter: null,
        ...overrides,
    });

const updateElection = ({ manager, election }, changes) =>
    manager.sendRequest("PUT", `/elections/${election.id}`, { ...election, ...changes });

module.exports = { assignTask, enableAlerts, getBell, getPresentedAlerts, updateElection };
