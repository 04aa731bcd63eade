export const NOTIFICATIONS_ROUTES = [
    { name: "NotificationList", getComponent: () => require("./NotificationListScreen").default },
    {
        name: "NotificationSettings",
        getComponent: () => require("./NotificationSettingsScreen").default,
    },
];
