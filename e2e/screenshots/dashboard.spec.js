const { createAccount } = require("../support/accounts");
const { SERVER_URL } = require("../support/addresses");
const { prepareDemo } = require("../support/demo");
const { expect, test } = require("../support/fixtures");
const { getButton, getText } = require("../support/locators");
const { assignCanvass } = require("../support/offline");
const { captureScreen } = require("../support/screenshots");

// The tests share the demo campaign, which only one of them may seed.
test.describe.configure({ mode: "default" });

test("manager dashboard", async ({ openApp }) => {
    const page = await openApp(await prepareDemo("manager"));
    await expect(getText(page, "Supporters")).toBeVisible();
    await captureScreen(page, "dashboard-manager");
    await getText(page, "Last 7 days")
        .first()
        .evaluate((element) => element.scrollIntoView());
    await captureScreen(page, "dashboard-manager-activity");
    await getButton(page, "Export").scrollIntoViewIfNeeded();
    await captureScreen(page, "dashboard-manager-shortcuts");
});

test("volunteer dashboard and follow-ups", async ({ openApp }) => {
    const page = await openApp(await prepareDemo("volunteer"));
    await expect(getText(page, "Up next")).toBeVisible();
    await captureScreen(page, "dashboard-volunteer");
    await page.getByRole("button", { name: "First one due" }).click();
    await captureScreen(page, "dashboard-follow-ups");
    await getButton(page, "Back").click();
    await page.context().setOffline(true);
    await captureScreen(page, "dashboard-volunteer-offline");
});

test("dashboard of a volunteer with a canvass", async ({ openApp, team }) => {
    await assignCanvass(team, 4);
    const page = await openApp({ account: team.volunteer, campaign: team.campaign });
    await expect(getButton(page, "Open task")).toBeVisible();
    await captureScreen(page, "dashboard-volunteer-canvass");
});

test("dashboard of a new campaign", async ({ openApp }) => {
    const account = await createAccount("Dana Kim");
    const body = { name: "Ward 4", regionCode: "US", timeZone: "America/New_York" };
    const campaign = await account.sendRequest("POST", "/campaigns", body);
    const page = await openApp({ account, campaign });
    await expect(getText(page, "Get set up")).toBeVisible();
    await captureScreen(page, "dashboard-manager-empty");
});

test("dashboard of a new volunteer", async ({ openApp, team }) => {
    const page = await openApp({ account: team.volunteer });
    await page.route(`${SERVER_URL}/dashboard*`, () => {});
    await page.getByRole("button", { name: team.campaign.name }).click();
    await captureScreen(page, "dashboard-loading");
    await expect(getText(page, "Couldn't load the dashboard")).toBeVisible();
    await captureScreen(page, "dashboard-error");

    await page.unrouteAll({ behavior: "ignoreErrors" });
    await page.reload();
    await expect(getButton(page, "Find my friends")).toBeVisible();
    await captureScreen(page, "dashboard-volunteer-empty");

    const closedElection = { ...team.election, status: "closed" };
    await team.manager.sendRequest("PUT", `/elections/${team.election.id}`, closedElection);
    await expect(page.getByText("This election is closed")).toBeVisible();
    await captureScreen(page, "dashboard-volunteer-read-only");
});
