import { createBottomTabNavigator } from "@react-navigation/bottom-tabs";
import { AppIcon, BottomTabs } from "../components";
import { useCampaign } from "../hooks/useCampaign";
import ManagerDashboardScreen from "../screens/dashboard/ManagerDashboardScreen";
import VolunteerDashboardScreen from "../screens/dashboard/VolunteerDashboardScreen";
import MatchListScreen from "../screens/matches/MatchListScreen";
import SettingsScreen from "../screens/settings/SettingsScreen";
import TaskListScreen from "../screens/tasks/TaskListScreen";
import VolunteerListScreen from "../screens/volunteers/VolunteerListScreen";
import VoterListScreen from "../screens/voters/VoterListScreen";

const Tabs = createBottomTabNavigator();

const renderTab = (title, icon, component) => (
    <Tabs.Screen
        name={`${title}Tab`}
        component={component}
        options={{
            title,
            tabBarIcon: ({ focused, color, size }) => (
                <AppIcon name={focused ? icon : `${icon}-outline`} color={color} size={size} />
            ),
        }}
    />
);

const CampaignTabs = () => {
    const { isManager } = useCampaign();
    const dashboardScreen = isManager ? ManagerDashboardScreen : VolunteerDashboardScreen;

    return (
        <Tabs.Navigator
            screenOptions={{ headerShown: false }}
            tabBar={(props) => <BottomTabs {...props} />}
        >
            {renderTab("Dashboard", "view-dashboard", dashboardScreen)}
            {renderTab("Voters", "account-search", VoterListScreen)}
            {renderTab("Tasks", "clipboard-check", TaskListScreen)}
            {isManager
                ? renderTab("Volunteers", "account-group", VolunteerListScreen)
                : renderTab("Matches", "account-heart", MatchListScreen)}
            {renderTab("Settings", "cog", SettingsScreen)}
        </Tabs.Navigator>
    );
};

export default CampaignTabs;
