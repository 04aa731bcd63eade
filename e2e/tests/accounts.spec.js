const { randomUUID } = require("node:crypto");
const { createAccount, signInAccount, submitSignUp } = require("../support/accounts");
const { test, expect } = require("../support/fixtures");
const { getButton, getField, getText, openTab } = require("../support/locators");
const { readResetCode } = require("../support/mail");
const { openVoter } = require("../support/outreach");
const { claimVoter, getVoterRow, postOutreach } = require("../support/voters");

const NEW_PASSWORD = `password-${randomUUID()}`;

const enableLock = async (page) => {
    await openTab(page, "Settings");
    const lockSwitch = page.getByRole("switch", { name: "Lock with Face ID" });
    await lockSwitch.click();
    await expect(lockSwitch).toBeChecked();
};

const promoteVolunteerAndGoBack = async (page) => {
    await getButton(page, "Promote a member").click();
    await page.getByRole("button", { name: "Priya Nair" }).click();
    await getButton(page, "Make manager").click();
    await getButton(page, "Promote").click();
    await getButton(page, "Back").click();
};

/** Keeps the next biometric prompt open until the page calls `window.resolvePrompt`. */
const deferPromptResult = (page) =>
    page.evaluate(() => {
        const result = new Promise((resolve) => (window.resolvePrompt = resolve));
        window.devServices.biometrics.setResult(result);
    });

const getLastPrompt = (page) => page.evaluate(() => window.devServices.biometrics.prompts.at(-1));

const runInBackground = async (page, duration) => {
    await page.clock.install();
    await page.evaluate(() => window.devServices.appState.setState("background"));
    await page.clock.fastForward(duration);
    await page.evaluate(() => window.devServices.appState.setState("active"));
};

const expectRevokedToken = (account) =>
    expect(() => expect(account.sendRequest("GET", "/account")).rejects.toThrow("401")).toPass();

const claimTwoVoters = async (team) => {
    const voters = await team.importVoters([
        { firstName: "Grace", lastName: "Abbott" },
        { firstName: "Elena", lastName: "Ruiz" },
    ]);
    for (const voter of voters) {
        await claimVoter(team.volunteer, voter);
    }
    return voters;
};

test("a new user signs up and stays signed in after a restart", async ({ openApp }) => {
    const page = await openApp();
    await submitSignUp(page, "Kai Moana");
    await expect(getText(page, "Your campaigns")).toBeVisible();

    await page.reload();

    await expect(getText(page, "Your campaigns")).toBeVisible();
});

test("a reset with the mailed code signs in here and out elsewhere", async ({ openApp }) => {
    const account = await createAccount("Kai Moana");
    const otherPage = await openApp({ account });
    await expect(getText(otherPage, "Your campaigns")).toBeVisible();
    const page = await openApp();
    await getField(page, "E-mail").fill(account.user.email);
    await getButton(page, "Forgot password?").click();
    await getButton(page, "Send code").click();

    await getField(page, "Code").fill(await readResetCode(account.user.email));
    await getField(page, "New password").fill(NEW_PASSWORD);
    await getButton(page, "Save and sign in").click();

    await expect(getText(page, "Your campaigns")).toBeVisible();
    await expect(getButton(otherPage, "Sign in")).toBeVisible();
});

test("a password change succeeds after a wrong current password", async ({ openApp, team }) => {
    const { volunteer, campaign } = team;
    const page = await openApp({ account: volunteer, campaign });
    await openTab(page, "Settings");
    await page.getByRole("button", { name: volunteer.user.email }).click();
    await getButton(page, "Change password").click();
    await getField(page, "Current password").fill("wrong password");
    await getField(page, "New password").fill(NEW_PASSWORD);
    await getButton(page, "Save password").click();
    await expect(getText(page, "That isn't your current password.")).toBeVisible();

    await getField(page, "Current password").fill(volunteer.password);
    await getButton(page, "Save password").click();

    await expect(getText(page, "Password changed")).toBeVisible();
    const { user } = await signInAccount({ email: volunteer.user.email, password: NEW_PASSWORD });
    expect(user.id).toBe(volunteer.user.id);
});

test("an offline sign-out revokes the token after reconnecting", async ({ openApp, team }) => {
    const page = await openApp({ account: team.volunteer, campaign: team.campaign });
    await openTab(page, "Settings");
    await page.context().setOffline(true);
    await getButton(page, "Sign out").click();
    await getButton(page.getByRole("dialog"), "Sign out").click();
    await expect(getButton(page, "Sign in")).toBeVisible();

    await page.context().setOffline(false);

    await expectRevokedToken(team.volunteer);
});

