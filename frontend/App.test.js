import { advanceTime, createTestDevice } from "@kinvass/dev/testing/testDevice";
import { render, screen } from "@testing-library/react-native";
import App from "./App";

test("keeps the splash screen visible while the session is read", async () => {
    const { services, launchApp } = createTestDevice({ user: null });
    services.secureStorage.getItem = () => new Promise(() => {});

    await launchApp();

    expect(services.splashScreen.isVisible).toBe(true);
});

test("hides the splash screen when the first screen renders", async () => {
    const { services, launchApp } = createTestDevice({ user: null });

    await launchApp();

    expect(services.splashScreen.isVisible).toBe(false);
});

test("opens no second socket when Android recreates the activity", async () => {
    const { services, openedSockets, getStore, launchApp } = createTestDevice();
    await launchApp();
    const store = getStore();
    screen.unmount();

    render(<App services={services} store={store} />);
    await advanceTime();

    expect(screen.getByRole("tab", { name: "Dashboard" })).toBeOnTheScreen();
    expect(openedSockets).toHaveLength(1);
});
