import FollowUpListScreen from "./FollowUpListScreen";

export const DASHBOARD_ROUTES = [{ name: "FollowUps", component: FollowUpListScreen }];
