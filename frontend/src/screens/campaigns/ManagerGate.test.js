import { createTestDevice } from "@kinvass/dev/testing/testDevice";
import { screen } from "@testing-library/react-native";

test.each([
    "CampaignDeletion",
    "ElectionForm",
    "Export",
    "Import",
    "StaleClaims",
    "TaskForm",
    "TaskResults",
    "TeamActivity",
    "VotedImport",
    "VoterForm",
    "WrongNumbers",
])("%s is unavailable to a volunteer", async (screenName) => {
    await createTestDevice().launchApp(screenName);

    expect(screen.getByText("For managers only")).toBeOnTheScreen();
});
