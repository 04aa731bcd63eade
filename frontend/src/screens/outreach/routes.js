import { FORM_SCREEN_OPTIONS } from "../../navigation/screenOptions";
import { renderManagerGate } from "../campaigns/ManagerGate";

export const OUTREACH_ROUTES = [
    {
        name: "LogOutreach",
        getComponent: () => require("./LogOutreachScreen").default,
        options: FORM_SCREEN_OPTIONS,
    },
    { name: "MyActivity", getComponent: () => require("./MyActivityScreen").default },
    {
        name: "TeamActivity",
        getComponent: () => require("./TeamActivityScreen").default,
        layout: renderManagerGate,
    },
];
