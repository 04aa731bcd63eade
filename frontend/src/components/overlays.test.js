import { NavigationContext } from "@react-navigation/native";
import { act, render, screen } from "@testing-library/react-native";
import { AccessibilityInfo } from "react-native";
import { PaperProvider, Text } from "react-native-paper";
import Toast from "react-native-toast-message";
import { lightTheme } from "../theme";
import { BottomSheet, OverlayHost, ToastHost } from ".";

const Providers = ({ children }) => (
    <PaperProvider theme={lightTheme}>
        <OverlayHost>
            <Text>Voters</Text>
            {children}
        </OverlayHost>
    </PaperProvider>
);

const renderOverScreen = (element) => render(element, { wrapper: Providers });

test("a sheet hides the screen from screen readers", () => {
    renderOverScreen(<BottomSheet isVisible title="Filters" />);

    expect(screen.queryByText("Voters")).toBeNull();
});

test("the screen is accessible again after the sheet closes", () => {
    renderOverScreen(<BottomSheet isVisible title="Filters" />);

    screen.rerender(<BottomSheet isVisible={false} title="Filters" />);

    expect(screen.getByText("Voters")).toBeOnTheScreen();
});

test("of two sheets, only the later one is accessible", () => {
    renderOverScreen(
        <BottomSheet isVisible title="Filters">
            <BottomSheet isVisible title="Precinct" />
        </BottomSheet>,
    );

    expect(screen.getByRole("heading")).toHaveTextContent("Precinct");
});

test("a sheet is dismissed when its screen loses focus", () => {
    const navigation = { addListener: jest.fn() };
    const onDismiss = jest.fn();
    renderOverScreen(
        <NavigationContext value={navigation}>
            <BottomSheet isVisible title="Filters" onDismiss={onDismiss} />
        </NavigationContext>,
    );
    const listeners = Object.fromEntries(navigation.addListener.mock.calls);

    listeners.blur();

    expect(onDismiss).toHaveBeenCalledTimes(1);
});

test.each([
    [false, 1],
    [true, 0],
])("with isHidden=%s, a toast is announced %i times", (isHidden, expectedCount) => {
    AccessibilityInfo.announceForAccessibility.mockClear();
    renderOverScreen(<ToastHost isHidden={isHidden} />);

    act(() => Toast.show({ text1: "Claimed Elena Ruiz" }));

    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledTimes(expectedCount);
});
