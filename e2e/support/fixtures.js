const { test: baseTest, expect } = require("@playwright/test");
const { SERVER_URL } = require("./addresses");
const { createTeam } = require("./teams");

/** Runs in the page before the app. The session is stored once, so that a sign-out persists. */
const initializePage = ({ serverUrl, session }) => {
    window.devServerUrl = serverUrl;
    if (session && !localStorage.getItem("isInitialized")) {
        localStorage.setItem("isInitialized", "true");
        localStorage.setItem("secureStorage:session", JSON.stringify(session));
    }
};

const test = baseTest.extend({
    team: async ({}, use) => use(await createTeam()),

    /**
     * Opens the app in a new browser context and returns its page. With `account` the user is
     * signed in, and with `campaign` that campaign is opened. An uncaught error fails the test.
     */
    openApp: async ({ browser }, use) => {
        const contexts = [];
        const pageErrors = [];

        await use(async ({ account, campaign, path = "/" } = {}) => {
            const context = await browser.newContext();
            contexts.push(context);
            const session = account && { token: account.token, user: account.user };
            await context.addInitScript(initializePage, { serverUrl: SERVER_URL, session });
            const page = await context.newPage();
            page.on("pageerror", (error) => pageErrors.push(error.stack ?? error.message));
            await page.goto(path);
            if (campaign) {
                await page.getByRole("button", { name: campaign.name }).click();
                await expect(page.getByRole("tab", { name: "Dashboard" })).toBeVisible();
            }
            return page;
        });

        await Promise.all(contexts.map((context) => context.close()));
        expect(pageErrors).toEqual([]);
    },
});

module.exports = { test, expect };
