/** Screens below the current one stay in the DOM, so text is matched among visible elements. */
const getText = (page, text) => page.getByText(text, { exact: true }).filter({ visible: true });

const getButton = (page, name) => page.getByRole("button", { name, exact: true });

const getField = (page, label) => page.getByLabel(label, { exact: true }).filter({ visible: true });

const openTab = (page, name) => page.getByRole("tab", { name }).click();

module.exports = { getText, getButton, getField, openTab };
