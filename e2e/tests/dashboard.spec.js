const { createAccount, submitSignUp } = require("../support/accounts");
const { fillElection, pressRow, submitInviteCode } = require("../support/campaigns");
const { prepareDemo } = require("../support/demo");
const { expect, test } = require("../support/fixtures");
const { chooseFile, getFixturePath } = require("../support/imports");
const { getButton, getField, getText, openTab } = require("../support/locators");
const { logOutreach, openVoter, selectOptions } = require("../support/outreach");
const { findSeriousViolations } = require("../support/screenshots");
const { createTask } = require("../support/tasks");
const { VOTER_ROWS, postOutreach } = require("../support/voters");

const INVITE_CODE_PATTERN = /^[A-HJ-NP-Z2-9]{6}$/;
const MANAGER_TILE_LABELS = ["Voters", "Claimed", "Supporters", "Open tasks", "Overdue", "Done"];
const VOLUNTEER_TILE_LABELS = ["Open tasks", "Claimed voters", "Outreach this week"];

const createCampaign = async (page) => {
    await getButton(page, "Create campaign").click();
    await getField(page, "Campaign name").fill("Ward 4");
    await getButton(page, "Create").click();
};

test("acceptance 1: a new campaign shows zeros, the manager role and an invite code", async ({
    openApp,
}) => {
    const page = await openApp();
    await submitSignUp(page, "Dana Kim");

    await createCampaign(page);

    for (const label of MANAGER_TILE_LABELS) {
        await expect(getField(page, `0 ${label}`)).toBeVisible();
    }
    await expect(getText(page, "Manager")).toBeVisible();
    await expect(getText(page, INVITE_CODE_PATTERN)).toBeVisible();
});

test("a volunteer's outreach to an imported voter appears on the open manager dashboard", async ({
    openApp,
}) => {
    const managerPage = await openApp({ account: await createAccount("Dana Kim") });
    await createCampaign(managerPage);
    await pressRow(managerPage, "Add an election");
    await fillElection(managerPage, { name: "General election", electionDate: "2030-11-05" });
    await getButton(managerPage, "Add election").click();
    await pressRow(managerPage, "Import your voter list");
    await chooseFile(managerPage, getFixturePath("north_carolina.txt"));
    await getButton(managerPage, "Import").click();
    await getButton(managerPage, "View voters").click();
    await openTab(managerPage, "Dashboard");
    const inviteCode = await getText(managerPage, INVITE_CODE_PATTERN).textContent();

    const volunteerPage = await openApp({ account: await createAccount("Priya Nair") });
    await submitInviteCode(volunteerPage, inviteCode);
    await openVoter(volunteerPage, "José Muñoz");
    await getButton(volunteerPage, "Claim").click();
    await logOutreach(volunteerPage, ["Door", "Reached", "5 Strong support"]);

    await expect(getText(managerPage, "1 contacted")).toBeVisible();
    await expect(getButton(managerPage, "1 Claimed")).toBeVisible();
    await expect(getButton(managerPage, "1 Supporters")).toBeVisible();
});

test("the server accepts a follow-up call from Up next after its task is done", async ({
    openApp,
    team,
}) => {
    const { campaign, volunteer } = team;
    const [voter] = await team.importVoters(VOTER_ROWS);
    const task = await createTask(team);
    const today = new Date().toLocaleDateString("en-CA", { timeZone: campaign.timeZone });
    await postOutreach(volunteer, voter, { taskId: task.id, followUpDate: today });
    await volunteer.sendRequest("POST", `/tasks/${task.id}/done`);
    const page = await openApp({ account: volunteer, campaign });

    await getButton(page, "Call").click();
    await getButton(page, "Claim and call").click();
    await selectOptions(page, ["Reached"]);
    await getButton(page, "Save").click();

    await expect
        .poll(() => volunteer.sendRequest("GET", `/voters/${voter.id}`))
        .toMatchObject({ contactCount: 2 });
});

test.describe("demo campaign", () => {
    // The tests share the demo campaign, which only one of them may seed.
    test.describe.configure({ mode: "default" });

    for (const [role, tileLabels] of [
        ["manager", MANAGER_TILE_LABELS],
        ["volunteer", VOLUNTEER_TILE_LABELS],
    ]) {
        test(`each ${role} tile opens a list with the same total`, async ({ openApp }) => {
            const page = await openApp(await prepareDemo(role));

            for (const label of tileLabels) {
                const tile = getButton(page, new RegExp(`^[\\d,]+ ${label}$`));
                const [count] = (await tile.getAttribute("aria-label")).split(" ");
                await tile.click();
                await expect(
                    getText(page, new RegExp(`^${count} (in|tasks?|voters?|entr)`)),
                ).toBeVisible();
                await getButton(page, "Back").click();
            }
        });

        test(`the ${role} tabs have no serious axe violation`, async ({ openApp }) => {
            const page = await openApp(await prepareDemo(role));

            for (const tab of await page.getByRole("tab").all()) {
                await tab.click();
                await expect(page.getByRole("progressbar", { name: "Loading" })).toHaveCount(0);
                expect(await findSeriousViolations(page)).toEqual([]);
            }
        });
    }
});
