const path = require("node:path");
const { getButton, openTab } = require("./locators");
const { selectMenuItem } = require("./voters");

const FIXTURE_DIRECTORY = path.resolve(__dirname, "../../dev/fixtures/voter_files");

const getFixturePath = (fileName) => path.join(FIXTURE_DIRECTORY, fileName);

const buildCsvFile = (name, lines) => ({
    name,
    mimeType: "text/csv",
    buffer: Buffer.from(lines.join("\n")),
});

/** Opens the item `title` of the voter list's menu. */
const openVoterMenuItem = async (page, title) => {
    await openTab(page, "Voters");
    await selectMenuItem(page, title);
};

/** `file` is a path or a result of `buildCsvFile`. */
const chooseFile = async (page, file, buttonName = "Choose a file") => {
    const fileChooser = page.waitForEvent("filechooser");
    await getButton(page, buttonName).click();
    await (await fileChooser).setFiles(file);
};

module.exports = { buildCsvFile, chooseFile, getFixturePath, openVoterMenuItem };
