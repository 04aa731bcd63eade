const { createAccount, submitSignUp } = require("../support/accounts");
const {
    fillElection,
    openCampaignSettings,
    openElections,
    openMember,
    pressRow,
    submitInviteCode,
} = require("../support/campaigns");
const { test, expect } = require("../support/fixtures");
const { getButton, getField, getText, openTab } = require("../support/locators");

const listCampaigns = async (account) => (await account.sendRequest("GET", "/campaigns")).items;

test("acceptance 2: a user who enters the code appears as a volunteer", async ({
    openApp,
    team,
}) => {
    const managerPage = await openApp({ account: team.manager, campaign: team.campaign });
    await openTab(managerPage, "Volunteers");
    await expect(getText(managerPage, "2 members")).toBeVisible();
    const inviteCode = await getText(managerPage, /^[A-Z2-9]{6}$/)
        .last()
        .textContent();
    const volunteerPage = await openApp({ account: await createAccount("Kai Moana") });

    await submitInviteCode(volunteerPage, inviteCode.toLowerCase());

    await expect(volunteerPage.getByRole("tab", { name: "Matches" })).toBeVisible();
    await expect(managerPage.getByRole("button", { name: "Kai Moana" })).toContainText("Volunteer");
});

test("an invite link survives sign-up", async ({ openApp, team }) => {
    const page = await openApp({ path: `/join/${team.campaign.inviteCode}` });

    await submitSignUp(page, "Kai Moana");
    await getButton(page, "Join campaign").click();

    await expect(page.getByRole("tab", { name: "Matches" })).toBeVisible();
});

test("a campaign is created with the chosen time zone", async ({ openApp }) => {
    const account = await createAccount("Dana Kim");
    const page = await openApp({ account });

    await getButton(page, "Create campaign").click();
    await getField(page, "Campaign name").fill("Library Bond");
    await page.getByRole("combobox", { name: "Time zone" }).selectOption("America/Denver");
    await getButton(page, "Create").click();

    await expect(page.getByRole("tab", { name: "Volunteers" })).toBeVisible();
    expect(await listCampaigns(account)).toMatchObject([{ timeZone: "America/Denver" }]);
});

test("a removed member sees the notice without refreshing", async ({ openApp, team }) => {
    const volunteerPage = await openApp({ account: team.volunteer, campaign: team.campaign });
    const managerPage = await openApp({ account: team.manager, campaign: team.campaign });

    await openMember(managerPage, "Priya Nair");
    await getButton(managerPage, "Remove from campaign").click();
    await getButton(managerPage, "Remove").click();

    await expect(getText(volunteerPage, "You were removed from this campaign")).toBeVisible();
});

test("a promotion replaces the open Matches tab with the manager's dashboard", async ({
    openApp,
    team,
}) => {
    const { campaign, manager, volunteer } = team;
    const page = await openApp({ account: volunteer, campaign });
    await openTab(page, "Matches");

    const rolePath = `/campaigns/${campaign.id}/members/${volunteer.user.id}/role`;
    await manager.sendRequest("PUT", rolePath, { role: "manager" });

    await expect(page.getByRole("tab", { name: "Volunteers" })).toBeVisible();
    await expect(getButton(page, "0 Supporters")).toBeVisible();
});

test("the only manager can leave after promoting a member", async ({ openApp, team }) => {
    const page = await openApp({ account: team.manager, campaign: team.campaign });
    await openCampaignSettings(page);

    await getButton(page, "Leave campaign").click();
    await getButton(page, "See members").click();
    await pressRow(page, "Priya Nair");
    await getButton(page, "Make manager").click();
    await getButton(page, "Promote").click();
    await expect(page.getByRole("button", { name: /^Priya Nair Joined/ })).toContainText("Manager");
    await getButton(page, "Back").click();
    await getButton(page, "Leave campaign").click();
    await getButton(page, "Leave").click();

    await expect(getText(page, "No campaigns yet")).toBeVisible();
    expect(await listCampaigns(team.volunteer)).toMatchObject([{ role: "manager" }]);
});

test("a manager deletes a campaign by typing its name", async ({ openApp, team }) => {
    const page = await openApp({ account: team.manager, campaign: team.campaign });
    await openCampaignSettings(page);

    await getButton(page, "Delete campaign").click();
    await getField(page, "Campaign name").fill("Ward 4");
    await getButton(page, "Delete for everyone").click();

    await expect(getText(page, "No campaigns yet")).toBeVisible();
    expect(await listCampaigns(team.volunteer)).toEqual([]);
});

test("a new election starts from the voters of a closed one", async ({ openApp, team }) => {
    await team.importVoters([{ firstName: "Elena", lastName: "Ruiz", supportLevel: "4" }]);
    const page = await openApp({ account: team.manager, campaign: team.campaign });
    await openElections(page);
    await pressRow(page, "General election");
    await page.getByRole("radio", { name: "Closed" }).click();
    await getButton(page, "Save").click();
    await getButton(page, "Close election").click();

    await getButton(page, "New election").click();
    await fillElection(page, { name: "Runoff", electionDate: "2040-12-04" });
    await getButton(page, "Copy voters from").click();
    await page.getByRole("radio", { name: "General election" }).click();
    await getButton(page, "Add election").click();

    await expect(page.getByRole("button", { name: "Runoff" })).toContainText("Active");
    const [{ elections }] = await listCampaigns(team.manager);
    const voterPage = await team.manager.sendRequest(
        "GET",
        `/voters?electionId=${elections[1].id}`,
    );
    expect(voterPage.items).toMatchObject([{ lastName: "Ruiz", supportLevel: 4 }]);
});
