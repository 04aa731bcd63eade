const { createAccount } = require("../support/accounts");
const { SERVER_URL } = require("../support/addresses");
const {
    fillElection,
    openCampaignSettings,
    openElections,
    pressRow,
    submitInviteCode,
} = require("../support/campaigns");
const { test } = require("../support/fixtures");
const { getButton, getField, getText, openTab } = require("../support/locators");
const { captureScreen } = require("../support/screenshots");

const LONG_CAMPAIGN_NAME = "Neighbors for Safer Streets and Better Schools in Riverside";
const LONG_MEMBER_NAME = "Maximiliana Featherstonehaugh-Castellanos de la Cruz Okonkwo";

const createCampaign = (account, name) =>
    account.sendRequest("POST", "/campaigns", {
        name,
        regionCode: "US",
        timeZone: "America/New_York",
    });

const removeMember = ({ manager, campaign }, { user }) =>
    manager.sendRequest("POST", `/campaigns/${campaign.id}/members/${user.id}/remove`);

const captureWithText = async (page, text, name) => {
    await getText(page, text).last().waitFor();
    await captureScreen(page, name);
};

test("first campaign", async ({ openApp }) => {
    const page = await openApp({ account: await createAccount("Kai Moana") });
    await captureWithText(page, "No campaigns yet", "campaigns-picker-empty");

    await submitInviteCode(page, "ZZZZZZ");
    await captureWithText(page, /No campaign has that code/, "campaigns-join-error");
    await getButton(page, "Close").click();

    await getButton(page, "Create campaign").click();
    await getField(page, "Campaign name").fill("Ward 4");
    await captureScreen(page, "campaigns-form-new");
    await pressRow(page, "Country");
    await captureScreen(page, "campaigns-form-country");
});

test("campaign picker", async ({ openApp, team }) => {
    const { inviteCode } = await createCampaign(team.volunteer, "Library Bond");
    await team.manager.sendRequest("POST", "/campaigns/join", { inviteCode });
    await createCampaign(team.manager, LONG_CAMPAIGN_NAME);
    const managerPage = await openApp({ account: team.manager });
    await captureWithText(managerPage, "Library Bond", "campaigns-picker-content");

    await removeMember(team, team.volunteer);
    const volunteerPage = await openApp({ account: team.volunteer });
    await captureWithText(volunteerPage, "Library Bond", "campaigns-picker-removed");
});

test("campaign settings", async ({ openApp, team }) => {
    const page = await openApp({ account: team.manager, campaign: team.campaign });
    await openCampaignSettings(page);
    await captureWithText(page, "2 members", "campaigns-settings-manager");

    await getButton(page, "Delete campaign").click();
    await getField(page, "Campaign name").fill("Ward 5");
    await getButton(page, "Delete for everyone").click();
    await captureWithText(page, "That isn't the campaign's name.", "campaigns-deletion-error");
});

test("volunteers", async ({ openApp, team }) => {
    for (const displayName of ["Tom Okafor", "Lucía Vega", LONG_MEMBER_NAME]) {
        await team.addVolunteer(displayName);
    }
    await removeMember(team, await team.addVolunteer("Ben Adler"));
    const [voter] = await team.importVoters([{ firstName: "Elena", lastName: "Ruiz" }]);
    await team.volunteer.sendRequest("POST", `/voters/${voter.id}/claim`);
    const page = await openApp({ account: team.manager, campaign: team.campaign });
    await openTab(page, "Volunteers");
    await captureWithText(page, "5 members", "volunteers-list-content");

    await pressRow(page, "Priya Nair");
    await captureScreen(page, "volunteers-member-content");
    await getButton(page, "Remove from campaign").click();
    await captureScreen(page, "volunteers-member-removal");
    await getButton(page, "Cancel").click();
    await getButton(page, "Close").click();

    await getButton(page, "Show QR code").click();
    await captureScreen(page, "volunteers-invite-qr");
    await getButton(page, "Close").click();

    await getButton(page, "More options").click();
    await getButton(page, "Close joining").click();
    await getField(page, "Search members").fill("Zed");
    await captureWithText(page, "Joining is closed", "volunteers-list-closed-no-results");
});

test("volunteers without data", async ({ openApp }) => {
    const account = await createAccount("Dana Kim");
    const page = await openApp({ account, campaign: await createCampaign(account, "Ward 4") });
    const membersUrl = `${SERVER_URL}/campaigns/*/members`;
    // The unanswered request shows the skeleton until it times out.
    await page.route(membersUrl, () => {});
    await openTab(page, "Volunteers");
    await captureScreen(page, "volunteers-list-loading");
    await captureWithText(page, "Couldn't load volunteers", "volunteers-list-error");

    await page.unroute(membersUrl);
    await page.reload();
    await openTab(page, "Volunteers");
    await captureWithText(page, "No volunteers yet", "volunteers-list-empty");
    await page.context().setOffline(true);
    await captureScreen(page, "volunteers-list-offline");
});

test("elections", async ({ openApp, team }) => {
    await team.manager.sendRequest("POST", "/elections", {
        campaignId: team.campaign.id,
        name: "Primary",
        electionDate: "2026-06-02",
        status: "closed",
    });
    const page = await openApp({ account: team.manager, campaign: team.campaign });
    await openElections(page);

    await getButton(page, "New election").click();
    await getButton(page, "Add election").click();
    await captureScreen(page, "elections-form-error");
    await fillElection(page, { name: "Runoff", electionDate: "2030-12-03" });
    await getButton(page, "Copy voters from").click();
    await page.getByRole("radio", { name: "General election" }).click();
    await captureScreen(page, "elections-form-content");

    await getButton(page, "Add election").click();
    await captureWithText(page, "Runoff", "elections-list-content");
});
