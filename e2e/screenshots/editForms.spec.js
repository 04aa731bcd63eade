const { test } = require("../support/fixtures");
const { getButton, openTab } = require("../support/locators");
const { captureScreen } = require("../support/screenshots");

test("edit forms of an election, a task and a voter", async ({ openApp, team }) => {
    const [voter] = await team.importVoters([
        { firstName: "Elena", lastName: "Ruiz", addressLine: "41 Alder St", phone: "2025550143" },
    ]);
    await team.manager.sendRequest("POST", "/tasks", {
        electionId: team.election.id,
        title: "Knock Alder Street",
        type: "canvass",
        assigneeIds: [team.volunteer.user.id],
        voterIds: [voter.id],
    });
    const page = await openApp({ account: team.manager, campaign: team.campaign });

    await getButton(page, "Elections").click();
    await getButton(page, /^General election/).click();
    await captureScreen(page, "elections-form-edit");
    await page.reload();

    await openTab(page, "Tasks");
    await getButton(page, /^Knock Alder Street/).click();
    await getButton(page, "Edit task").click();
    await captureScreen(page, "tasks-form-edit");
    await page.reload();

    await openTab(page, "Voters");
    await getButton(page, /^Elena Ruiz/).click();
    await getButton(page, "More options").click();
    await getButton(page, "Edit voter").click();
    await captureScreen(page, "voters-form-edit");
});
