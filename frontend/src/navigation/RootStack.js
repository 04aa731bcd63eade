import { createNativeStackNavigator } from "@react-navigation/native-stack";
import { memo } from "react";
import { AUTH_ROUTES } from "../screens/auth/routes";
import { CAMPAIGNS_ROUTES } from "../screens/campaigns/routes";
import { DASHBOARD_ROUTES } from "../screens/dashboard/routes";
import { ELECTIONS_ROUTES } from "../screens/elections/routes";
import { IMPORTS_ROUTES } from "../screens/imports/routes";
import { LEGAL_ROUTES } from "../screens/legal/routes";
import { MATCHES_ROUTES } from "../screens/matches/routes";
import { NOTIFICATIONS_ROUTES } from "../screens/notifications/routes";
import { OUTREACH_ROUTES } from "../screens/outreach/routes";
import { SETTINGS_ROUTES } from "../screens/settings/routes";
import { TASKS_ROUTES } from "../screens/tasks/routes";
import { TASK_WORK_ROUTES } from "../screens/taskWork/routes";
import { VOLUNTEERS_ROUTES } from "../screens/volunteers/routes";
import { VOTERS_ROUTES } from "../screens/voters/routes";
import CampaignTabs from "./CampaignTabs";

const Stack = createNativeStackNavigator();

// The first route of each list is the initial one.
const SIGNED_OUT_ROUTES = [...AUTH_ROUTES, ...LEGAL_ROUTES];
const SIGNED_IN_ROUTES = [...CAMPAIGNS_ROUTES, ...SETTINGS_ROUTES, ...LEGAL_ROUTES];
export const SELECTED_CAMPAIGN_ROUTES = [
    { name: "CampaignTabs", component: CampaignTabs },
    ...DASHBOARD_ROUTES,
    ...ELECTIONS_ROUTES,
    ...IMPORTS_ROUTES,
    ...MATCHES_ROUTES,
    ...NOTIFICATIONS_ROUTES,
    ...OUTREACH_ROUTES,
    ...TASKS_ROUTES,
    ...TASK_WORK_ROUTES,
    ...VOLUNTEERS_ROUTES,
    ...VOTERS_ROUTES,
    ...SIGNED_IN_ROUTES,
];

const getRoutes = ({ isSignedIn, hasCampaign }) => {
    if (!isSignedIn) {
        return SIGNED_OUT_ROUTES;
    }
    return hasCampaign ? SELECTED_CAMPAIGN_ROUTES : SIGNED_IN_ROUTES;
};

const RootStack = ({ isSignedIn, hasCampaign }) => (
    <Stack.Navigator screenOptions={{ headerShown: false }}>
        {getRoutes({ isSignedIn, hasCampaign }).map((route) => (
            <Stack.Screen key={route.name} {...route} />
        ))}
    </Stack.Navigator>
);

export default memo(RootStack);
