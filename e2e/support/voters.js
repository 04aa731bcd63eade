const { randomUUID } = require("node:crypto");
const { getButton, openTab } = require("./locators");

const VOTER_ROWS = [
    ["Grace", "Abbott", "12 Alder St", "4-A"],
    ["Henry", "Abbott", "12 Alder St", "4-A"],
    ["Noor", "Ahmadi", "310 Birch Ave", "4-B"],
    ["José", "Álvarez", "88 Cedar Ct", "4-A"],
    ["MEI", "ANDERSON", "7 DOVER RD", "4-C"],
    ["Walter", "Baines", "1450 Elm St", "4-B"],
    ["Elena", "Ruiz", "41 Alder St, Apt 2", "4-A"],
].map(([firstName, lastName, addressLine, precinct], index) => ({
    firstName,
    lastName,
    addressLine,
    precinct,
    phone: `202-555-014${index}`,
}));

const getVoterRow = (page, name) => page.getByRole("button", { name: new RegExp(`^${name}`) });

const getVoterSearch = (page) => page.getByRole("searchbox", { name: "Name, address or phone" });

/** Opens the app as `account` on the Voters tab. */
const openVoterList = async (openApp, team, account) => {
    const page = await openApp({ account, campaign: team.campaign });
    await openTab(page, "Voters");
    return page;
};

const selectMenuItem = async (page, title) => {
    await getButton(page, "More options").click();
    await getButton(page.getByRole("dialog"), title).click();
};

/** Logs an entry through the API. */
const postOutreach = (account, voter, entry) =>
    account.sendRequest("POST", "/outreach", {
        clientId: randomUUID(),
        voterId: voter.id,
        method: "call",
        result: "reached",
        occurredAt: new Date().toISOString(),
        ...entry,
    });

const claimVoter = (account, voter) => account.sendRequest("POST", `/voters/${voter.id}/claim`);

const claimAndLogOutreach = async (account, voter, entry) => {
    await claimVoter(account, voter);
    await postOutreach(account, voter, entry);
};

module.exports = {
    VOTER_ROWS,
    claimAndLogOutreach,
    claimVoter,
    getVoterRow,
    getVoterSearch,
    openVoterList,
    postOutreach,
    selectMenuItem,
};
