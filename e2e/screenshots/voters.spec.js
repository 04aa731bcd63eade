const { subDays } = require("date-fns");
const { SERVER_URL } = require("../support/addresses");
const { test, expect } = require("../support/fixtures");
const { getButton, getField, getText, openTab } = require("../support/locators");
const { captureScreen } = require("../support/screenshots");
const {
    VOTER_ROWS,
    claimAndLogOutreach,
    getVoterRow,
    getVoterSearch,
    openVoterList,
    selectMenuItem,
} = require("../support/voters");

const LONG_ROW = {
    firstName: "Maximiliana Guadalupe",
    lastName: "Aristizábal-Featherstonehaugh de la Cruz",
    addressLine: "12875 North Martin Luther King Jr Boulevard, Apartment 1204",
    city: "Washington",
    postalCode: "20011",
    precinct: "4-C",
    externalId: "DC0048213",
    supportLevel: "5",
};

const isListUrl = (url) => url.origin === SERVER_URL && url.pathname === "/voters";

const seedVoters = async ({ importVoters, addVolunteer, manager, volunteer }) => {
    const [grace, henry, noor, jose, mei, , walter, elena] = await importVoters([
        ...VOTER_ROWS,
        LONG_ROW,
    ]);
    const otherVolunteer = await addVolunteer("Tom Okafor");
    await claimAndLogOutreach(volunteer, grace, { result: "left_message" });
    await claimAndLogOutreach(volunteer, grace, {
        method: "door",
        supportLevel: 4,
        note: "Asked about the bus route. Call back Friday.",
    });
    await claimAndLogOutreach(volunteer, henry, { supportLevel: 3 });
    await claimAndLogOutreach(otherVolunteer, jose, { supportLevel: 2 });
    await claimAndLogOutreach(otherVolunteer, jose, {
        result: "wrong_number",
        note: "It's a bakery.",
    });
    await claimAndLogOutreach(volunteer, elena, { result: "wrong_number" });
    await manager.sendRequest("PATCH", `/voters/${noor.id}`, { isPriority: true });
    await manager.sendRequest("PATCH", `/voters/${mei.id}`, { hasVoted: true });
    await manager.sendRequest("PUT", `/voters/${walter.id}/do-not-contact`, { reason: "moved" });
};

const captureDetail = async (page, voterName, screenshotName) => {
    await getVoterRow(page, voterName).click();
    await expect(page.getByRole("heading", { name: voterName })).toBeVisible();
    await captureScreen(page, screenshotName);
    await getButton(page, "Back").click();
};

const captureSheet = async (page, buttonName, screenshotName) => {
    await getButton(page, buttonName).click();
    await captureScreen(page, screenshotName);
    await getButton(page, "Close").click();
};

test("voter list and filters", async ({ openApp, team }) => {
    await seedVoters(team);
    const page = await openVoterList(openApp, team, team.volunteer);
    await expect(getVoterRow(page, "Grace Abbott")).toBeVisible();
    await captureScreen(page, "voters-list-content");
    await captureSheet(page, "Precinct", "voters-list-precincts");
    await captureSheet(page, "Support", "voters-list-support");
    await getButton(page, "More filters").click();
    await page.getByRole("radio", { name: "Not voted" }).click();
    await captureScreen(page, "voters-list-filters");
    await getButton(page, "Done").click();
    await getVoterSearch(page).fill("Zielinski");
    await expect(getText(page, "No voters match")).toBeVisible();
    await captureScreen(page, "voters-list-no-results");
});

test("voter details", async ({ openApp, team }) => {
    await seedVoters(team);
    const page = await openVoterList(openApp, team, team.volunteer);
    await captureDetail(page, "Grace Abbott", "voters-detail-content");
    await captureDetail(page, "Maximiliana", "voters-detail-unclaimed");
    await captureDetail(page, "José Álvarez", "voters-detail-other-claim");
    await captureDetail(page, "Walter Baines", "voters-detail-do-not-contact");
    await page.context().setOffline(true);
    await captureScreen(page, "voters-list-offline");
    await captureDetail(page, "Henry Abbott", "voters-detail-offline");
});

