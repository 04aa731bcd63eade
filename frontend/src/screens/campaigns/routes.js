import { FORM_SCREEN_OPTIONS } from "../../navigation/screenOptions";
import CampaignDeletionScreen from "./CampaignDeletionScreen";
import CampaignFormScreen from "./CampaignFormScreen";
import CampaignPickerScreen from "./CampaignPickerScreen";
import CampaignSettingsScreen from "./CampaignSettingsScreen";
import JoinCampaignScreen from "./JoinCampaignScreen";
import { renderManagerGate } from "./ManagerGate";

export const CAMPAIGNS_ROUTES = [
    { name: "CampaignPicker", component: CampaignPickerScreen },
    { name: "CampaignForm", component: CampaignFormScreen, options: FORM_SCREEN_OPTIONS },
    { name: "JoinCampaign", component: JoinCampaignScreen, options: FORM_SCREEN_OPTIONS },
    { name: "CampaignSettings", component: CampaignSettingsScreen },
    {
        name: "CampaignDeletion",
        component: CampaignDeletionScreen,
        options: FORM_SCREEN_OPTIONS,
        layout: renderManagerGate,
    },
];
