const { format } = require("date-fns");
const { openCampaignSettings, openMember, pressRow } = require("../support/campaigns");
const { test: baseTest, expect } = require("../support/fixtures");
const { getButton, getText, openTab } = require("../support/locators");
const { openMatchesTab, startSync } = require("../support/matches");
const { getBell, updateElection } = require("../support/notifications");
const { captureScreen } = require("../support/screenshots");
const { createTask, getTaskCard, openTask } = require("../support/tasks");
const { claimAndLogOutreach, getVoterRow, selectMenuItem } = require("../support/voters");

// Each name has 60 characters.
const CAMPAIGN_NAME = "Neighbors for Safer Streets and Better Schools in Northfield";
const ELECTION_NAME = "Special municipal runoff election for City Council, Ward 104";
const TASK_TITLE = "Call the apartment buildings north of the river before lunch";
const MEMBER_NAME = "Maximiliana Featherstonehaugh-Castellanos de la Cruz Okonkwo";
const VOTER_ROW = {
    firstName: "Bartholomew Guadalupe",
    lastName: "Aristizábal-Cholmondeley de los Santos",
    addressLine: "12875 North Martin Luther King Jr Boulevard, Apartment 1204",
    precinct: "Northfield Township 104-C",
    phone: "202-555-0143",
};
const CONTACT = { id: "contact-1", displayName: MEMBER_NAME, phoneNumbers: ["202-555-0144"] };

const test = baseTest.extend({
    team: async ({ team }, use) => {
        const { manager, campaign } = team;
        const volunteer = await team.addVolunteer(MEMBER_NAME);
        const renamedCampaign = await manager.sendRequest("PUT", `/campaigns/${campaign.id}`, {
            ...campaign,
            name: CAMPAIGN_NAME,
        });
        await updateElection(team, { name: ELECTION_NAME });
        const [voter] = await team.importVoters([
            VOTER_ROW,
            { ...VOTER_ROW, firstName: "Wilhelmina Concepción", phone: CONTACT.phoneNumbers[0] },
        ]);
        await manager.sendRequest("PATCH", `/voters/${voter.id}`, { isPriority: true });
        await createTask(team, {
            title: TASK_TITLE,
            type: "calls",
            assigneeIds: [volunteer.user.id],
        });
        await claimAndLogOutreach(volunteer, voter, {
            supportLevel: 5,
            followUpDate: format(new Date(), "yyyy-MM-dd"),
        });
        await use({ ...team, campaign: renamedCampaign, volunteer, voter });
    },
});

test("manager's tabs with long names", async ({ openApp, team }) => {
    const page = await openApp({ account: team.manager, campaign: team.campaign });
    await expect(getText(page, "Supporters")).toBeVisible();
    await captureScreen(page, "long-names-manager-dashboard");
    await getText(page, MEMBER_NAME).scrollIntoViewIfNeeded();
    await captureScreen(page, "long-names-leaderboard");
    await openTab(page, "Tasks");
    await expect(getTaskCard(page, TASK_TITLE)).toBeVisible();
    await captureScreen(page, "long-names-task-list");
    await openTask(page, TASK_TITLE);
    await captureScreen(page, "long-names-task-detail");
    await getButton(page, "Back").click();
    await openMember(page, MEMBER_NAME);
    await captureScreen(page, "long-names-member");
});

test("manager's lists with long names", async ({ openApp, team }) => {
    await claimAndLogOutreach(team.volunteer, team.voter, { result: "wrong_number" });
    const page = await openApp({ account: team.manager, campaign: team.campaign });
    await openTab(page, "Voters");
    await expect(getVoterRow(page, VOTER_ROW.firstName)).toBeVisible();
    await captureScreen(page, "long-names-voter-list");
    await selectMenuItem(page, "Review wrong numbers");
    await captureScreen(page, "long-names-wrong-numbers");
    await getButton(page, "Back").click();
    await openCampaignSettings(page);
    await captureScreen(page, "long-names-campaign-settings");
    await pressRow(page, /^Elections/);
    await captureScreen(page, "long-names-election-list");
});

test("volunteer's screens with long names", async ({ openApp, team }) => {
    const page = await openApp({ account: team.volunteer, campaign: team.campaign });
    await expect(getText(page, "Up next")).toBeVisible();
    await captureScreen(page, "long-names-volunteer-dashboard");
    await getBell(page).click();
    await captureScreen(page, "long-names-notifications");
    await getButton(page, "Back").click();
    await pressRow(page, "First one due");
    await captureScreen(page, "long-names-follow-ups");
    await pressRow(page, VOTER_ROW.firstName);
    await captureScreen(page, "long-names-voter-detail");
    await getButton(page, "Log outreach").click();
    await captureScreen(page, "long-names-outreach-form");
});

test("matches and calls with long names", async ({ openApp, team }) => {
    const page = await openMatchesTab({ openApp, team, contacts: [CONTACT] });
    await startSync(page);
    await expect(getButton(page, /^Dismiss\b/)).toBeVisible();
    await captureScreen(page, "long-names-matches");
    await openTask(page, TASK_TITLE);
    await getButton(page, /^(Start|Continue)$/).click();
    await expect(getButton(page, "Skip")).toBeVisible();
    await captureScreen(page, "long-names-task-work");
});
