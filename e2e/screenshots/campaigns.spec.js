const { test } = require("../support/fixtures");
const { captureScreen } = require("../support/screenshots");

test("campaign tabs", async ({ openApp, team }) => {
    const page = await openApp({ account: team.manager, campaign: team.campaign });
    await captureScreen(page, "campaigns-tabs");
});
