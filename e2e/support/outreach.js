const { getButton, openTab } = require("./locators");
const { VOTER_ROWS, claimVoter, getVoterRow } = require("./voters");

/** Imports Elena Ruiz, claims her for the volunteer, and returns her. */
const addClaimedVoter = async (team) => {
    const [voter] = await team.importVoters(VOTER_ROWS.filter((row) => row.lastName === "Ruiz"));
    return claimVoter(team.volunteer, voter);
};

const openVoter = async (page, name) => {
    await openTab(page, "Voters");
    await getVoterRow(page, name).click();
};

const selectOptions = async (page, optionNames) => {
    for (const name of optionNames) {
        await page.getByRole("radio", { name, exact: true }).click();
    }
};

/** Logs an entry from the voter's screen. */
const logOutreach = async (page, optionNames) => {
    await getButton(page, "Log outreach").click();
    await selectOptions(page, optionNames);
    await getButton(page, "Save").click();
};

module.exports = { addClaimedVoter, openVoter, selectOptions, logOutreach };
