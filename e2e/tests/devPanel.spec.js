const { SERVER_URL } = require("../support/addresses");
const { test: baseTest, expect } = require("../support/fixtures");
const { getButton, getText, openTab } = require("../support/locators");
const { startSync } = require("../support/matches");

const isPreviewServerUrl = (url) => url.port === "8000";

const test = baseTest.extend({
    /** The preview without `devServerUrl` and with its panel open. Requests go to the test server. */
    page: async ({ page, team }, use) => {
        await page.route(isPreviewServerUrl, (route) => {
            const { pathname, search } = new URL(route.request().url());
            return route.continue({ url: SERVER_URL + pathname + search });
        });
        await page.routeWebSocket(isPreviewServerUrl, () => {});
        const { token, user } = team.volunteer;
        await page.addInitScript(
            (session) => localStorage.setItem("secureStorage:session", session),
            JSON.stringify({ token, user }),
        );
        await page.goto("/");
        await page.getByRole("button", { name: team.campaign.name }).click();
        await getText(page, "Simulated device").click();
        await use(page);
    },
});

const selectSetting = (page, name, value) =>
    page.getByRole("combobox", { name }).selectOption(value);

test("the panel is absent when devServerUrl is set", async ({ openApp }) => {
    const page = await openApp();

    await expect(getButton(page, "Sign in")).toBeVisible();
    await expect(getText(page, "Simulated device")).toHaveCount(0);
});

test("the open panel leaves the header and the tabs uncovered", async ({ page }) => {
    await openTab(page, "Matches");

    const panelBox = await page.locator("details").boundingBox();
    const titleBox = await page.getByRole("heading", { name: "Contact matches" }).boundingBox();

    expect(titleBox.y).toBeGreaterThanOrEqual(panelBox.y + panelBox.height);
    await expect(page.getByRole("tab", { name: "Settings" })).toBeInViewport({ ratio: 1 });
});

test("the panel sets the contacts permission", async ({ page }) => {
    await selectSetting(page, "Contacts permission", "denied");

    await openTab(page, "Matches");
    await startSync(page);

    await expect(getText(page, "Contacts access is off")).toBeVisible();
});

test("the simulated background period locks the app", async ({ page }) => {
    await openTab(page, "Settings");
    await page.getByRole("switch", { name: /Face ID/ }).click();
    await expect(page.getByRole("switch", { name: /Face ID/ })).toBeChecked();
    await selectSetting(page, "Biometric result", "failure");

    await getButton(page, "Background for 6 minutes").click();

    await expect
        .poll(() => page.evaluate(() => window.devServices.biometrics.prompts.length))
        .toBe(2);
    await expect(getButton(page, "Unlock with Face ID")).toBeVisible();
});

test("the scripted notification opens its screen", async ({ page }) => {
    await selectSetting(page, "Push permission", "granted");
    await getButton(page, "Send a notification").click();

    await page.getByRole("button", { name: /Open “New task/ }).click();

    await expect(page.getByRole("heading", { name: /open tasks/i }).first()).toBeVisible();
});
