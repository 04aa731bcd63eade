const { test, expect } = require("../support/fixtures");
const { getButton, getText, openTab } = require("../support/locators");
const {
    dragHorizontally,
    openMatchesTab,
    setContactsPromptResult,
    startSync,
} = require("../support/matches");
const { claimVoter } = require("../support/voters");

const VOTER_ROW = { firstName: "Walter", lastName: "Baines", phone: "202.555.0143" };
const CONTACT = {
    id: "device-contact-1",
    displayName: "Coach Walt",
    lastName: "",
    phoneNumbers: ["+1 (202) 555-0143"],
};
const OTHER_CONTACT = {
    id: "device-contact-2",
    displayName: "Felix Brandt",
    lastName: "Brandt",
    phoneNumbers: ["202-555-0116"],
};
const SWIPE_DISTANCE = 180;

const openWithContacts = ({ openApp, team }) =>
    openMatchesTab({ openApp, team, contacts: [CONTACT, OTHER_CONTACT] });

const syncOneMatch = async ({ openApp, team }) => {
    const [voter] = await team.importVoters([VOTER_ROW]);
    const page = await openWithContacts({ openApp, team });
    await startSync(page);
    await expect(getText(page, CONTACT.displayName)).toBeVisible();
    return { page, voter };
};

const getClaimHolderId = async (team, voter) =>
    (await team.manager.sendRequest("GET", `/voters/${voter.id}`)).claimedBy;

/** Returns an array that receives the URL, headers and body of each later request, as text. */
const recordRequests = (page) => {
    const requestTexts = [];
    page.on("request", (request) =>
        requestTexts.push(JSON.stringify([request.url(), request.headers(), request.postData()])),
    );
    return requestTexts;
};

test("acceptance 8: a number in another format matches, and confirming claims the voter", async ({
    openApp,
    team,
}) => {
    const { page, voter } = await syncOneMatch({ openApp, team });
    await expect(page.getByRole("radio", { name: "To review 1" })).toBeChecked();
    await expect(getText(page, "Phone")).toBeVisible();

    await getButton(page, "Confirm and claim").click();

    await expect(getText(page, "You claimed Walter Baines")).toBeVisible();
    expect(await getClaimHolderId(team, voter)).toBe(team.volunteer.user.id);
});

test("acceptance 9: a denied permission shows the explanation and sends no request", async ({
    openApp,
    team,
}) => {
    const page = await openWithContacts({ openApp, team });
    await setContactsPromptResult(page, "denied");
    const requestTexts = recordRequests(page);

    await startSync(page);
    await expect(getText(page, "Contacts access is off")).toBeVisible();
    await getButton(page, "Open settings").click();

    expect(await page.evaluate(() => window.devServices.links.settingsOpenCount)).toBe(1);
    expect(requestTexts.join()).not.toContain("/matches/lookup");
});

test("no request of a sync contains a contact's name, ID or number", async ({ openApp, team }) => {
    await team.importVoters([VOTER_ROW]);
    const page = await openWithContacts({ openApp, team });
    const requestTexts = recordRequests(page);

    await startSync(page);
    await getButton(page, "Confirm and claim").click();
    await expect(getText(page, "All caught up")).toBeVisible();

    expect(requestTexts.join()).toContain("phoneHashes");
    expect(requestTexts.join()).not.toMatch(/Coach|Felix|Brandt|device-contact|555\D?01(43|16)/);
});

test("the dashboard's matches tile opens a list with the same total", async ({ openApp, team }) => {
    const { page } = await syncOneMatch({ openApp, team });
    await page.getByRole("radio", { name: "Dismissed" }).click();
    await openTab(page, "Dashboard");

    await getButton(page, "1 Matches to review").click();

    await expect(page.getByRole("radio", { name: "To review 1" })).toBeChecked();
});

test("a swipe to the right confirms the match", async ({ openApp, team }) => {
    const { page } = await syncOneMatch({ openApp, team });

    await dragHorizontally(page, getText(page, CONTACT.displayName), SWIPE_DISTANCE);
    await page.mouse.up();

    await expect(page.getByRole("radio", { name: "Confirmed 1" })).toBeVisible();
});

test("a swipe to the left dismisses the match", async ({ openApp, team }) => {
    const { page } = await syncOneMatch({ openApp, team });

    await dragHorizontally(page, getText(page, CONTACT.displayName), -SWIPE_DISTANCE);
    await page.mouse.up();

    await expect(page.getByRole("radio", { name: "Dismissed 1" })).toBeVisible();
});

test("a dismissed match can be restored after another sync", async ({ openApp, team }) => {
    const { page } = await syncOneMatch({ openApp, team });
    await getButton(page, "Dismiss").click();
    await expect(getText(page, "Match dismissed")).toBeVisible();
    await startSync(page);
    await expect(getText(page, "Checked 2 contacts")).toBeVisible();

    await page.getByRole("radio", { name: "Dismissed 1" }).click();
    await getButton(page, "Restore").click();

    await expect(page.getByRole("radio", { name: "To review 1" })).toBeVisible();
});

test("a match stays suggested when another member holds the claim", async ({ openApp, team }) => {
    const { page, voter } = await syncOneMatch({ openApp, team });
    await claimVoter(team.manager, voter);

    await getButton(page, "Confirm and claim").click();

    await expect(getText(page, "Already claimed by another volunteer")).toBeVisible();
    await expect(page.getByRole("radio", { name: "To review 1" })).toBeVisible();
});

test("Remove synced data deletes the matches and keeps the claim", async ({ openApp, team }) => {
    const { page, voter } = await syncOneMatch({ openApp, team });
    await getButton(page, "Confirm and claim").click();
    await expect(getText(page, "All caught up")).toBeVisible();

    await getButton(page, "More options").click();
    await getButton(page, "Remove synced data").click();
    await getButton(page, "Remove").click();

    await expect(getText(page, "Nobody is messaged")).toBeVisible();
    expect(await getClaimHolderId(team, voter)).toBe(team.volunteer.user.id);
});

test("the next foreground after an import notifies of the new match", async ({ openApp, team }) => {
    const { page } = await syncOneMatch({ openApp, team });
    await page.evaluate(() => window.devServices.appState.setState("background"));
    await team.importVoters([{ firstName: "Felix", lastName: "Brandt", phone: "2025550116" }]);

    await page.evaluate(() => window.devServices.appState.setState("active"));

    await expect(getText(page, "Name and phone")).toBeVisible();
    const { items } = await team.volunteer.sendRequest("GET", "/notifications");
    expect(items.map(({ type }) => type)).toEqual(["match_found"]);
});
