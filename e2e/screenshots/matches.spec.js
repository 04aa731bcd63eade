const { SERVER_URL } = require("../support/addresses");
const { test, expect } = require("../support/fixtures");
const { getButton, getText, openTab } = require("../support/locators");
const {
    dragHorizontally,
    openMatchesTab,
    setContactsPromptResult,
    startSync,
} = require("../support/matches");
const { captureScreen } = require("../support/screenshots");

// The numbers are those of the first demo contacts.
const VOTER_ROWS = [
    ["Noor", "Ahmadi", "310 Birch Ave"],
    ["Walter", "Baines", "1450 Elm St"],
    ["Omar", "Bashir", "9 Fir Ln"],
    ["LUCIA", "FERNANDEZ", "77 CEDAR CT APT 12"],
].map(([firstName, lastName, addressLine], index) => ({
    firstName,
    lastName,
    addressLine,
    phone: `202555010${index + 1}`,
}));

const waitForToastToHide = (page) => expect(page.getByRole("alert")).toHaveCount(0);

const syncContacts = async (page) => {
    await startSync(page);
    await expect(page.getByText(/checked today/)).toBeVisible();
    await waitForToastToHide(page);
};

test("first visit", async ({ openApp, team }) => {
    const page = await openMatchesTab({ openApp, team });
    await expect(getText(page, "Nobody is messaged")).toBeVisible();
    await captureScreen(page, "matches-intro-content");

    await page.route(`${SERVER_URL}/matches/lookup`, () => {});
    await startSync(page);
    await captureScreen(page, "matches-intro-syncing");
});

test("denied permission", async ({ openApp, team }) => {
    const page = await openMatchesTab({ openApp, team });
    await setContactsPromptResult(page, "denied");
    await startSync(page);
    await captureScreen(page, "matches-intro-denied");
});

test("review", async ({ openApp, team }) => {
    const [priorityVoter, , claimedVoter] = await team.importVoters(VOTER_ROWS);
    await team.manager.sendRequest("PATCH", `/voters/${priorityVoter.id}`, { isPriority: true });
    await team.manager.sendRequest("POST", `/voters/${claimedVoter.id}/claim`);
    const page = await openMatchesTab({ openApp, team });
    await syncContacts(page);
    await captureScreen(page, "matches-list-suggested");

    await dragHorizontally(page, getText(page, "Noor Ahmadi").first(), 130);
    await captureScreen(page, "matches-list-swiping");
    await page.mouse.up();
    await expect(page.getByRole("radio", { name: "Confirmed 1" })).toBeVisible();
    await getButton(page, "Dismiss").first().click();
    await page.getByRole("radio", { name: "Dismissed 1" }).click();
    await waitForToastToHide(page);
    await captureScreen(page, "matches-list-dismissed");
    await page.getByRole("radio", { name: "Confirmed 1" }).click();
    await captureScreen(page, "matches-list-confirmed");

    await getButton(page, "More options").click();
    await captureScreen(page, "matches-list-menu");
    await getButton(page, "Remove synced data").click();
    await captureScreen(page, "matches-list-removal");
});

test("notices", async ({ openApp, team }) => {
    const lastName = "Featherstonehaugh-Montgomery";
    const firstName = "Alexandria Wilhelmina Josephine";
    await team.importVoters([{ ...VOTER_ROWS[0], firstName, lastName }]);
    const contact = {
        id: "contact-1",
        displayName: `${firstName} ${lastName}`,
        lastName,
        phoneNumbers: [VOTER_ROWS[0].phone],
    };
    const page = await openMatchesTab({ openApp, team, contacts: [contact] });
    await setContactsPromptResult(page, "limited");
    await syncContacts(page);
    await captureScreen(page, "matches-list-limited");

    await getButton(page, "More options").click();
    await getButton(page, "Turn off contact sync").click();
    await page.context().setOffline(true);
    await captureScreen(page, "matches-list-offline");
});

test("another phone, then a closed election", async ({ openApp, team }) => {
    await team.importVoters(VOTER_ROWS);
    await syncContacts(await openMatchesTab({ openApp, team }));
    const page = await openMatchesTab({ openApp, team });
    await expect(getButton(page, "Dismiss").first()).toBeVisible();
    await captureScreen(page, "matches-list-without-names");

    const { id, name, electionDate } = team.election;
    await team.manager.sendRequest("PUT", `/elections/${id}`, {
        name,
        electionDate,
        status: "closed",
    });
    await expect(getButton(page, "Dismiss")).toHaveCount(0);
    await captureScreen(page, "matches-list-closed");
});

test("voter list without phone numbers", async ({ openApp, team }) => {
    await team.importVoters([{ firstName: "Noor", lastName: "Ahmadi" }]);
    const page = await openMatchesTab({ openApp, team });
    await syncContacts(page);
    await captureScreen(page, "matches-list-no-phones");
});

test("every match reviewed", async ({ openApp, team }) => {
    await team.importVoters(VOTER_ROWS.slice(0, 1));
    const page = await openMatchesTab({ openApp, team });
    await startSync(page);
    await getButton(page, "Confirm and claim").click();
    await expect(getText(page, "All caught up")).toBeVisible();
    await captureScreen(page, "matches-list-empty");
});

test("loading and error", async ({ openApp, team }) => {
    const page = await openApp({ account: team.volunteer, campaign: team.campaign });
    await page.route(`${SERVER_URL}/matches/summary*`, () => {});
    await openTab(page, "Matches");
    await captureScreen(page, "matches-list-loading");

    await expect(getText(page, "Couldn't load matches")).toBeVisible();
    await captureScreen(page, "matches-list-error");
});
