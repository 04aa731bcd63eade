import { FORM_SCREEN_OPTIONS } from "../../navigation/screenOptions";
import { renderManagerGate } from "../campaigns/ManagerGate";
import LogOutreachScreen from "./LogOutreachScreen";
import MyActivityScreen from "./MyActivityScreen";
import TeamActivityScreen from "./TeamActivityScreen";

export const OUTREACH_ROUTES = [
    { name: "LogOutreach", component: LogOutreachScreen, options: FORM_SCREEN_OPTIONS },
    { name: "MyActivity", component: MyActivityScreen },
    { name: "TeamActivity", component: TeamActivityScreen, layout: renderManagerGate },
];
