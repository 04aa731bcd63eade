const { execFileSync } = require("node:child_process");
const TEST_LOGINS = require("../../dev/test_logins.json");
const { signInAccount } = require("./accounts");
const { DATABASE_URL, ROOT_DIRECTORY } = require("./addresses");

/** Seeds the demo campaign of `npm run dev`, and returns the `openApp` options for `role`. */
const prepareDemo = async (role) => {
    execFileSync("poetry", ["-P", "backend", "run", "python", "-m", "dev.server.prepare_demo"], {
        cwd: ROOT_DIRECTORY,
        env: { ...process.env, DATABASE_URL },
    });
    return { account: await signInAccount(TEST_LOGINS[role]), campaign: { name: "Ward 4" } };
};

module.exports = { prepareDemo };
