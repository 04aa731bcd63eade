const { getButton, openTab } = require("./locators");

/** Imports Elena Ruiz, claims her for the volunteer, and returns her. */
const addClaimedVoter = async (team) => {
    const [voter] = await team.importVoters([
        {
            firstName: "Elena",
            lastName: "Ruiz",
            addressLine: "41 Alder St, Apt 2",
            precinct: "4-A",
            phone: "202-555-0143",
        },
    ]);
    return team.volunteer.sendRequest("POST", `/voters/${voter.id}/claim`);
};

const openVoter = async (page, name) => {
    await openTab(page, "Voters");
    await page.getByRole("button", { name }).click();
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
