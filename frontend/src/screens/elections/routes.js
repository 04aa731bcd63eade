import { FORM_SCREEN_OPTIONS } from "../../navigation/screenOptions";
import { renderManagerGate } from "../campaigns/ManagerGate";

export const ELECTIONS_ROUTES = [
    { name: "ElectionList", getComponent: () => require("./ElectionListScreen").default },
    {
        name: "ElectionForm",
        getComponent: () => require("./ElectionFormScreen").default,
        options: FORM_SCREEN_OPTIONS,
        layout: renderManagerGate,
    },
];
