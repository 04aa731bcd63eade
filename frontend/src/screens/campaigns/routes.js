import { FORM_SCREEN_OPTIONS } from "../../navigation/screenOptions";
import { renderManagerGate } from "./ManagerGate";

export const CAMPAIGNS_ROUTES = [
    { name: "CampaignPicker", getComponent: () => require("./CampaignPickerScreen").default },
    {
        name: "CampaignForm",
        getComponent: () => require("./CampaignFormScreen").default,
        options: FORM_SCREEN_OPTIONS,
    },
    {
        name: "JoinCampaign",
        getComponent: () => require("./JoinCampaignScreen").default,
        options: FORM_SCREEN_OPTIONS,
    },
    { name: "CampaignSettings", getComponent: () => require("./CampaignSettingsScreen").default },
    {
        name: "CampaignDeletion",
        getComponent: () => require("./CampaignDeletionScreen").default,
        options: FORM_SCREEN_OPTIONS,
        layout: renderManagerGate,
    },
];
