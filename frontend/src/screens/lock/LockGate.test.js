import { buildUser } from "@kinvass/dev/testing/builders";
import { pressButton, typeText } from "@kinvass/dev/testing/interactions";
import { advanceTime, createTestDevice } from "@kinvass/dev/testing/testDevice";
import { act, screen } from "@testing-library/react-native";
import { BackHandler } from "react-native";
import { writeStoredSession } from "../../store/session/storage";

const MINUTE_MS = 60_000;
const LOCK_TITLE = "Kinvass is locked";
const INCLUDING_HIDDEN = { includeHiddenElements: true };

/** Cold-starts the app with the lock enabled. The first prompt gives `result`. */
const launchWithLock = async (result, screenName) => {
    const device = createTestDevice({ campaign: null });
    const session = { token: "token-1", user: buildUser(), isLockEnabled: true };
    await writeStoredSession(device.services, session);
    device.services.biometrics.setResult(result);
    await device.launchApp(screenName);
    return device.services;
};

/** Unlocks the app on `screenName`. Later prompts are cancelled. */
const launchAndUnlock = async (screenName) => {
    const services = await launchWithLock("success", screenName);
    services.biometrics.setResult("cancel");
    return services;
};

const setAppState = async (services, appState) => {
    act(() => services.appState.setState(appState));
    await advanceTime();
};

const runInBackground = async (services, durationMs) => {
    await setAppState(services, "background");
    await advanceTime(durationMs);
    await setAppState(services, "active");
};

const unlockApp = async (services) => {
    services.biometrics.setResult("success");
    await pressButton("Unlock with Face ID");
};

describe("at a cold start", () => {
    test("mounts no screen while the prompt is open", async () => {
        const services = await launchWithLock(new Promise(() => {}), "Settings");

        expect(services.biometrics.prompts).toHaveLength(1);
        expect(screen.getAllByRole("heading", INCLUDING_HIDDEN)).toHaveLength(1);
        expect(screen.getByRole("heading")).toHaveTextContent(LOCK_TITLE);
    });

    test("opens a notification's destination after the unlock", async () => {
        const services = await launchWithLock("cancel", "Settings");

        await unlockApp(services);

        expect(screen.getByText("priya@example.org")).toBeVisible();
    });

    test("opens a link that arrived while locked after the unlock", async () => {
        const services = await launchWithLock("cancel");
        act(() => services.links.emitUrl("kinvass://join/K7M4QX"));

        await unlockApp(services);

        expect(screen.getByDisplayValue("K7M4QX")).toBeOnTheScreen();
    });

    test("hides the app in the app switcher", async () => {
        const services = await launchWithLock("cancel");

        expect(services.screenPrivacy.isProtectionEnabled).toBe(true);
    });
});

describe("after time in the background", () => {
    test("stays unlocked after 4 minutes", async () => {
        const services = await launchAndUnlock("Settings");

        await runInBackground(services, 4 * MINUTE_MS);

        expect(screen.getByText("priya@example.org")).toBeVisible();
    });

    test("prompts again after 5 minutes", async () => {
        const services = await launchAndUnlock();

        await runInBackground(services, 5 * MINUTE_MS);

        expect(screen.getByText(LOCK_TITLE)).toBeVisible();
        expect(services.biometrics.prompts).toHaveLength(2);
    });

    test("does not lock while the lock is disabled", async () => {
        const device = createTestDevice({ campaign: null });
        await device.launchApp("Settings");

        await runInBackground(device.services, 6 * MINUTE_MS);

        expect(screen.getByText("priya@example.org")).toBeVisible();
    });

    test("locks when the clock was set back", async () => {
        const services = await launchAndUnlock();
        await setAppState(services, "background");
        await advanceTime(6 * MINUTE_MS);

        jest.setSystemTime(Date.now() - 5 * MINUTE_MS);
        await setAppState(services, "active");

        expect(screen.getByText(LOCK_TITLE)).toBeVisible();
    });

    test("hides the screens before the app returns", async () => {
        const services = await launchAndUnlock("Settings");

        await setAppState(services, "background");

        expect(screen.getByText("priya@example.org", INCLUDING_HIDDEN)).not.toBeVisible();
    });

    test("hides an open dialog from screen readers", async () => {
        const services = await launchAndUnlock("Settings");
        await pressButton("Sign out");

        await runInBackground(services, 6 * MINUTE_MS);

        expect(screen.getByText("Sign out?", INCLUDING_HIDDEN)).toBeOnTheScreen();
        expect(screen.queryByText("Sign out?")).toBeNull();
    });

    test("does not pass Android's back button to the hidden screens", async () => {
        const services = await launchAndUnlock("Settings");
        const addEventListener = jest.spyOn(BackHandler, "addEventListener");
        const exitApp = jest.spyOn(BackHandler, "exitApp").mockReturnValue();
        await runInBackground(services, 6 * MINUTE_MS);

        const [, newestListener] = addEventListener.mock.lastCall;

        expect(newestListener()).toBe(true);
        expect(exitApp).toHaveBeenCalledTimes(1);
    });

    test("keeps unsaved input", async () => {
        const services = await launchAndUnlock("Account");
        await typeText("Your name", "Priya N");
        await runInBackground(services, 6 * MINUTE_MS);

        await unlockApp(services);

        expect(screen.getByLabelText("Your name")).toHaveDisplayValue("Priya N");
    });

    test("does not count the time spent in a prompt that backgrounds the app", async () => {
        let resolvePrompt;
        const services = await launchWithLock(new Promise((resolve) => (resolvePrompt = resolve)));
        await setAppState(services, "background");
        await advanceTime(6 * MINUTE_MS);

        await act(async () => resolvePrompt("success"));
        await setAppState(services, "active");

        expect(services.biometrics.prompts).toHaveLength(1);
        expect(screen.queryByText(LOCK_TITLE)).toBeNull();
    });
});

describe("the fallback", () => {
    test.each(["failure", "cancel"])("appears at the third %s", async (result) => {
        await launchWithLock(result);
        await pressButton("Unlock with Face ID");
        expect(screen.queryByText("Use device passcode")).toBeNull();

        await pressButton("Unlock with Face ID");

        expect(screen.getByText("Use device passcode")).toBeVisible();
    });

    test.each(["lockout", "unavailable"])("appears at once for result=%s", async (result) => {
        await launchWithLock(result);

        expect(screen.getByText("Use device passcode")).toBeVisible();
    });

    test("unlocks with the device passcode", async () => {
        const { biometrics } = await launchWithLock("lockout");
        biometrics.setResult("success");

        await pressButton("Use device passcode");

        expect(biometrics.prompts.map((prompt) => prompt.allowsPasscode)).toEqual([false, true]);
        expect(screen.queryByText(LOCK_TITLE)).toBeNull();
    });

    test("leads to the sign-in screen", async () => {
        await launchWithLock("lockout");

        await pressButton("Sign in again");
        await pressButton("Sign out");

        expect(screen.getByRole("button", { name: "Sign in" })).toBeVisible();
    });
});
