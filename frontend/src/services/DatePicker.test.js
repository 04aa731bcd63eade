import DateTimePicker, { DateTimePickerAndroid } from "@react-native-community/datetimepicker";
import { act, fireEvent, render, screen } from "@testing-library/react-native";
import { AppState, Platform } from "react-native";
import { MD3DarkTheme, Portal, ThemeProvider } from "react-native-paper";
import { DatePicker } from "./DatePicker";

jest.mock("@react-native-community/datetimepicker", () => ({
    __esModule: true,
    default: jest.fn(() => null),
    DateTimePickerAndroid: { open: jest.fn(), dismiss: jest.fn() },
}));

const onConfirm = jest.fn();
const onDismiss = jest.fn();

const createPicker = (props) => (
    <ThemeProvider theme={MD3DarkTheme}>
        <Portal.Host>
            <DatePicker
                title="Due date"
                value="2027-11-02"
                onConfirm={onConfirm}
                onDismiss={onDismiss}
                {...props}
            />
        </Portal.Host>
    </ThemeProvider>
);

beforeEach(() => {
    jest.useFakeTimers();
    jest.clearAllMocks();
});

describe("on Android", () => {
    const getDialogOptions = () => DateTimePickerAndroid.open.mock.lastCall[0];
    const emitAppState = (state) => {
        const [, listener] = AppState.addEventListener.mock.lastCall;
        listener(state);
    };

    beforeEach(() => {
        jest.replaceProperty(Platform, "OS", "android");
    });

    test("opens on the local calendar date of value", () => {
        render(createPicker());

        expect(getDialogOptions().value).toEqual(new Date(2027, 10, 2));
    });

    test.each([0, 23])("confirms the local calendar date at hour %i", (hour) => {
        render(createPicker());

        getDialogOptions().onValueChange({}, new Date(2027, 10, 9, hour));

        expect(onConfirm).toHaveBeenCalledWith("2027-11-09");
    });

    test("does not reopen when a callback changes", () => {
        render(createPicker());

        screen.rerender(createPicker({ onConfirm: jest.fn() }));

        expect(DateTimePickerAndroid.open).toHaveBeenCalledTimes(1);
    });

    test("calls onDismiss when the app enters the background", () => {
        render(createPicker());

        emitAppState("background");

        expect(onDismiss).toHaveBeenCalledTimes(1);
    });

    test("closes the dialog on unmount", () => {
        render(createPicker());

        screen.unmount();

        expect(DateTimePickerAndroid.dismiss).toHaveBeenCalledWith("date");
    });

    test("retries a rejected dismissal when the app becomes active", async () => {
        DateTimePickerAndroid.dismiss.mockRejectedValueOnce(new Error("onSaveInstanceState"));
        render(createPicker());
        await screen.unmountAsync();

        emitAppState("active");

        expect(DateTimePickerAndroid.dismiss).toHaveBeenCalledTimes(2);
    });
});

describe("on iOS", () => {
    const getCalendarProps = () => DateTimePicker.mock.lastCall[0];

    beforeEach(() => {
        jest.replaceProperty(Platform, "OS", "ios");
    });

    test("confirms the selected date on OK", () => {
        render(createPicker());

        act(() => getCalendarProps().onValueChange({}, new Date(2027, 10, 9, 23)));
        fireEvent.press(screen.getByText("OK"));

        expect(onConfirm.mock.calls).toEqual([["2027-11-09"]]);
    });

    test("selects today when value is null", () => {
        jest.setSystemTime(new Date(2027, 0, 8, 23, 30));
        render(createPicker({ value: null }));

        fireEvent.press(screen.getByText("OK"));

        expect(onConfirm).toHaveBeenCalledWith("2027-01-08");
    });

    test("selects minimumDate when value precedes it", () => {
        render(createPicker({ minimumDate: "2027-12-01" }));

        fireEvent.press(screen.getByText("OK"));

        expect(onConfirm).toHaveBeenCalledWith("2027-12-01");
    });

    test("calls onDismiss on Cancel", () => {
        render(createPicker());

        fireEvent.press(screen.getByText("Cancel"));

        expect(onDismiss).toHaveBeenCalledTimes(1);
    });

    test("applies the theme to the calendar", () => {
        render(createPicker());

        expect(getCalendarProps()).toMatchObject({
            themeVariant: "dark",
            accentColor: MD3DarkTheme.colors.primary,
        });
    });
});
