const { subDays } = require("date-fns");
const { randomUUID } = require("node:crypto");
const { SERVER_URL } = require("../support/addresses");
const { test, expect } = require("../support/fixtures");
const { getButton, getField, getText, openTab } = require("../support/locators");
const { disconnectServer, reconnectServer } = require("../support/offline");
const { addClaimedVoter, logOutreach, openVoter, selectOptions } = require("../support/outreach");
const { captureScreen } = require("../support/screenshots");

const PAST_ENTRIES = [
    { ageDays: 12, method: "text", result: "no_answer" },
    { ageDays: 6, method: "call", result: "left_message" },
    {
        ageDays: 1,
        method: "door",
        result: "reached",
        supportLevel: 4,
        note: "Asked about the bus route. Call back Friday.",
    },
];

const addVoterWithHistory = async (team) => {
    const voter = await addClaimedVoter(team);
    for (const { ageDays, ...fields } of PAST_ENTRIES) {
        await team.volunteer.sendRequest("POST", "/outreach", {
            ...fields,
            clientId: randomUUID(),
            voterId: voter.id,
            occurredAt: subDays(new Date(), ageDays),
        });
    }
    return voter;
};

const openMyActivity = async (page) => {
    await openTab(page, "Settings");
    await page.getByRole("button", { name: "My activity" }).click();
};

test("log outreach, offline history and a refused entry", async ({ openApp, team }) => {
    const voter = await addVoterWithHistory(team);
    const page = await openApp({ account: team.volunteer, campaign: team.campaign });
    await openVoter(page, "Elena Ruiz");
    await expect(getText(page, "Left message")).toBeVisible();
    await captureScreen(page, "outreach-history-content");

    await getButton(page, "Log outreach").click();
    await getButton(page, "Save").click();
    await captureScreen(page, "outreach-form-errors");
    await selectOptions(page, ["Call", "Reached", "5 Strong support"]);
    await getField(page, "Note").fill("Wants a yard sign.");
    await captureScreen(page, "outreach-form-content");
    await selectOptions(page, ["Tomorrow"]);
    await page.getByRole("radio", { name: "Deceased" }).scrollIntoViewIfNeeded();
    await captureScreen(page, "outreach-form-end");

    await disconnectServer(page);
    await getButton(page, "Save").click();
    await expect(getText(page, "Pending")).toBeVisible();
    await captureScreen(page, "outreach-history-offline");

    await team.manager.sendRequest("POST", `/voters/${voter.id}/release`);
    await logOutreach(page, ["In person", "Refused"]);
    await reconnectServer(page);
    await getButton(page, "Review").click();
    await expect(getText(page, "5 entries")).toBeVisible();
    await captureScreen(page, "outreach-activity-failed");
});

test("my activity while loading, failed and empty", async ({ openApp, team }) => {
    const page = await openApp({ account: team.volunteer, campaign: team.campaign });
    const listPattern = `${SERVER_URL}/outreach?*`;
    const json = { errorCode: "server_busy", message: "The server is busy. Try again shortly." };
    await page.route(listPattern, (route) => route.fulfill({ status: 503, json }));
    await openMyActivity(page);
    await expect(getText(page, "Couldn't load the activity")).toBeVisible();
    await captureScreen(page, "outreach-activity-error");

    await page.route(listPattern, () => {});
    await getButton(page, "Retry").click();
    await captureScreen(page, "outreach-activity-loading");

    await page.unroute(listPattern);
    await page.reload();
    await openMyActivity(page);
    await expect(getText(page, "No outreach yet")).toBeVisible();
    await captureScreen(page, "outreach-activity-empty");
});

test("a member's activity", async ({ openApp, team }) => {
    await addVoterWithHistory(team);
    const page = await openApp({ account: team.manager, campaign: team.campaign });
    await page.getByRole("button", { name: "Priya Nair" }).click();
    await expect(getText(page, "Left message")).toBeVisible();
    await captureScreen(page, "outreach-team-activity-content");
});
