const { SERVER_URL } = require("../support/addresses");
const { test, expect } = require("../support/fixtures");
const { getButton, getText, openTab } = require("../support/locators");
const {
    TASK_TITLE,
    assignCanvass,
    disconnectServer,
    listStorageKeys,
    reconnectServer,
    stallRequests,
    waitForPrefetch,
} = require("../support/offline");
const { addClaimedVoter, logOutreach, openVoter } = require("../support/outreach");
const { startWork } = require("../support/tasks");
const { getVoterSearch } = require("../support/voters");

const openPrefetchedApp = async ({ openApp, team }) => {
    const page = await openApp({ account: team.volunteer, campaign: team.campaign });
    await waitForPrefetch(page);
    return page;
};

/** Logs "reached, support 4" for a claimed voter while the server is unreachable. */
const logEntryOffline = async ({ openApp, team }) => {
    const { id } = await addClaimedVoter(team);
    const page = await openPrefetchedApp({ openApp, team });
    // The reload replaces the open WebSocket with one that never reaches the server.
    await page.routeWebSocket("**/events", () => {});
    await disconnectServer(page);
    await page.reload();
    await openVoter(page, "Elena Ruiz");
    await logOutreach(page, ["Door", "Reached", "4 Lean support"]);
    await expect(getText(page, "Pending")).toBeVisible();
    return { page, voterPath: `/voters/${id}` };
};

/** Runs in the page. Stores a copy of the one queued entry for each other voter. */
const copyQueuedEntry = async (voterIds) => {
    const { storage, crypto } = window.devServices;
    const key = (await storage.getAllKeys()).find((name) => name.startsWith("outreachQueue/"));
    const record = JSON.parse(await storage.getItem(key));
    const pairs = voterIds
        .filter((voterId) => voterId !== record.entry.voterId)
        .map((voterId) => {
            const entry = { ...record.entry, voterId, clientId: crypto.createUuid() };
            const entryKey = key.replace(record.entry.clientId, entry.clientId);
            return [entryKey, JSON.stringify({ ...record, entry })];
        });
    await storage.multiSet(pairs);
};

/** Runs in the page. Returns the storage keys whose value contains `text`. */
const findKeysByContent = async (text) => {
    const { storage } = window.devServices;
    const pairs = await storage.multiGet(await storage.getAllKeys());
    return pairs.filter(([, value]) => value.includes(text)).map(([key]) => key);
};

test("acceptance 6: an offline entry is pending, and syncs on reconnect", async ({
    openApp,
    team,
}) => {
    const { page, voterPath } = await logEntryOffline({ openApp, team });
    await expect(getText(page, "Offline. 1 entry will send when you reconnect.")).toBeVisible();

    await reconnectServer(page);

    await expect(getText(page, "Synced")).toBeVisible();
    await expect(getText(page, "4 · Lean support")).toBeVisible();
    const voter = await team.manager.sendRequest("GET", voterPath);
    expect(voter).toMatchObject({ supportLevel: 4, contactCount: 1 });
});

test("stores exactly 300 entries after a termination in mid-sync", async ({ openApp, team }) => {
    test.slow();
    await assignCanvass(team, 300);
    const listVoters = async () => (await team.volunteer.sendRequest("GET", "/working-set")).items;
    const countEntries = async () =>
        (await team.manager.sendRequest("GET", `/outreach?campaignId=${team.campaign.id}`))
            .totalCount;
    const page = await openPrefetchedApp({ openApp, team });
    await disconnectServer(page);
    await startWork(page, TASK_TITLE);
    await getButton(page, /^No answer/).click();
    await expect.poll(() => listStorageKeys(page, "outreachQueue/")).toHaveLength(1);
    await page.evaluate(
        copyQueuedEntry,
        (await listVoters()).map(({ id }) => id),
    );
    await page.reload();
    await expect(getText(page, "Offline. 300 entries will send when you reconnect.")).toBeVisible();

    // The server commits the 120th entry, and the app is terminated before the response arrives.
    const sentClientIds = new Set();
    const termination = page.waitForEvent("close", { timeout: 90_000 });
    await page.route(`${SERVER_URL}/outreach`, async (route) => {
        const response = await route.fetch();
        sentClientIds.add(route.request().postDataJSON().clientId);
        await (sentClientIds.size < 120 ? route.fulfill({ response }) : page.close());
    });
    await reconnectServer(page);
    await termination;
    expect(await countEntries()).toBe(120);

    const restartedPage = await page.context().newPage();
    await restartedPage.goto("/");

    await expect
        .poll(() => listStorageKeys(restartedPage, "outreachQueue/"), { timeout: 90_000 })
        .toHaveLength(0);
    expect(await countEntries()).toBe(300);
    expect((await listVoters()).filter((voter) => voter.contactCount !== 1)).toEqual([]);
});

test("accepts an offline entry whose claim was released before it synced", async ({
    openApp,
    team,
}) => {
    const { page, voterPath } = await logEntryOffline({ openApp, team });
    await team.manager.sendRequest("POST", `${voterPath}/release`);

    await reconnectServer(page);

    await expect(getText(page, "Synced")).toBeVisible();
    expect((await team.manager.sendRequest("GET", voterPath)).contactCount).toBe(1);
});

test("tells a removed member at the next sync, and erases the cache", async ({ openApp, team }) => {
    const { page } = await logEntryOffline({ openApp, team });
    const memberPath = `/campaigns/${team.campaign.id}/members/${team.volunteer.user.id}`;
    await team.manager.sendRequest("POST", `${memberPath}/remove`);

    await reconnectServer(page);

    await expect(page.getByText("You were removed from this campaign").first()).toBeVisible();
    await expect
        .poll(() => page.evaluate(findKeysByContent, team.election.id))
        .toEqual([expect.stringMatching(/^outreachQueue\//)]);
});

test("starts and logs an entry while every request hangs", async ({ openApp, team }) => {
    await assignCanvass(team, 3);
    const page = await openPrefetchedApp({ openApp, team });
    await stallRequests(page);

    await page.reload();

    await expect(getText(page, TASK_TITLE)).toBeVisible();
    await openVoter(page, "Grace Abbott2");
    await logOutreach(page, ["Door", "No answer"]);
    await expect(getText(page, "Pending")).toBeVisible();
});

test("works and searches a 5,000-voter task after an offline cold start", async ({
    openApp,
    team,
}) => {
    test.slow();
    await assignCanvass(team, 5000);
    const page = await openPrefetchedApp({ openApp, team });
    await disconnectServer(page);
    await page.reload();

    await openTab(page, "Voters");
    await getVoterSearch(page).fill("abbott5000");
    await expect(getText(page, "Grace Abbott5000")).toBeVisible();
    await startWork(page, TASK_TITLE);
    await getButton(page, /^No answer/).click();

    await expect(page.getByRole("heading", { name: "4 Alder St", exact: true })).toBeVisible();
    await expect(getText(page, /^1 of 5,000/)).toBeVisible();
});

test("a manager's void reaches the volunteer's open work list", async ({ openApp, team }) => {
    await assignCanvass(team, 3);
    const page = await openPrefetchedApp({ openApp, team });
    await startWork(page, TASK_TITLE);
    const response = page.waitForResponse(`${SERVER_URL}/outreach`);
    await getButton(page, "No answer").click();
    const entry = await (await response).json();
    await expect(getText(page, "1 of 3")).toBeVisible();

    await team.manager.sendRequest("POST", `/outreach/${entry.id}/void`);

    await expect(getText(page, "0 of 3")).toBeVisible();
});
