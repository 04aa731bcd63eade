import { useNavigation } from "@react-navigation/native";
import HeaderAction from "./HeaderAction";

const ACTION_PROPS = {
    back: { icon: "arrow-left", label: "Back" },
    close: { icon: "close", label: "Close" },
};

/** The Back or Close button of ScreenHeader. `onPress` defaults to `navigation.goBack`. */
const HeaderNavigationAction = ({ type, onPress }) => {
    const navigation = useNavigation();

    return (
        <HeaderAction {...ACTION_PROPS[type]} onPress={onPress ?? (() => navigation.goBack())} />
    );
};

export default HeaderNavigationAction;
