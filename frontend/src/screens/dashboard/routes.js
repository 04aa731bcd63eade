export const DASHBOARD_ROUTES = [
    { name: "FollowUps", getComponent: () => require("./FollowUpListScreen").default },
];
