const { test, expect } = require("../support/fixtures");
const {
    buildCsvFile,
    chooseFile,
    getFixturePath,
    openVoterMenuItem,
} = require("../support/imports");
const { getButton, getText } = require("../support/locators");
const { captureScreen } = require("../support/screenshots");

const VOTER_FILE = buildCsvFile("ward4_voters.csv", [
    "VANID,FirstName,LastName,Cell,Home Phone,House No,Street,Apt,PrecinctName",
    ...Array.from({ length: 1252 }, (_, index) => {
        const lastName = index % 100 === 60 ? "" : "Abbott";
        const phone = index % 400 === 90 ? "555-0117" : "(202) 555-0117";
        return `00${48213 + index},Grace,${lastName},${phone},,${12 + index},Alder St,,4-A`;
    }),
]);

const captureWhenVisible = async (page, text, name) => {
    await expect(getText(page, text)).toBeVisible();
    await captureScreen(page, `imports-${name}`);
};

const openScreen = async (openApp, team, menuItem) => {
    const page = await openApp({ account: team.manager, campaign: team.campaign });
    await openVoterMenuItem(page, menuItem);
    return page;
};

test("voter import", async ({ openApp, team }) => {
    const page = await openScreen(openApp, team, "Import voters");
    await captureWhenVisible(page, "Choose a file", "file-content");
    await chooseFile(page, VOTER_FILE);
    await captureWhenVisible(page, "Check the columns", "mapping-content");
    await getButton(page, "Address: 3 columns").click();
    await captureWhenVisible(page, "Done", "mapping-columns");
    await getButton(page, "Done").click();

    const uploadRoute = new Promise((resolve) => page.route("**/voters/import", resolve));
    await getButton(page, "Import").click();
    await captureWhenVisible(page, "Sending the file", "upload-loading");
    await (await uploadRoute).continue();
    await captureWhenVisible(page, "Imported 1,240, skipped 12", "result-content");
    await getText(page, "3 phone numbers can't be used").click();
    await captureWhenVisible(page, "Row 92", "result-rows");
});

test("files that need the manager", async ({ openApp, team }) => {
    const page = await openScreen(openApp, team, "Import voters");
    await chooseFile(page, buildCsvFile("voters.xlsx", ["PK\x03\x04[Content_Types].xml"]));
    await captureWhenVisible(page, "Choose another file", "file-error");
    await chooseFile(page, getFixturePath("florida.txt"), "Choose another file");
    await getButton(page, "Import").click();
    await captureWhenVisible(page, "Required", "mapping-incomplete");
    await chooseFile(page, getFixturePath("nationbuilder.csv"), "Change file");
    await expect(getText(page, "nationbuilder.csv")).toBeVisible();
    await getButton(page, "Import").click();
    await captureWhenVisible(page, /^Choose which number/, "mapping-support");
    await chooseFile(page, getFixturePath("unclosed_quote.csv"), "Change file");
    await expect(getText(page, "unclosed_quote.csv")).toBeVisible();
    await getButton(page, "Import").click();
    await captureWhenVisible(page, /^Row 3 has/, "mapping-error");
});

test("voted import", async ({ openApp, team }) => {
    await team.importVoters([{ externalId: "0048213", lastName: "Abbott" }]);
    const page = await openScreen(openApp, team, "Import who has voted");
    await captureWhenVisible(page, "Choose a file", "voted-file");
    await chooseFile(page, buildCsvFile("other_county.csv", ["ncid", "7"]));
    await getButton(page, "Mark as voted").click();
    await captureWhenVisible(page, "Marked 0 as voted, skipped 1", "voted-empty");
    await getButton(page, "Check the columns").click();
    await chooseFile(page, VOTER_FILE, "Change file");
    await captureWhenVisible(page, VOTER_FILE.name, "voted-mapping");
    await getButton(page, "Mark as voted").click();
    await captureWhenVisible(page, "View voters", "voted-result");
});

test("export", async ({ openApp, team }) => {
    await team.importVoters([{ lastName: "Abbott" }, { lastName: "Baines" }]);
    const page = await openScreen(openApp, team, "Export this list");
    await captureWhenVisible(page, "Export 2 voters", "export-content");
    await page.route("**/voters/export*", () => {});
    await getButton(page, "Export 2 voters").click();
    await captureWhenVisible(page, "Cancel", "export-loading");
    await getButton(page, "Cancel").click();
    await page.context().setOffline(true);
    await captureWhenVisible(page, "Connect to export", "export-offline");
});