test("voter detail without data", async ({ openApp, team }) => {
    const [voter] = await team.importVoters(VOTER_ROWS);
    const page = await openVoterList(openApp, team, team.volunteer);
    // The unanswered request shows the skeleton until it times out.
    await page.route(`${SERVER_URL}/voters/${voter.id}`, () => {});
    await getVoterRow(page, "Grace Abbott").click();
    await captureScreen(page, "voters-detail-loading");
    await expect(getText(page, "Couldn't load this voter")).toBeVisible();
    await captureScreen(page, "voters-detail-error");
});

test("voter list states and form", async ({ openApp, team }) => {
    const page = await openApp({ account: team.manager, campaign: team.campaign });
    const heldRoute = new Promise((resolve) => page.route(isListUrl, resolve, { times: 1 }));
    await openTab(page, "Voters");
    await captureScreen(page, "voters-list-loading");
    const error = { errorCode: "server_busy", message: "The server is busy. Try again shortly." };
    await (await heldRoute).fulfill({ status: 503, json: error });
    await captureScreen(page, "voters-list-error");
    await getButton(page, "Retry").click();
    await expect(getText(page, "No voters yet")).toBeVisible();
    await captureScreen(page, "voters-list-empty");
    await selectMenuItem(page, "Add a voter");
    await getField(page, "Last name").fill("Barlow");
    await getField(page, "Phone").fill("555-0177");
    await getButton(page, "Save").click();
    await captureScreen(page, "voters-form-error");
});

test("voter management", async ({ openApp, team }) => {
    await seedVoters(team);
    const page = await openVoterList(openApp, team, team.manager);
    await captureSheet(page, "More options", "voters-list-menu");
    await selectMenuItem(page, "Change everyone in this list");
    await captureScreen(page, "voters-bulk-actions");
    await getButton(page, "Delete voters").click();
    await captureScreen(page, "voters-bulk-confirmation");
    await getButton(page, "Cancel").click();
    await getVoterRow(page, "Noor Ahmadi").click();
    await expect(page.getByRole("heading", { name: "Noor Ahmadi" })).toBeVisible();
    await captureSheet(page, "More options", "voters-detail-menu");
    await getButton(page, "Back").click();
    await openTab(page, "Dashboard");
    await page.getByRole("button", { name: /Claimed/ }).click();
    await captureScreen(page, "voters-results-content");
});

test("voter review lists", async ({ openApp, team }) => {
    await seedVoters(team);
    const page = await openVoterList(openApp, team, team.manager);
    await selectMenuItem(page, "Review wrong numbers");
    await captureScreen(page, "voters-wrong-numbers-content");
    await getButton(page, "Back").click();
    await selectMenuItem(page, "Review stale claims");
    await captureScreen(page, "voters-stale-claims-empty");
});

test("stale claims", async ({ openApp, team }) => {
    await seedVoters(team);
    const page = await openVoterList(openApp, team, team.manager);
    // No request can backdate a claim, so the response is replaced.
    const claims = await team.manager.sendRequest(
        "GET",
        `/voters?electionId=${team.election.id}&claimStatus=claimed`,
    );
    const items = claims.items.map((voter, index) => ({
        ...voter,
        claimedAt: subDays(new Date(), 15 + index * 4),
        lastContactAt: null,
    }));
    await page.route(isListUrl, (route) => route.fulfill({ json: { ...claims, items } }));
    await selectMenuItem(page, "Review stale claims");
    await captureScreen(page, "voters-stale-claims-content");
});

test("voters of a closed election", async ({ openApp, team }) => {
    await seedVoters(team);
    const { manager, election } = team;
    await manager.sendRequest("PUT", `/elections/${election.id}`, {
        ...election,
        status: "closed",
    });
    const page = await openVoterList(openApp, team, team.volunteer);
    await captureScreen(page, "voters-list-read-only");
    await captureDetail(page, "Grace Abbott", "voters-detail-read-only");
});

test("empty wrong number list", async ({ openApp, team }) => {
    await team.importVoters([{ lastName: "Ruiz" }]);
    const page = await openApp({ account: team.manager, campaign: team.campaign });
    await openTab(page, "Voters");
    await selectMenuItem(page, "Review wrong numbers");
    await captureScreen(page, "voters-wrong-numbers-empty");
});
