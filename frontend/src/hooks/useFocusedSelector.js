import { useIsFocused } from "@react-navigation/native";
import { useSelector } from "react-redux";

/** Like `useSelector`, but a covered screen keeps its last value and does not re-render. */
export const useFocusedSelector = (selector) => {
    const isFocused = useIsFocused();
    return useSelector(selector, (previous, next) => !isFocused || previous === next);
};
