const { addDays, format } = require("date-fns");
const Papa = require("papaparse");
const { createAccount } = require("./accounts");

/** Creates, through the API, a campaign with an active election, a manager and a volunteer. */
const createTeam = async () => {
    const manager = await createAccount("Dana Kim");
    const campaign = await manager.sendRequest("POST", "/campaigns", {
        name: "Ward 4",
        regionCode: "US",
        timeZone: "America/New_York",
    });
    const election = await manager.sendRequest("POST", "/elections", {
        campaignId: campaign.id,
        name: "General election",
        electionDate: format(addDays(new Date(), 18), "yyyy-MM-dd"),
        status: "active",
    });

    const addVolunteer = async (displayName) => {
        const account = await createAccount(displayName);
        await account.sendRequest("POST", "/campaigns/join", { inviteCode: campaign.inviteCode });
        return account;
    };

    /** Imports `rows`, whose keys are import fields. Returns the first 200 voters by name. */
    const importVoters = async (rows) => {
        const columns = [...new Set(rows.flatMap(Object.keys))];
        const columnMapping = Object.fromEntries(columns.map((name, index) => [name, [index]]));
        const importOptions = { delimiter: ",", headerRowIndex: 0, columnMapping };
        const form = new FormData();
        form.append("file", new Blob([Papa.unparse(rows, { columns })]), "voters.csv");
        form.append("electionId", election.id);
        form.append("importOptions", JSON.stringify(importOptions));
        await manager.sendRequest("POST", "/voters/import", form);
        const page = await manager.sendRequest(
            "GET",
            `/voters?electionId=${election.id}&limit=200`,
        );
        return page.items;
    };

    const volunteer = await addVolunteer("Priya Nair");
    return { campaign, election, manager, volunteer, addVolunteer, importVoters };
};

module.exports = { createTeam };
