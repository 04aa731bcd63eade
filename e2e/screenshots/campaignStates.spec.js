const { createAccount } = require("../support/accounts");
const { SERVER_URL } = require("../support/addresses");
const { openCampaignSettings, pressRow } = require("../support/campaigns");
const { test, expect } = require("../support/fixtures");
const { getButton, getField, getText, openTab } = require("../support/locators");
const { assignTask, updateElection } = require("../support/notifications");
const { captureScreen } = require("../support/screenshots");

test("campaign without an election", async ({ openApp }) => {
    const manager = await createAccount("Dana Kim");
    const volunteer = await createAccount("Priya Nair");
    const body = { name: "Ward 4", regionCode: "US", timeZone: "America/New_York" };
    const campaign = await manager.sendRequest("POST", "/campaigns", body);
    await volunteer.sendRequest("POST", "/campaigns/join", { inviteCode: campaign.inviteCode });

    const managerPage = await openApp({ account: manager, campaign });
    await openTab(managerPage, "Voters");
    await captureScreen(managerPage, "voters-list-no-election");

    const volunteerPage = await openApp({ account: volunteer, campaign });
    await expect(getText(volunteerPage, "No election yet")).toBeVisible();
    await captureScreen(volunteerPage, "dashboard-volunteer-no-election");
    await openCampaignSettings(volunteerPage);
    await captureScreen(volunteerPage, "campaigns-settings-volunteer");
});

test("campaign with two elections", async ({ openApp, team }) => {
    const runoff = await team.manager.sendRequest("POST", "/elections", {
        campaignId: team.campaign.id,
        name: "Runoff",
        electionDate: "2030-12-03",
        status: "upcoming",
    });
    await assignTask(team, { electionId: runoff.id });
    const page = await openApp({ account: team.volunteer, campaign: team.campaign });
    await openTab(page, "Tasks");
    await expect(getText(page, "No tasks yet")).toBeVisible();
    await captureScreen(page, "tasks-list-other-election");
    await getButton(page, "General election").click();
    await captureScreen(page, "elections-switch-content");
});

test("manager's screens behind Settings", async ({ openApp, team }) => {
    const page = await openApp({ account: team.manager, campaign: team.campaign });
    await openTab(page, "Settings");
    await pressRow(page, "Contact matches");
    await captureScreen(page, "matches-intro-manager");
    await getButton(page, "Back").click();

    await openCampaignSettings(page);
    await pressRow(page, "Volunteers and invite code");
    await captureScreen(page, "volunteers-list-from-settings");
    await getButton(page, "Back").click();

    await pressRow(page, "Name and region");
    await getField(page, "Campaign name").fill("Ward 5");
    await getButton(page, "Close").click();
    await captureScreen(page, "campaigns-form-discard");
});

test("import after a closure and a demotion", async ({ openApp, team }) => {
    const { manager, volunteer, campaign } = team;
    const setRole = ({ user }, role) =>
        manager.sendRequest("PUT", `/campaigns/${campaign.id}/members/${user.id}/role`, { role });
    await updateElection(team, { status: "closed" });
    const page = await openApp({ account: manager, campaign });
    await expect(getButton(page, "Import")).toBeVisible();
    await captureScreen(page, "dashboard-manager-read-only");
    await getButton(page, "Import").click();
    await captureScreen(page, "imports-file-read-only");

    await setRole(volunteer, "manager");
    await setRole(manager, "volunteer");
    await expect(getText(page, "For managers only")).toBeVisible();
    await captureScreen(page, "campaigns-managers-only");
});

test("campaign picker without data", async ({ openApp, team }) => {
    const page = await openApp();
    await page.route(`${SERVER_URL}/campaigns`, (route) => route.abort());
    await getField(page, "E-mail").fill(team.manager.user.email);
    await getField(page, "Password").fill(team.manager.password);
    await getButton(page, "Sign in").click();
    await expect(getText(page, "Couldn't load campaigns")).toBeVisible();
    await captureScreen(page, "campaigns-picker-error");
});
