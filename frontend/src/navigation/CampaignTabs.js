import { createBottomTabNavigator } from "@react-navigation/bottom-tabs";
import { AppIcon, BottomTabs } from "../components";
import { useCampaign } from "../hooks/useCampaign";

const Tabs = createBottomTabNavigator();

const getManagerDashboardScreen = () =>
    require("../screens/dashboard/ManagerDashboardScreen").default;
const getVolunteerDashboardScreen = () =>
    require("../screens/dashboard/VolunteerDashboardScreen").default;
const getMatchListScreen = () => require("../screens/matches/MatchListScreen").default;
const getSettingsScreen = () => require("../screens/settings/SettingsScreen").default;
const getTaskListScreen = () => require("../screens/tasks/TaskListScreen").default;
const getVolunteerListScreen = () => require("../screens/volunteers/VolunteerListScreen").default;
const getVoterListScreen = () => require("../screens/voters/VoterListScreen").default;

const renderTab = (title, icon, getComponent) => (
    <Tabs.Screen
        name={`${title}Tab`}
        getComponent={getComponent}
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
    const getDashboardScreen = isManager ? getManagerDashboardScreen : getVolunteerDashboardScreen;

    return (
        <Tabs.Navigator
            screenOptions={{ headerShown: false }}
            tabBar={(props) => <BottomTabs {...props} />}
        >
            {renderTab("Dashboard", "view-dashboard", getDashboardScreen)}
            {renderTab("Voters", "account-search", getVoterListScreen)}
            {renderTab("Tasks", "clipboard-check", getTaskListScreen)}
            {isManager
                ? renderTab("Volunteers", "account-group", getVolunteerListScreen)
                : renderTab("Matches", "account-heart", getMatchListScreen)}
            {renderTab("Settings", "cog", getSettingsScreen)}
        </Tabs.Navigator>
    );
};

export default CampaignTabs;
