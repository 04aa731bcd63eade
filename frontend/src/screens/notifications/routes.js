import NotificationListScreen from "./NotificationListScreen";
import NotificationSettingsScreen from "./NotificationSettingsScreen";

export const NOTIFICATIONS_ROUTES = [
    { name: "NotificationList", component: NotificationListScreen },
    { name: "NotificationSettings", component: NotificationSettingsScreen },
];
