const fs = require("node:fs");
const expectedResults = require("../../dev/fixtures/voter_files/expected.json");
const { test, expect } = require("../support/fixtures");
const {
    buildCsvFile,
    chooseFile,
    getFixturePath,
    openVoterMenuItem,
} = require("../support/imports");
const { getButton, getText } = require("../support/locators");

const FIELD_LABELS = {
    externalId: "Voter ID",
    firstName: "First name",
    lastName: "Last name",
    phone: "Phone",
    phoneAreaCode: "Area code",
    addressLine: "Address",
    precinct: "Precinct",
};
const MULTIPLE_COLUMN_FIELDS = ["phone", "addressLine"];

const openImport = async (openApp, team, file, menuItem = "Import voters") => {
    const page = await openApp({ account: team.manager, campaign: team.campaign });
    await openVoterMenuItem(page, menuItem);
    await chooseFile(page, file);
    return page;
};

const applyManualOptions = async (page, { columnMapping = {}, isSupportScaleReversed } = {}) => {
    for (const [field, columnIndexes] of Object.entries(columnMapping)) {
        await getButton(page, `${FIELD_LABELS[field]}: Not imported`).click();
        for (const columnName of columnIndexes.map((index) => `Column ${index + 1}`)) {
            await page.getByRole("searchbox", { name: "Search columns" }).fill(columnName);
            await page.getByRole("dialog").getByText(columnName, { exact: true }).click();
        }
        if (MULTIPLE_COLUMN_FIELDS.includes(field)) {
            await getButton(page, "Done").click();
        }
    }
    if (isSupportScaleReversed) {
        await page.getByRole("radio", { name: "1 is strong support" }).click();
    }
};

const listVoterDetails = async ({ manager, election }) => {
    const { items } = await manager.sendRequest("GET", `/voters?electionId=${election.id}`);
    return Promise.all(items.map(({ id }) => manager.sendRequest("GET", `/voters/${id}`)));
};

test("acceptance 3: a file with a row without a last name imports two voters", async ({
    openApp,
    team,
}) => {
    const page = await openImport(openApp, team, getFixturePath("three_rows.csv"));

    await getButton(page, "Import").click();

    await expect(getText(page, "Imported 2, skipped 1")).toBeVisible();
    await expect(getText(page, "(missing name)")).toBeVisible();
    await getButton(page, "View voters").click();
    await expect(getText(page, "Grace Abbott")).toBeVisible();
    await expect(getText(page, "Noor Ahmadi")).toBeVisible();
});

for (const [fileName, expected] of Object.entries(expectedResults)) {
    test(`${fileName} gives its expected result`, async ({ openApp, team }) => {
        const { manualOptions, voters = [], skippedCount, errorRowNumber } = expected;
        const page = await openImport(openApp, team, getFixturePath(fileName));
        await applyManualOptions(page, manualOptions);

        await getButton(page, "Import").click();

        const message = errorRowNumber
            ? new RegExp(`^Row ${errorRowNumber} has`)
            : `Imported ${voters.length}, skipped ${skippedCount}`;
        await expect(getText(page, message)).toBeVisible();
        const storedVoters = await listVoterDetails(team);
        expect(storedVoters).toHaveLength(voters.length);
        for (const voter of voters) {
            expect(storedVoters).toContainEqual(expect.objectContaining(voter));
        }
    });
}

test("a voted file marks the voters that it lists", async ({ openApp, team }) => {
    await team.importVoters([
        { externalId: "007", lastName: "Abbott" },
        { externalId: "008", lastName: "Baines" },
    ]);
    const file = buildCsvFile("voted.csv", ["county,ncid", "Wake,007", "Wake,009"]);
    const page = await openImport(openApp, team, file, "Import who has voted");

    await getButton(page, "Mark as voted").click();

    await expect(getText(page, "Marked 1 as voted, skipped 1")).toBeVisible();
    expect(await listVoterDetails(team)).toMatchObject([{ hasVoted: true }, { hasVoted: false }]);
});

test("a voter export imports again unchanged", async ({ openApp, team }) => {
    await team.importVoters([
        { externalId: "007", firstName: "Zoë", lastName: "=Abbott", phone: "2025550117" },
        { lastName: "Baines", addressLine: "9 Fir Ln", supportLevel: "2", doNotContact: "moved" },
    ]);
    const originalVoters = await listVoterDetails(team);
    const exportPage = await openApp({ account: team.manager, campaign: team.campaign });
    await openVoterMenuItem(exportPage, "Export this list");
    const download = exportPage.waitForEvent("download");
    await getButton(exportPage, "Export 2 voters").click();
    const content = fs.readFileSync(await (await download).path(), "utf8");

    const page = await openImport(openApp, team, buildCsvFile("export.csv", [content]));
    await page.getByRole("radio", { name: "5 is strong support" }).click();
    await getButton(page, "Import").click();

    await expect(getText(page, "Imported 2, skipped 0")).toBeVisible();
    expect(await listVoterDetails(team)).toEqual(originalVoters);
});
