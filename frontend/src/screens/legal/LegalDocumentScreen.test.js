import { pressButton } from "@kinvass/dev/testing/interactions";
import { createTestDevice } from "@kinvass/dev/testing/testDevice";
import { screen } from "@testing-library/react-native";

test.each([
    ["Privacy", "Contact matching"],
    ["Terms", "Contacting voters"],
])("opens %s before sign-in", async (linkName, expectedHeading) => {
    await createTestDevice({ user: null }).launchApp();

    await pressButton(linkName);

    expect(screen.getByRole("heading", { name: expectedHeading })).toBeOnTheScreen();
});

test("reaches the terms from Settings", async () => {
    await createTestDevice({ campaign: null }).launchApp("Settings");

    await pressButton("Privacy and terms");
    await pressButton("Read the terms");

    expect(screen.getByRole("heading", { name: "Contacting voters" })).toBeOnTheScreen();
});