test("acceptance 10: after 6 minutes away, a prompt precedes any data", async ({
    openApp,
    team,
}) => {
    const page = await openApp({ account: team.volunteer, campaign: team.campaign });
    await enableLock(page);
    await deferPromptResult(page);

    await runInBackground(page, "06:00");

    await expect.poll(() => getLastPrompt(page)).toMatchObject({ promptMessage: "Unlock Kinvass" });
    await expect(page.getByRole("heading")).toHaveText(["Kinvass is locked"]);
    await expect(page.getByRole("button", { name: "Priya Nair" })).toHaveCount(0);

    await page.evaluate(() => window.resolvePrompt("success"));
    await expect(page.getByRole("button", { name: "Priya Nair" })).toBeVisible();
});

test("a locked cold start puts no data in the document", async ({ openApp, team }) => {
    const page = await openApp({ account: team.volunteer, campaign: team.campaign });
    await enableLock(page);
    await page.addInitScript(() => {
        window.configureDevServices = ({ biometrics }) => biometrics.setResult("cancel");
    });

    await page.reload();

    await expect(getText(page, "Kinvass is locked")).toBeVisible();
    await expect(page.locator("body")).not.toContainText(/Ward 4|Priya/);
});

test("a half-written note survives the lock", async ({ openApp, team }) => {
    await claimTwoVoters(team);
    const page = await openApp({ account: team.volunteer, campaign: team.campaign });
    await enableLock(page);
    await openVoter(page, "Grace Abbott");
    await getButton(page, "Log outreach").click();
    const noteField = page.getByRole("textbox", { name: "Note" });
    await noteField.fill("Wants a yard");
    await deferPromptResult(page);
    await runInBackground(page, "06:00");
    await expect(getText(page, "Kinvass is locked")).toBeVisible();

    await page.evaluate(() => window.resolvePrompt("success"));

    await expect(noteField).toHaveValue("Wants a yard");
});

test("acceptance 11: the only manager must promote another first", async ({ openApp, team }) => {
    const page = await openApp({ account: team.manager, campaign: team.campaign });
    await openTab(page, "Settings");

    await getButton(page, "Delete account").click();

    await expect(getText(page, "Promote another manager first")).toBeVisible();
    await expect(getButton(page, "Delete my account")).toHaveCount(0);

    await promoteVolunteerAndGoBack(page);
    await expect(getButton(page, "Delete my account")).toBeVisible();
});

test("a promotion in another campaign returns to account deletion", async ({ openApp, team }) => {
    const campaign = await team.volunteer.sendRequest("POST", "/campaigns", {
        name: "Library Bond",
        regionCode: "US",
        timeZone: "America/New_York",
    });
    await team.manager.sendRequest("POST", "/campaigns/join", { inviteCode: campaign.inviteCode });
    const page = await openApp({ account: team.manager, campaign });
    await openTab(page, "Settings");
    await getButton(page, "Delete account").click();

    await promoteVolunteerAndGoBack(page);

    await expect(getButton(page, "Delete my account")).toBeVisible();
});

test("acceptance 12: deletion releases claims and anonymizes outreach", async ({
    openApp,
    team,
}) => {
    const { volunteer, manager, campaign } = team;
    const [contactedVoter] = await claimTwoVoters(team);
    await postOutreach(volunteer, contactedVoter, { method: "door" });
    const page = await openApp({ account: volunteer, campaign });

    await openTab(page, "Settings");
    await getButton(page, "Delete account").click();
    await getField(page, "Type DELETE to confirm").fill("DELETE");
    await getButton(page, "Delete my account").click();
    await getButton(page, "Delete").click();
    await expect(getText(page, "Your account was deleted")).toBeVisible();

    await getField(page, "E-mail").fill(volunteer.user.email);
    await getField(page, "Password").fill(volunteer.password);
    await getButton(page, "Sign in").click();
    await expect(getText(page, "That e-mail and password don't match.")).toBeVisible();

    const managerPage = await openApp({ account: manager, campaign });
    await openTab(managerPage, "Voters");
    await expect(getText(managerPage, "Unclaimed")).toHaveCount(2);
    await getVoterRow(managerPage, "Grace Abbott").click();
    await expect(managerPage.getByText("Door · Deleted volunteer")).toBeVisible();
});
