import CampaignPickerScreen from "./CampaignPickerScreen";

export const CAMPAIGNS_ROUTES = [{ name: "CampaignPicker", component: CampaignPickerScreen }];
