const { getButton, getField, openTab } = require("./locators");

/** Presses the row whose accessible name contains `text`. */
const pressRow = (page, text) => page.getByRole("button", { name: text }).click();

const openCampaignSettings = async (page) => {
    await openTab(page, "Settings");
    await pressRow(page, "Campaign settings");
};

const openElections = async (page) => {
    await openCampaignSettings(page);
    await pressRow(page, /^Elections/);
};

const openMember = async (page, displayName) => {
    await openTab(page, "Volunteers");
    await pressRow(page, displayName);
};

const submitInviteCode = async (page, inviteCode) => {
    await getButton(page, "Join with code").click();
    await getField(page, "Invite code").fill(inviteCode);
    await getButton(page, "Join campaign").click();
};

const fillElection = async (page, { name, electionDate }) => {
    await getField(page, "Election name").fill(name);
    await getButton(page, "Election day").click();
    await getField(page, "Date").fill(electionDate);
    await getButton(page, "OK").click();
};

module.exports = {
    pressRow,
    openCampaignSettings,
    openElections,
    openMember,
    submitInviteCode,
    fillElection,
};
