const { getButton, openTab } = require("./locators");

const setContacts = (page, contacts) =>
    page.evaluate((addressBook) => window.devServices.contacts.setContacts(addressBook), contacts);

/** Sets the answer that the user gives to the system's contacts prompt. */
const setContactsPromptResult = (page, permission) =>
    page.evaluate((value) => window.devServices.contacts.setRequestResult(value), permission);

/** Opens the volunteer's Matches tab. Without `contacts`, the phone has the demo address book. */
const openMatchesTab = async ({ openApp, team, contacts }) => {
    const page = await openApp({ account: team.volunteer, campaign: team.campaign });
    if (contacts) {
        await setContacts(page, contacts);
    }
    await openTab(page, "Matches");
    return page;
};

const startSync = (page) => getButton(page, "Sync contacts").click();

/** Presses on `locator` and moves `distance` points to the right. The caller releases the mouse. */
const dragHorizontally = async (page, locator, distance) => {
    const { y, height } = await locator.boundingBox();
    const startX = page.viewportSize().width / 2 - distance / 2;
    await page.mouse.move(startX, y + height / 2);
    await page.mouse.down();
    await page.mouse.move(startX + distance, y + height / 2, { steps: 12 });
};

module.exports = { setContactsPromptResult, openMatchesTab, startSync, dragHorizontally };
