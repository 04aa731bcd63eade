import { FORM_SCREEN_OPTIONS } from "../../navigation/screenOptions";
import { renderManagerGate } from "../campaigns/ManagerGate";
import ElectionFormScreen from "./ElectionFormScreen";
import ElectionListScreen from "./ElectionListScreen";

export const ELECTIONS_ROUTES = [
    { name: "ElectionList", component: ElectionListScreen },
    {
        name: "ElectionForm",
        component: ElectionFormScreen,
        options: FORM_SCREEN_OPTIONS,
        layout: renderManagerGate,
    },
];
