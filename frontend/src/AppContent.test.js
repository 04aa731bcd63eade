import { buildDashboard } from "@kinvass/dev/testing/dashboard";
import { pressButton } from "@kinvass/dev/testing/interactions";
import { createTestDevice } from "@kinvass/dev/testing/testDevice";
import { screen } from "@testing-library/react-native";

test("Retry returns to the dashboard after an exception in a render", async () => {
    jest.spyOn(console, "error").mockImplementation();
    const device = createTestDevice();
    device.fakeApi.setResponse("getDashboard", buildDashboard());
    // VoterDetail throws without route params.
    await device.launchApp("VoterDetail");
    expect(screen.getByText("Something went wrong")).toBeOnTheScreen();

    await pressButton("Retry");

    expect(screen.getByLabelText("2 Open tasks")).toBeOnTheScreen();
});
