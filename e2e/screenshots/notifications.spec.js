const { addDays, format } = require("date-fns");
const { createHash } = require("node:crypto");
const { SERVER_URL } = require("../support/addresses");
const { expect, test } = require("../support/fixtures");
const { getButton, getText } = require("../support/locators");
const { assignTask, getBell, updateElection } = require("../support/notifications");
const { captureScreen } = require("../support/screenshots");

const PHONE = "+12025550143";

const getFutureDate = (dayCount) => format(addDays(new Date(), dayCount), "yyyy-MM-dd");

const createNotifications = async (team) => {
    const [voter] = await team.importVoters([{ lastName: "Ruiz", phone: PHONE }]);
    await updateElection(team, { electionDate: getFutureDate(25) });
    await team.volunteer.sendRequest("POST", `/voters/${voter.id}/claim`);
    await team.manager.sendRequest("POST", `/voters/${voter.id}/release`);
    await team.volunteer.sendRequest("POST", "/notifications/read");
    await team.volunteer.sendRequest("POST", "/matches/lookup", {
        electionId: team.election.id,
        phoneHashes: [createHash("sha256").update(PHONE).digest("hex")],
    });
    await assignTask(team, { dueDate: getFutureDate(3) });
};

test("notifications, permission and settings", async ({ openApp, team }) => {
    const page = await openApp({ account: team.volunteer, campaign: team.campaign });
    await getButton(page, "Turn on alerts").scrollIntoViewIfNeeded();
    await captureScreen(page, "notifications-permission-card");

    await getBell(page).click();
    await expect(getText(page, "No notifications yet")).toBeVisible();
    await captureScreen(page, "notifications-list-empty");

    await getButton(page, "Choose notifications").click();
    await expect(page.getByRole("switch", { name: "New tasks" })).toBeVisible();
    await captureScreen(page, "notifications-settings-alerts-off");
    await getButton(page, "Turn on").click();

    await createNotifications(team);
    await getButton(page, "Back").click();
    await expect(getText(page, "New task")).toBeVisible();
    await captureScreen(page, "notifications-list-content");

    await page.context().setOffline(true);
    await getButton(page, "Mark all as read").click();
    await captureScreen(page, "notifications-list-offline");
});

test("notifications that fail to load", async ({ openApp, team }) => {
    const page = await openApp({ account: team.volunteer });
    let releaseResponses;
    const responsesReleased = new Promise((resolve) => (releaseResponses = resolve));
    await page.route(
        (url) => url.href.startsWith(`${SERVER_URL}/notifications`),
        async (route) => {
            await responsesReleased;
            const json = { errorCode: "server_error", message: "Something went wrong. Try again." };
            await route.fulfill({ status: 500, json });
        },
    );
    await page.reload();
    await page.getByRole("button", { name: team.campaign.name }).click();
    await getBell(page).click();
    await captureScreen(page, "notifications-list-loading");

    releaseResponses();
    await expect(getText(page, "Couldn't load notifications")).toBeVisible();
    await captureScreen(page, "notifications-list-error");

    await getButton(page, "Notification settings").click();
    await expect(getButton(page, "Retry")).toBeVisible();
    await captureScreen(page, "notifications-settings-error");
});
