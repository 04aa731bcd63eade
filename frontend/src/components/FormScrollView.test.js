import { fireEvent, render, screen } from "@testing-library/react-native";
import { createRef } from "react";
import { DeviceEventEmitter, TextInput } from "react-native";
import FormScrollView from "./FormScrollView";

/** Opens the keyboard for a 50-point input in a 300-point viewport. Returns the `scrollTo` mock. */
const openKeyboard = ({ inputTop }) => {
    const scrollRef = createRef();
    render(<FormScrollView ref={scrollRef} testID="form" />);
    scrollRef.current.scrollTo.mockClear();
    fireEvent(screen.getByTestId("form"), "layout", { nativeEvent: { layout: { height: 300 } } });
    jest.spyOn(TextInput.State, "currentlyFocusedInput").mockReturnValue({
        measureLayout: (ancestor, onSuccess) => onSuccess(0, inputTop, 358, 50),
    });
    DeviceEventEmitter.emit("keyboardDidShow", {});
    return scrollRef.current.scrollTo;
};

test("scrolls to a focused input below the viewport", () => {
    expect(openKeyboard({ inputTop: 400 })).toHaveBeenCalledWith({ y: 182 });
});

test("does not scroll when the focused input is visible", () => {
    expect(openKeyboard({ inputTop: 100 })).not.toHaveBeenCalled();
});
