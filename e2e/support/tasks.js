const { expect } = require("@playwright/test");
const { getButton, openTab } = require("./locators");

/** Creates, through the API, a canvass of every available voter for the team's volunteer. */
const createTask = (team, fields) =>
    team.manager.sendRequest("POST", "/tasks", {
        electionId: team.election.id,
        title: "Knock Alder Street",
        type: "canvass",
        assigneeIds: [team.volunteer.user.id],
        voterFilter: {},
        ...fields,
    });

/** Returns import rows with one voter per house, on the odd side of Alder St. */
const buildStreetRows = (houseCount) =>
    Array.from({ length: houseCount }, (_, index) => ({
        firstName: `Voter${index}`,
        lastName: "Barlow",
        addressLine: `${2 * index + 1} Alder St`,
    }));

const getTaskCard = (page, title) => page.getByRole("button", { name: title });

const openTask = async (page, title) => {
    await openTab(page, "Tasks");
    await getTaskCard(page, title).click();
    await expect(page.getByRole("heading", { name: title })).toBeVisible();
};

const startWork = async (page, title) => {
    await openTask(page, title);
    await page.getByRole("button", { name: /^(Start|Continue)$/ }).click();
    await expect(getButton(page, "Skip")).toBeVisible();
};

module.exports = { buildStreetRows, createTask, getTaskCard, openTask, startWork };
