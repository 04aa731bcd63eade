import { buildCampaign } from "@kinvass/dev/testing/builders";
import { createTestDevice } from "@kinvass/dev/testing/testDevice";
import { screen } from "@testing-library/react-native";
import { SELECTED_CAMPAIGN_ROUTES } from "./RootStack";

// The union of the params that any route requires.
const ROUTE_PARAMS = { title: "Results", taskId: "task-1", voterId: "voter-1", voterFilter: {} };

const [, ...STACKED_ROUTES] = SELECTED_CAMPAIGN_ROUTES;

test.each(STACKED_ROUTES)("$name renders with a way back when its requests fail", async (route) => {
    const device = createTestDevice({ campaign: buildCampaign({ role: "manager" }) });

    await device.launchApp(route.name, ROUTE_PARAMS);

    expect(screen.getByRole("button", { name: /^(Back|Close)$/ })).toBeOnTheScreen();
});

test("defers the loading of every stacked screen until it is opened", () => {
    const eagerRoutes = STACKED_ROUTES.filter((route) => !route.getComponent);

    expect(eagerRoutes).toEqual([]);
});
