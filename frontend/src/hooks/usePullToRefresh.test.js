import { buildDashboard, buildOverview } from "@kinvass/dev/testing/dashboard";
import { pressButton } from "@kinvass/dev/testing/interactions";
import { createManagerDevice } from "@kinvass/dev/testing/members";
import { advanceTime } from "@kinvass/dev/testing/testDevice";
import { fireEvent, screen } from "@testing-library/react-native";
import { RefreshControl } from "react-native";

test("retries a failed refresh after its screen is covered and its query is skipped", async () => {
    const device = createManagerDevice();
    device.fakeApi.setResponse("getDashboard", buildDashboard(buildOverview()));
    await device.launchApp();
    device.fakeApi.setError("getDashboard", { status: 500, message: "Something went wrong." });
    fireEvent(screen.UNSAFE_getByType(RefreshControl), "refresh");
    await advanceTime();
    await device.openScreen("MemberList");
    device.fakeApi.requests.length = 0;

    await pressButton("Retry");

    expect(device.fakeApi.getRequests("getDashboard")).toHaveLength(1);
});
