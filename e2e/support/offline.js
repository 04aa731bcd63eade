const { SERVER_URL } = require("./addresses");
const { expect } = require("./fixtures");
const { createTask } = require("./tasks");

const TASK_TITLE = "Knock on Alder St";
const SERVER_URL_PATTERN = `${SERVER_URL}/**`;

/** Blocks only the API, so that a reload still finds the bundle, as an installed app would. */
const disconnectServer = async (page) => {
    await page.context().route(SERVER_URL_PATTERN, (route) => route.abort());
    await page.evaluate(() => window.devServices.network.setConnected(false));
};

const reconnectServer = async (page) => {
    await page.context().unroute(SERVER_URL_PATTERN);
    await page.evaluate(() => window.devServices.network.setConnected(true));
};

/** After the next reload, no request completes or times out. */
const stallRequests = (page) =>
    page.addInitScript(() => {
        window.XMLHttpRequest.prototype.send = () => {};
    });

const listStorageKeys = async (page, keyPart) => {
    const keys = await page.evaluate(() => window.devServices.storage.getAllKeys());
    return keys.filter((key) => key.includes(keyPart));
};

/** Waits until the working set, the tasks and the dashboard are stored on the device. */
const waitForPrefetch = async (page) => {
    for (const keyPart of ["/metadata", "/listMyTasks", "/getDashboard"]) {
        await expect
            .poll(() => listStorageKeys(page, keyPart), { timeout: 60_000 })
            .toHaveLength(1);
    }
};

/** Assigns the volunteer a canvass of `voterCount` doors: 2 Alder St, 4 Alder St, and so on. */
const assignCanvass = async (team, voterCount) => {
    await team.importVoters(
        Array.from({ length: voterCount }, (_, index) => ({
            externalId: `NC${1_000_000 + index}`,
            firstName: "Grace",
            lastName: `Abbott${index + 1}`,
            addressLine: `${(index + 1) * 2} Alder St`,
            city: "Winston-Salem",
            postalCode: "27101",
            precinct: "4-A",
            phone: `${200 + Math.floor(index / 100)}5550${100 + (index % 100)}`,
        })),
    );
    return createTask(team, { title: TASK_TITLE });
};

module.exports = {
    TASK_TITLE,
    disconnectServer,
    reconnectServer,
    stallRequests,
    listStorageKeys,
    waitForPrefetch,
    assignCanvass,
};
