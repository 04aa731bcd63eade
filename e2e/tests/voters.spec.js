const { test, expect } = require("../support/fixtures");
const { getButton, getField, getText } = require("../support/locators");
const { waitForPrefetch } = require("../support/offline");
const {
    VOTER_ROWS,
    claimAndLogOutreach,
    claimVoter,
    getVoterRow,
    getVoterSearch,
    openVoterList,
    selectMenuItem,
} = require("../support/voters");

test("acceptance 5: one of two simultaneous claims succeeds", async ({ openApp, team }) => {
    await team.importVoters(VOTER_ROWS);
    const accounts = [team.volunteer, await team.addVolunteer("Tom Okafor")];
    const pages = await Promise.all(
        accounts.map((account) => openVoterList(openApp, team, account)),
    );
    // Both requests are held until both users have pressed, and then reach the server together.
    const heldRoutes = [];
    for (const page of pages) {
        await page.route("**/voters/*/claim", (route) => heldRoutes.push(route));
        await getVoterRow(page, "Grace Abbott").click();
        await getButton(page, "Claim").click();
    }
    await expect.poll(() => heldRoutes.length).toBe(2);

    await Promise.all(heldRoutes.map((route) => route.continue()));

    const outcomes = await Promise.all(
        pages.map((page) => getText(page, /^(Claimed by you|Already claimed.*)$/).textContent()),
    );
    expect(outcomes.sort()).toEqual(["Already claimed by another volunteer", "Claimed by you"]);
});

test("a search combines with a precinct filter", async ({ openApp, team }) => {
    await team.importVoters(VOTER_ROWS);
    const page = await openVoterList(openApp, team, team.volunteer);

    await getButton(page, "Precinct").click();
    await page.getByRole("checkbox", { name: "4-B" }).click();
    await getButton(page, "Done").click();
    await getVoterSearch(page).fill("a");

    await expect(getText(page, "1 in General election")).toBeVisible();
    await expect(getVoterRow(page, "Noor Ahmadi")).toBeVisible();
});

test("a call claims the voter and ends in a logged entry", async ({ openApp, team }) => {
    await team.importVoters(VOTER_ROWS);
    const page = await openVoterList(openApp, team, team.volunteer);
    await getVoterRow(page, "Grace Abbott").click();

    await getButton(page, "Call").click();
    await getButton(page, "Claim and call").click();
    await expect(page.getByRole("radio", { name: "Call" })).toBeChecked();
    await page.getByRole("radio", { name: "Left message" }).click();
    await getButton(page, "Save").click();

    await expect(getText(page, "Claimed by you")).toBeVisible();
    await expect(getText(page, "Left message")).toBeVisible();
    expect(await page.evaluate(() => window.devServices.phone.calls)).toEqual(["+12025550140"]);
});

test("the offline list searches the saved voters", async ({ openApp, team }) => {
    const voters = await team.importVoters(VOTER_ROWS);
    for (const voter of voters.slice(2, 4)) {
        await claimVoter(team.volunteer, voter);
    }
    const page = await openVoterList(openApp, team, team.volunteer);
    await expect(getText(page, "7 in General election")).toBeVisible();
    await waitForPrefetch(page);

    await page.context().setOffline(true);
    await expect(getText(page, "2 saved in General election")).toBeVisible();
    await getVoterSearch(page).fill("(202) 555-0143");

    await expect(getText(page, "1 saved in General election")).toBeVisible();
    await expect(getVoterRow(page, "José Álvarez")).toBeVisible();
});

test("scrolling loads the next page", async ({ openApp, team }) => {
    await team.importVoters(
        Array.from({ length: 60 }, (_, index) => ({
            firstName: "Ida",
            lastName: `Becker ${index + 10}`,
        })),
    );
    const page = await openVoterList(openApp, team, team.volunteer);
    await getVoterRow(page, "Ida Becker 10").hover();

    await expect(async () => {
        await page.mouse.wheel(0, 5000);
        await expect(getVoterRow(page, "Ida Becker 69")).toBeVisible({ timeout: 500 });
    }).toPass();
});

test("a manager adds and then edits a voter", async ({ openApp, team }) => {
    const page = await openVoterList(openApp, team, team.manager);

    await selectMenuItem(page, "Add a voter");
    await getField(page, "Last name").fill("Barlow");
    await getField(page, "Phone").fill("202.555.0177");
    await getButton(page, "Save").click();
    await expect(getText(page, "(202) 555-0177")).toBeVisible();
    await selectMenuItem(page, "Edit voter");
    await getField(page, "First name").fill("Ruth");
    await getButton(page, "Save").click();
    await getButton(page, "Back").click();

    await expect(getVoterRow(page, "Ruth Barlow")).toBeVisible();
});

test("a bulk deletion shows its count and keeps a claimed voter", async ({ openApp, team }) => {
    const [voter] = await team.importVoters(VOTER_ROWS);
    await claimVoter(team.volunteer, voter);
    const page = await openVoterList(openApp, team, team.manager);

    await selectMenuItem(page, "Change everyone in this list");
    await getButton(page, "Delete voters").click();
    await getButton(
        page.getByRole("dialog", { name: "Delete 6 voters?" }),
        "Delete voters",
    ).click();

    await expect(getText(page, "1 in General election")).toBeVisible();
    await expect(getVoterRow(page, "Grace Abbott")).toBeVisible();
});

test("do not contact disables Call", async ({ openApp, team }) => {
    await team.importVoters(VOTER_ROWS);
    const page = await openVoterList(openApp, team, team.volunteer);
    await getVoterRow(page, "Grace Abbott").click();

    await selectMenuItem(page, "Do not contact");
    await page.getByRole("radio", { name: "Asked us to stop" }).click();
    await getButton(page, "Stop contacting").click();

    await expect(getText(page, "Do not contact: asked us to stop.")).toBeVisible();
    await expect(getButton(page, "Call")).toBeDisabled();
});

test("a manager confirms a reported wrong number", async ({ openApp, team }) => {
    const [voter] = await team.importVoters(VOTER_ROWS);
    await claimAndLogOutreach(team.volunteer, voter, { result: "wrong_number" });
    const page = await openVoterList(openApp, team, team.manager);

    await selectMenuItem(page, "Review wrong numbers");
    await getButton(page, "Remove (202) 555-0140").click();
    await getButton(page, "Remove number").click();

    await expect(getText(page, "No wrong numbers to review")).toBeVisible();
    expect((await team.manager.sendRequest("GET", `/voters/${voter.id}`)).phoneE164).toBeNull();
});
