const { addDays, format } = require("date-fns");
const { expect, test } = require("../support/fixtures");
const { getButton, getText, openTab } = require("../support/locators");
const {
    assignTask,
    enableAlerts,
    getBell,
    getPresentedAlerts,
    updateElection,
} = require("../support/notifications");

const openVolunteerApp = async (openApp, team) => {
    const page = await openApp({ account: team.volunteer, campaign: team.campaign });
    await enableAlerts(page);
    return page;
};

test("a new task raises one alert, which opens the task and clears the badge", async ({
    openApp,
    team,
}) => {
    const page = await openVolunteerApp(openApp, team);

    await assignTask(team, { description: "Bring the sign-up sheets." });

    await expect(getBell(page)).toHaveAccessibleName("Notifications, 1 unread");
    await expect.poll(() => getPresentedAlerts(page)).toMatchObject([{ title: "New task" }]);

    await page.evaluate(() => {
        const { push } = window.devServices;
        push.openNotification(push.presentedNotifications[0]);
    });
    await expect(getText(page, "Bring the sign-up sheets.")).toBeVisible();
    await getButton(page, "Back").click();
    await expect(getBell(page)).toHaveAccessibleName("Notifications");
});

test("an election update in the list returns to the dashboard", async ({ openApp, team }) => {
    await updateElection(team, { electionDate: format(addDays(new Date(), 25), "yyyy-MM-dd") });
    const page = await openVolunteerApp(openApp, team);
    await getBell(page).click();

    await page.getByRole("button", { name: /^Unread.*Election day is/ }).click();

    await expect(getBell(page)).toHaveAccessibleName("Notifications");
    await expect(page.getByRole("tablist", { includeHidden: true })).toHaveCount(1);
});

test("a muted type raises no alert", async ({ openApp, team }) => {
    const page = await openVolunteerApp(openApp, team);
    await openTab(page, "Settings");
    const settingUpdate = page.waitForResponse(
        (response) => response.request().method() === "PATCH",
    );
    await page.getByRole("switch", { name: "New tasks" }).click();
    await settingUpdate;

    await assignTask(team);
    await updateElection(team, { status: "closed" });

    await expect
        .poll(() => getPresentedAlerts(page))
        .toMatchObject([{ body: "Its tasks and claims are now read-only." }]);
});

test("a task's reminder is scheduled, and cancelled with the task", async ({ openApp, team }) => {
    const page = await openVolunteerApp(openApp, team);
    const getReminders = () => page.evaluate(() => window.devServices.push.reminders);

    const task = await assignTask(team, { dueDate: format(addDays(new Date(), 3), "yyyy-MM-dd") });
    await expect.poll(getReminders).toMatchObject([{ title: "Task due today", body: task.title }]);

    await team.manager.sendRequest("POST", `/tasks/${task.id}/cancel`);
    await expect.poll(getReminders).toEqual([]);
});

test("an idle app signs out when its session is revoked", async ({ openApp, team }) => {
    const page = await openVolunteerApp(openApp, team);

    await team.volunteer.sendRequest("POST", "/auth/logout");

    await expect(getButton(page, "Sign in")).toBeVisible();
});
