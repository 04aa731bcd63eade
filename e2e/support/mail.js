const { expect } = require("@playwright/test");
const fs = require("node:fs");
const path = require("node:path");
const { MAIL_DIRECTORY } = require("./addresses");

const INBOX_DIRECTORY = path.join(MAIL_DIRECTORY, "new");

const findMessage = (recipient) =>
    fs
        .readdirSync(INBOX_DIRECTORY)
        .map((fileName) => fs.readFileSync(path.join(INBOX_DIRECTORY, fileName), "utf8"))
        .find((message) => message.includes(`To: ${recipient}`));

/** Waits until the SMTP listener has a message for `recipient`, and returns the code in it. */
const readResetCode = async (recipient) => {
    await expect.poll(() => findMessage(recipient)).toBeDefined();
    return findMessage(recipient).match(/^ +([A-Z2-9]{8})\s*$/m)[1];
};

module.exports = { readResetCode };
