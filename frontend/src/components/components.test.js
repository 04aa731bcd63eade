import { act, fireEvent, render, screen } from "@testing-library/react-native";
import { BackHandler } from "react-native";
import { PaperProvider, Text } from "react-native-paper";
import Toast from "react-native-toast-message";
import { lightTheme } from "../theme";
import {
    ActionButton,
    BottomSheet,
    ConfirmDialog,
    ListRow,
    OptionSheet,
    OverflowMenu,
    OverlayHost,
    ProgressMeter,
    QueryContent,
    Screen,
    ScreenBannerContext,
    StatTile,
    SwitchRow,
    TextField,
    ToastHost,
    VirtualList,
} from ".";

const renderWithTheme = (element) =>
    render(
        <PaperProvider theme={lightTheme}>
            <OverlayHost>{element}</OverlayHost>
        </PaperProvider>,
    );

const pressControl = (role, name) => fireEvent.press(screen.getByRole(role, { name }));

beforeEach(() => {
    jest.useFakeTimers();
});

describe("ActionButton", () => {
    test("is disabled while loading", () => {
        renderWithTheme(<ActionButton isLoading>Save</ActionButton>);

        expect(screen.getByRole("button", { name: "Save" })).toBeDisabled();
    });
});

describe("BottomSheet", () => {
    test("consumes Android back to dismiss itself", () => {
        const addListener = jest.spyOn(BackHandler, "addEventListener");
        const onDismiss = jest.fn();
        renderWithTheme(<BottomSheet isVisible title="Filters" onDismiss={onDismiss} />);
        const [, handleBackPress] = addListener.mock.lastCall;

        expect(handleBackPress()).toBe(true);
        expect(onDismiss).toHaveBeenCalledTimes(1);
    });
});

describe("ConfirmDialog", () => {
    test.each([
        [false, 1],
        [true, 0],
    ])("with isLoading=%s, a backdrop press dismisses it %i times", (isLoading, expectedCount) => {
        const onDismiss = jest.fn();
        renderWithTheme(
            <ConfirmDialog isVisible isLoading={isLoading} title="Delete?" onDismiss={onDismiss} />,
        );

        fireEvent.press(screen.getByTestId("overlay-backdrop"));

        expect(onDismiss).toHaveBeenCalledTimes(expectedCount);
    });
});

describe("OptionSheet", () => {
    const renderOptionSheet = (props) => {
        const handlers = { onSelect: jest.fn(), onDismiss: jest.fn() };
        const options = [
            { value: "CA", label: "Canada" },
            { value: "MX", label: "México" },
        ];
        renderWithTheme(
            <OptionSheet isVisible title="Region" options={options} {...handlers} {...props} />,
        );
        return handlers;
    };

    test("dismisses itself after a single choice", () => {
        const { onSelect, onDismiss } = renderOptionSheet();

        pressControl("radio", "Canada");

        expect(onSelect).toHaveBeenCalledWith("CA");
        expect(onDismiss).toHaveBeenCalledTimes(1);
    });

    test("stays open after a choice when isMultiple is set", () => {
        const { onDismiss } = renderOptionSheet({ isMultiple: true });

        pressControl("checkbox", "Canada");

        expect(onDismiss).not.toHaveBeenCalled();
    });

    test("ignores case and accents in the search", () => {
        renderOptionSheet({ isSearchable: true });

        fireEvent.changeText(screen.getByLabelText("Search"), "mexi");

        expect(screen.getByRole("radio")).toHaveTextContent(/México/);
    });
});

describe("OverflowMenu", () => {
    test("renders nothing when every item is falsy", () => {
        renderWithTheme(<OverflowMenu items={[false, null]} />);

        expect(screen.queryByRole("button")).toBeNull();
    });

    test("runs the pressed item and closes", () => {
        const onPress = jest.fn();
        renderWithTheme(<OverflowMenu items={[{ title: "Export", onPress }]} />);

        pressControl("button", "More options");
        pressControl("button", "Export");

        expect(onPress).toHaveBeenCalledTimes(1);
        expect(screen.queryByText("Export")).toBeNull();
    });
});

describe("ProgressMeter", () => {
    test("is empty when total is 0", () => {
        renderWithTheme(<ProgressMeter value={0} total={0} />);

        expect(screen.getByRole("progressbar")).toHaveAccessibilityValue({ now: 0 });
    });
});

describe("QueryContent", () => {
    const error = { errorCode: "network_error", message: "Check your connection." };
    const renderQuery = (query) =>
        renderWithTheme(<QueryContent query={query}>{(name) => <Text>{name}</Text>}</QueryContent>);

    test("shows the skeleton before the first response", () => {
        renderQuery({});

        expect(screen.getByRole("progressbar", { name: "Loading" })).toBeOnTheScreen();
    });

    test("refetches when Retry is pressed", () => {
        const refetch = jest.fn();
        renderQuery({ error, refetch });

        pressControl("button", "Retry");

        expect(refetch).toHaveBeenCalledTimes(1);
    });

    test("retains the data when a refetch fails", () => {
        renderQuery({ data: "Ward 4", error });

        expect(screen.getByText("Ward 4")).toBeOnTheScreen();
    });
});

describe("Screen", () => {
    test("renders the banner from ScreenBannerContext", () => {
        renderWithTheme(
            <ScreenBannerContext value={<Text>Offline</Text>}>
                <Screen />
            </ScreenBannerContext>,
        );

        expect(screen.getByText("Offline")).toBeOnTheScreen();
    });
});

describe("StatTile", () => {
    test("is named by its formatted value and label", () => {
        renderWithTheme(<StatTile value={12480} label="Voters" onPress={jest.fn()} />);

        expect(screen.getByRole("button", { name: "12,480 Voters" })).toBeOnTheScreen();
    });
});

describe("SwitchRow", () => {
    test("reports the inverted value when pressed", () => {
        const onValueChange = jest.fn();
        renderWithTheme(<SwitchRow title="New tasks" value onValueChange={onValueChange} />);

        pressControl("switch", "New tasks");

        expect(onValueChange).toHaveBeenCalledWith(false);
    });
});

describe("TextField", () => {
    test("unmasks a password on request", () => {
        renderWithTheme(<TextField label="Password" value="secret" isPassword />);
        expect(screen.getByLabelText("Password")).toHaveProp("secureTextEntry", true);

        pressControl("button", "Show password");

        expect(screen.getByLabelText("Password")).toHaveProp("secureTextEntry", false);
    });
});

describe("ToastHost", () => {
    test("runs the action and hides the toast", () => {
        const onPressAction = jest.fn();
        renderWithTheme(<ToastHost />);
        act(() => Toast.show({ text1: "Saved", props: { actionLabel: "Undo", onPressAction } }));

        pressControl("button", "Undo");

        expect(onPressAction).toHaveBeenCalledTimes(1);
        expect(screen.queryByRole("alert")).toBeNull();
    });
});

describe("VirtualList", () => {
    test("requests a failed page again only when Retry is pressed", () => {
        const onEndReached = jest.fn();
        renderWithTheme(
            <VirtualList
                items={[{ id: 1, name: "Grace Abbott" }]}
                renderItem={(voter) => <ListRow title={voter.name} />}
                onEndReached={onEndReached}
                loadMoreError={{ message: "Check your connection." }}
            />,
        );
        expect(onEndReached).not.toHaveBeenCalled();

        pressControl("button", "Retry");

        expect(onEndReached).toHaveBeenCalledTimes(1);
    });
});
