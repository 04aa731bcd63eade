import NotificationListScreen from "./NotificationListScreen";

export const NOTIFICATIONS_ROUTES = [
    { name: "NotificationList", component: NotificationListScreen },
];
