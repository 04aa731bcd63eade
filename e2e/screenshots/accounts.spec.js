const { createAccount } = require("../support/accounts");
const { SERVER_URL } = require("../support/addresses");
const { test, expect } = require("../support/fixtures");
const { getButton, getField, getText, openTab } = require("../support/locators");
const { captureScreen } = require("../support/screenshots");

const LONG_NAME = "Maria-Guadalupe Wolfeschlegelsteinhausen de la Torre y Vegas";

const openAccountDeletion = async (page) => {
    await getButton(page, "Settings").click();
    await getButton(page, "Delete account").click();
};

test("sign-in and sign-up", async ({ openApp }) => {
    const page = await openApp();
    await expect(getButton(page, "Sign in")).toBeVisible();
    await captureScreen(page, "accounts-sign-in-empty");

    await getField(page, "E-mail").fill("kim@example.org");
    await getField(page, "Password").fill("wrong password");
    await getButton(page, "Sign in").click();
    await expect(getText(page, "That e-mail and password don't match.")).toBeVisible();
    await captureScreen(page, "accounts-sign-in-error");

    await getButton(page, "Create an account").click();
    await captureScreen(page, "accounts-sign-up-content");
});

test("invite link and legal pages", async ({ openApp }) => {
    const page = await openApp({ path: "/join/K7M4QX" });
    await expect(page.getByText("You've been invited")).toBeVisible();
    await captureScreen(page, "accounts-sign-in-invited");

    await getButton(page, "Privacy").click();
    await captureScreen(page, "accounts-privacy-content");

    await getButton(page, "Read the terms").click();
    await captureScreen(page, "accounts-terms-content");
});

test("password reset", async ({ openApp }) => {
    const page = await openApp();
    await getField(page, "E-mail").fill("kim@example.org");
    await getButton(page, "Forgot password?").click();
    await captureScreen(page, "accounts-reset-request-content");

    await getButton(page, "Send code").click();
    await getField(page, "Code").fill("K7M4QXAB");
    await getField(page, "New password").fill("battery staple");
    await getButton(page, "Save and sign in").click();
    await expect(page.getByText("That code is wrong")).toBeVisible();
    await captureScreen(page, "accounts-new-password-error");
});

test("settings and lock", async ({ openApp, team }) => {
    const page = await openApp({ account: team.volunteer, campaign: team.campaign });
    await openTab(page, "Settings");
    await page.getByRole("switch", { name: "Lock with Face ID" }).click();
    await expect(page.getByRole("switch", { name: "New tasks" })).toBeVisible();
    await captureScreen(page, "accounts-settings-content");

    await getButton(page, "Sign out").click();
    await captureScreen(page, "accounts-settings-sign-out");

    await page.addInitScript(() => {
        window.configureDevServices = ({ biometrics }) => biometrics.setResult("failure");
    });
    await page.reload();
    await expect(getText(page, "Kinvass is locked")).toBeVisible();
    await captureScreen(page, "accounts-lock-content");

    await getButton(page, "Unlock with Face ID").click();
    await getButton(page, "Unlock with Face ID").click();
    await captureScreen(page, "accounts-lock-fallback");
});

test("account forms with a long name, no campaign and no biometrics", async ({ openApp }) => {
    const page = await openApp({ account: await createAccount(LONG_NAME) });
    await expect(getText(page, "Your campaigns")).toBeVisible();
    await page.evaluate(() =>
        window.devServices.biometrics.setCapability({
            isAvailable: false,
            unavailableReason: "not_enrolled",
        }),
    );
    await getButton(page, "Settings").click();
    await expect(page.getByRole("switch", { name: "New tasks" })).toBeVisible();
    await captureScreen(page, "accounts-settings-no-biometrics");

    await page.getByRole("button", { name: LONG_NAME }).click();
    await captureScreen(page, "accounts-account-content");

    await getButton(page, "Change password").click();
    await captureScreen(page, "accounts-password-content");
});

test("account deletion", async ({ openApp, team }) => {
    const page = await openApp({ account: team.volunteer });
    await openAccountDeletion(page);
    await getField(page, "Type DELETE to confirm").fill("DELETE");
    await captureScreen(page, "accounts-deletion-content");

    await getButton(page, "Delete my account").click();
    await expect(getText(page, "Delete your account?")).toBeVisible();
    await captureScreen(page, "accounts-deletion-confirmation");
});

test("account deletion by the last manager", async ({ openApp, team }) => {
    const page = await openApp({ account: team.manager });
    await openAccountDeletion(page);
    await expect(getText(page, "Promote another manager first")).toBeVisible();
    await captureScreen(page, "accounts-deletion-last-manager");
});

test("account deletion while requests time out", async ({ openApp, team }) => {
    const page = await openApp({ account: team.volunteer });
    await expect(getText(page, team.campaign.name)).toBeVisible();
    await page.route(`${SERVER_URL}/**`, () => {});
    await openAccountDeletion(page);
    await captureScreen(page, "accounts-deletion-loading");

    await expect(getText(page, "Connect to delete your account")).toBeVisible();
    await captureScreen(page, "accounts-deletion-offline");
});
