import { fireEvent, screen } from "@testing-library/react-native";
import { advanceTime } from "./testDevice";

export const pressControl = async (role, name) => {
    fireEvent.press(screen.getByRole(role, { name }));
    await advanceTime();
};

export const pressButton = (name) => pressControl("button", name);

export const typeText = async (label, text) => {
    fireEvent.changeText(screen.getByLabelText(label), text);
    await advanceTime();
};
